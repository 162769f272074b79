import {DAY_MS, HOUR_MS} from '@domain/limits';
import {selectStars} from '../e2e/customer/pageActions';
import {
  captureScreen,
  collections,
  createCustomer,
  createOrder,
  expect,
  test,
} from './support';

test('orders and rating', async ({openApp, t, sample}) => {
  const customer = await createCustomer({balance: 20_000});
  const page = await openApp(customer);
  await page.getByRole('tab', {name: t('common.tabs.orders')}).click();
  await expect(page.getByText(t('orders.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'orders-empty');

  await createOrder({
    customer,
    serviceType: 'parcel',
    status: 'cancelled',
    createdAt: Date.now() - DAY_MS,
  });
  const order = await createOrder({
    customer,
    status: 'delivered',
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 15_000,
    createdAt: Date.now() - HOUR_MS,
  });
  await createOrder({customer, serviceType: 'ride'});
  await page.reload();
  await page.getByRole('tab', {name: t('common.tabs.orders')}).click();
  await expect(
    page.getByRole('heading', {name: t('orders.active'), exact: true}),
  ).toBeVisible();
  await captureScreen(page, 'orders');

  await page
    .getByRole('button', {
      name: t('orders.rate', {name: sample.names.driver.split(' ')[0]}),
    })
    .click();
  await captureScreen(page, 'rate-empty');
  await selectStars(page, 4);
  await captureScreen(page, 'rate');

  await customer.call('submitRating', {orderId: order.id, stars: 5});
  await expect(page.getByText(t('errors.ALREADY_RATED'))).toBeVisible();
  await captureScreen(page, 'rate-already-rated');

  await collections.orders
    .doc(order.id)
    .set(
      {ratingStars: null, finishedAt: Date.now() - 8 * DAY_MS},
      {merge: true},
    );
  await expect(page.getByText(t('errors.RATING_WINDOW_CLOSED'))).toBeVisible();
  await captureScreen(page, 'rate-window-closed');
});
