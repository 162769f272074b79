import {
  advanceOrder,
  buildStop,
  captureScreen,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  setPermissions,
  test,
} from './support';

test('driver active order', async ({openApp, t, sample}) => {
  const customer = await createCustomer({balance: 20_000});
  const driver = await createDriver();
  const order = await createOrder({
    customer,
    driver,
    status: 'assigned',
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 15_000,
    stops: [
      buildStop(customer, 'pickup', 'downtown'),
      buildStop(customer, 'pickup', 'zamalek', {note: sample.note}),
      buildStop(customer, 'dropoff', 'dokki'),
    ],
  });
  const page = await openApp(driver);

  function pressButton(name: string) {
    return page.getByRole('button', {name, exact: true}).click();
  }

  await pressButton(t('driver.active.action.arrived'));
  await expect(
    page.getByRole('button', {name: t('driver.arrival.confirm')}),
  ).toBeEnabled();
  await captureScreen(page, 'driver-confirm-arrival');
  await pressButton(t('driver.notYet'));
  await pressButton(t('driver.cancel.open'));
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'driver-cancel');
  await pressButton(t('driver.cancel.keep'));

  await advanceOrder(driver, order);
  await advanceOrder(driver, order);
  await expect(
    page.getByRole('button', {name: t('driver.active.action.next_stop')}),
  ).toBeEnabled();
  await captureScreen(page, 'driver-active');
  await page.getByRole('tab', {name: t('common.tabs.requests')}).click();
  await captureScreen(page, 'driver-requests-on-order');
  await pressButton(t('driver.requests.openOrder'));

  await pressButton(t('driver.active.action.next_stop'));
  await pressButton(t('driver.active.action.delivered'));
  await expect(
    page.getByRole('button', {name: t('driver.cash.confirm', {amount: '100'})}),
  ).toBeEnabled();
  await captureScreen(page, 'driver-collect-cash');
  await advanceOrder(driver, order);
  await expect(page.getByText(t('driver.outcome.deliveredBody'))).toBeVisible();
  await captureScreen(page, 'driver-order-complete');
});

test('driver order at the limits, cancelled by the customer', async ({
  openApp,
  t,
  sample,
}) => {
  const customer = await createCustomer({
    name: Object.values(sample.names).slice(0, 4).join(' '),
  });
  const driver = await createDriver();
  const order = await createOrder({
    customer,
    driver,
    status: 'assigned',
    serviceType: 'purchase',
    price: 5_000_000,
    stops: [
      buildStop(customer, 'pickup', 'mohandessin', {
        items: sample.items,
        note: sample.note,
      }),
      buildStop(customer, 'pickup', 'zamalek'),
      buildStop(customer, 'dropoff', 'downtown'),
      buildStop(customer, 'pickup', 'gardenCity'),
      buildStop(customer, 'dropoff', 'dokki'),
      buildStop(customer, 'dropoff', 'heliopolis'),
    ],
  });
  const page = await openApp(driver);
  const detailsButton = page.getByRole('button', {
    name: t('common.map.toggleDetails'),
  });

  await expect(
    page.getByRole('button', {name: t('driver.active.action.arrived')}),
  ).toBeEnabled();
  await captureScreen(page, 'driver-active-six-stops');
  await detailsButton.click();
  await captureScreen(page, 'driver-active-details');
  await detailsButton.click();
  await setPermissions(page, {location: 'denied'});
  await expect(
    page.getByText(t('driver.active.permissionMissing')),
  ).toBeVisible();
  await captureScreen(page, 'driver-active-location-denied');

  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    reason: 'plans_changed',
  });
  await expect(page.getByText(t('driver.outcome.cancelledBody'))).toBeVisible();
  await captureScreen(page, 'driver-order-cancelled');
});
