import {pressButton} from '../e2e/customer/pageActions';
import {
  buildStop,
  captureScreen,
  createCustomer,
  createOrder,
  expect,
  goOffline,
  SAMPLE_PLACES,
  test,
  type Page,
} from './support';

function selectOption(page: Page, name: string) {
  return page.getByRole('radio', {name, exact: true}).click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', {name, exact: true}).fill(text);
}

test('stop editor', async ({openApp, t, sample, locale}) => {
  const page = await openApp(await createCustomer());
  await pressButton(page, t('order.service.delivery'));
  await captureScreen(page, 'new-request-empty');
  await pressButton(page, t('newRequest.submit'));
  await captureScreen(page, 'new-request-missing-stops');

  const query = locale === 'ar' ? 'التحرير' : 'Tahrir';
  await pressButton(page, t('newRequest.emptyStop.pickup'));
  await fillField(page, t('stopEditor.search'), 'xxxxxx');
  await captureScreen(page, 'stop-search-no-results');
  await fillField(page, t('stopEditor.search'), query);
  await captureScreen(page, 'stop-search-results');
  await pressButton(page, query);
  await fillField(page, t('stopEditor.note'), sample.note);
  await captureScreen(page, 'stop-editor');
  await pressButton(page, t('stopEditor.save'));

  await pressButton(page, t('newRequest.emptyStop.dropoff'));
  await captureScreen(page, 'stop-search');
  await pressButton(page, t('stopEditor.myLocation'));
  await pressButton(page, t('stopEditor.save'));

  await pressButton(page, sample.note);
  await selectOption(page, t('stopEditor.contactType.other'));
  await fillField(page, t('stopEditor.contactPhone'), '011 2345');
  await pressButton(page, t('stopEditor.save'));
  await page.getByLabel(t('stopEditor.kind')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stop-editor-contact');
  await pressButton(page, t('common.back'));
  await captureScreen(page, 'stop-editor-discard');
});

test('new request', async ({openApp, t, sample}) => {
  const customer = await createCustomer({balance: 5_000_000});
  await createOrder({
    customer,
    status: 'cancelled',
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 5_000_000,
    stops: [
      buildStop(customer, 'pickup', 'zamalek'),
      buildStop(customer, 'pickup', 'mohandessin', {
        contactName: sample.names.secondCustomer,
        contactPhone: '+201123456789',
        note: sample.note,
      }),
      buildStop(customer, 'pickup', 'dokki'),
      buildStop(customer, 'dropoff', 'gardenCity'),
      buildStop(customer, 'dropoff', 'downtown'),
      buildStop(customer, 'dropoff', 'heliopolis', {lat: 31.2}),
    ],
  });
  const page = await openApp(customer);
  await page.getByRole('tab', {name: t('common.tabs.orders')}).click();
  await pressButton(page, t('order.status.cancelled'));
  await pressButton(page, t('orderDetail.requestAgain'));
  await pressButton(
    page,
    t('newRequest.addStop', {kind: t('order.stopKind.dropoff')}),
  );
  await captureScreen(page, 'new-request-stop-limit');

  await pressButton(page, SAMPLE_PLACES.heliopolis.address[customer.language]);
  await captureScreen(page, 'stop-editor-outside-map');
  await pressButton(page, t('common.back'));

  async function captureDetails(name: string) {
    await page
      .getByText(t('newRequest.payment.hint.wallet_partial'))
      .scrollIntoViewIfNeeded();
    await captureScreen(page, name);
  }

  await selectOption(page, t('order.service.purchase'));
  await fillField(
    page,
    t('newRequest.purchase.item', {number: 1}),
    sample.items[0],
  );
  await pressButton(page, t('newRequest.purchase.addItem'));
  await captureDetails('new-request-purchase');

  await selectOption(page, t('order.service.parcel'));
  await pressButton(page, t('common.photo.camera'));
  await page.getByText(t('common.photo.remove')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'new-request-parcel');

  await selectOption(page, t('order.service.ride'));
  await goOffline(page);
  await expect(
    page.getByRole('button', {name: t('newRequest.submit')}),
  ).toBeDisabled();
  await captureDetails('new-request-ride-offline');
});
