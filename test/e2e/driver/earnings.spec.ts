import {DAY_MS} from '@domain/limits';
import {
  advanceOrder,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  test,
} from '../support';

test('totals the period’s delivered orders, with cash apart from wallet', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 20_000});
  const driver = await createDriver();
  const delivery = {customer, driver, status: 'delivered'} as const;
  await createOrder({...delivery, createdAt: Date.now() - 40 * DAY_MS});
  await createOrder({
    ...delivery,
    status: 'cancelled',
    cancelledIn: 'assigned',
  });
  await createOrder({...delivery, price: 8_500});
  await createOrder({
    ...delivery,
    price: 25_000,
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 15_000,
  });
  const page = await openApp(driver);

  await page.getByRole('tab', {name: 'Earnings'}).click();
  await page.getByRole('radio', {name: 'This month'}).click();

  await expect(page.getByText('2 orders')).toBeVisible();
  await expect(page.getByLabel('335 EGP')).toBeVisible();
  await expect(page.getByLabel('Collected in cash: 185 EGP')).toBeVisible();
  await expect(page.getByLabel('Paid by wallet: 150 EGP')).toBeVisible();
});

test('refreshes the totals after a delivery', async ({openApp}) => {
  const customer = await createCustomer();
  const driver = await createDriver();
  await createOrder({customer, driver, status: 'delivered', price: 8_500});
  const order = await createOrder({customer, driver, status: 'in_progress'});
  const page = await openApp(driver);
  await expect(page.getByRole('button', {name: 'Delivered'})).toBeVisible();
  await page.getByRole('tab', {name: 'Earnings'}).click();
  await expect(page.getByLabel('Collected in cash: 85 EGP')).toBeVisible();

  await advanceOrder(driver, order);

  await expect(page.getByLabel('Collected in cash: 335 EGP')).toBeVisible();
});
