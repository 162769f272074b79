import {
  captureScreen,
  createCustomer,
  createOrder,
  expect,
  setAppState,
  setPermissions,
  setPosition,
  test,
} from './support';

const ALEXANDRIA = {lat: 31.2, lng: 29.92};

test('home', async ({openApp, t}) => {
  const customer = await createCustomer({balance: 20_000});
  const page = await openApp(customer, {
    permissions: {location: 'undetermined'},
    promptResult: 'denied',
  });
  await expect(page.getByText(t('home.location.undetermined'))).toBeVisible();
  await captureScreen(page, 'home-location-prompt');

  await page
    .getByRole('button', {name: t('home.locationAction.undetermined')})
    .click();
  await expect(page.getByText(t('home.location.denied'))).toBeVisible();
  await captureScreen(page, 'home-location-denied');

  await setPermissions(page, {location: 'granted'});
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await expect(page.getByLabel(t('common.map.user'))).toBeVisible();
  await captureScreen(page, 'home');

  await createOrder({customer, status: 'assigned'});
  await expect(page.getByText(t('order.status.assigned'))).toBeVisible();
  await captureScreen(page, 'home-one-order');

  for (const serviceType of [
    'delivery',
    'parcel',
    'ride',
    'purchase',
  ] as const) {
    await createOrder({customer, serviceType});
  }
  await setPosition(page, ALEXANDRIA);
  await expect(
    page.getByText(t('home.showAllOrders', {orderCount: 5})),
  ).toBeVisible();
  await captureScreen(page, 'home-five-orders-outside-map');

  await page.getByRole('button', {name: t('common.map.toggleDetails')}).click();
  await captureScreen(page, 'home-five-orders-expanded');
});
