import {
  createFundedOrder,
  openOrderCard,
  PARTIAL_PAYMENT,
} from '../e2e/support/orderScenarios';
import {
  advanceOrder,
  buildStop,
  captureScreen,
  createCustomer,
  createDriver,
  createOffer,
  createOrder,
  expect,
  expireOrder,
  goOffline,
  readOrder,
  SAMPLE_PLACES,
  test,
} from './support';

test('from offers to a cancellation with a fee', async ({
  openApp,
  t,
  sample,
}) => {
  const customer = await createCustomer({balance: 20_000});
  const stops = [
    buildStop(customer, 'pickup', 'zamalek', {note: sample.note}),
    buildStop(customer, 'pickup', 'downtown'),
    buildStop(customer, 'dropoff', 'gardenCity'),
  ];
  const order = await createOrder({customer, stops, ...PARTIAL_PAYMENT});
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await expect(page.getByText(t('offers.waitingTitle'))).toBeVisible();
  await captureScreen(page, 'offers-waiting');

  const driver = await createDriver({
    position: {lat: 30.051, lng: 31.2135},
    ratingAvg: 4.9,
    ratingCount: 312,
  });
  await createOffer(driver, order, {price: 25_000, etaMinutes: 6});
  await createOffer(
    await createDriver({
      name: sample.names.secondDriver,
      vehicleType: 'car',
      ratingAvg: 4.8,
      ratingCount: 96,
    }),
    order,
    {price: 26_500, etaMinutes: 3},
  );
  await createOffer(
    await createDriver({
      name: sample.names.thirdDriver,
      vehicleType: 'van',
      ratingCount: 0,
    }),
    order,
    {price: 29_000, etaMinutes: 11},
  );
  await expect(page.getByRole('listitem')).toHaveCount(3);
  await captureScreen(page, 'offers');

  await page.getByRole('listitem').first().getByRole('button').click();
  await captureScreen(page, 'accept');

  await page.getByRole('dialog').getByRole('button', {name: '250'}).click();
  await expect(page.getByText(t('tracking.live'), {exact: true})).toBeVisible();
  await captureScreen(page, 'tracking');

  await page.getByRole('button', {name: t('tracking.cancelFree')}).click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'cancel-free');

  await advanceOrder(driver, await readOrder(order.id));
  const payButton = page.getByRole('dialog').getByRole('button', {name: '10'});
  await expect(payButton).toBeEnabled();
  await captureScreen(page, 'cancel-fee-changed');

  await payButton.click();
  await expect(
    page.getByText(t('ledger.type.release'), {exact: true}),
  ).toBeVisible();
  await captureScreen(page, 'order-cancelled');
});

test('a ride in progress', async ({openApp, t}) => {
  const {customer, driver, order} = await createFundedOrder({
    status: 'in_progress',
    serviceType: 'ride',
    passengerCount: 2,
  });
  await driver.call(
    'updateDriverLocation',
    {lat: 30.0545, lng: 31.2315},
    Date.now() - 130_000,
  );
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await captureScreen(page, 'tracking-delayed');

  await page.getByRole('button', {name: t('common.map.toggleDetails')}).click();
  await captureScreen(page, 'tracking-details');

  await page
    .getByRole('button', {name: t('tracking.cancelThroughSupport')})
    .click();
  await captureScreen(page, 'cancel-too-late');

  await advanceOrder(driver, order);
  await page.reload();
  await page.getByRole('tab', {name: t('common.tabs.orders')}).click();
  await openOrderCard(page, order);
  await expect(page.getByText(t('ledger.type.charge'))).toBeVisible();
  await captureScreen(page, 'order-delivered');
});

test('a fee that leaves a debt, and no connection', async ({openApp, t}) => {
  const customer = await createCustomer();
  const order = await createOrder({customer, status: 'driver_arriving'});
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await page.getByRole('button', {name: '10'}).click();
  await captureScreen(page, 'cancel-debt');

  await page.getByRole('button', {name: t('cancellation.keepOrder')}).click();
  await goOffline(page);
  await captureScreen(page, 'tracking-offline');
});

test('a reopened request', async ({openApp, t, sample}) => {
  const {customer, driver, order} = await createFundedOrder({
    paymentMode: 'wallet_full',
  });
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await driver.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    reason: 'vehicle_problem',
  });
  await expect(page.getByRole('status')).toContainText('200');
  await captureScreen(page, 'offers-reopened');

  const name = `${sample.names.secondDriver} ${sample.names.thirdDriver} ${sample.names.driver}`;
  const rival = await createDriver({
    name,
    position: SAMPLE_PLACES.dokki.position,
  });
  const offer = await createOffer(rival, order, {
    price: 5_000_000,
    etaMinutes: 180,
  });
  await page.getByRole('listitem').getByRole('button').click();
  await captureScreen(page, 'accept-wallet-short');

  await rival.call('withdrawOffer', {offerId: offer.id});
  await expect(page.getByText(t('offers.unavailable'))).toBeVisible();
  await captureScreen(page, 'accept-withdrawn');

  await expireOrder(order);
  await expect(page.getByText(t('offers.expiredTitle'))).toBeVisible();
  await captureScreen(page, 'offers-expired');
});
