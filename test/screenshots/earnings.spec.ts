import {HOUR_MS} from '@domain/limits';
import {
  buildRequest,
  captureScreen,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  test,
} from './support';

const DELIVERIES = [
  {ageHours: 97, serviceType: 'ride', dropoff: 'heliopolis', price: 18_000},
  {ageHours: 49, serviceType: 'parcel', dropoff: 'gardenCity', price: 12_000},
  {
    ageHours: 25,
    serviceType: 'purchase',
    dropoff: 'mohandessin',
    price: 22_500,
  },
  {ageHours: 2, serviceType: 'ride', dropoff: 'dokki', price: 8_500},
  {ageHours: 0, serviceType: 'delivery', dropoff: 'zamalek', price: 25_000},
] as const;

test('earnings', async ({openApp, t}) => {
  const customer = await createCustomer({balance: 50_000});
  const driver = await createDriver();
  for (const {ageHours, serviceType, dropoff, price} of DELIVERIES) {
    await createOrder({
      ...buildRequest(customer, serviceType, ['downtown', dropoff]),
      customer,
      driver,
      price,
      status: 'delivered',
      paymentMode: 'wallet_partial',
      requestedWalletAmount: 6_000,
      createdAt: Date.now() - ageHours * HOUR_MS,
    });
  }
  const page = await openApp(driver);

  await page.getByRole('tab', {name: t('common.tabs.earnings')}).click();
  await expect(page.getByText(t('earnings.cash'))).toBeVisible();
  await captureScreen(page, 'driver-earnings');
  await page.getByRole('radio', {name: t('earnings.period.month')}).click();
  await captureScreen(page, 'driver-earnings-month');
  await page.getByRole('button', {name: '250'}).click();
  await expect(page.getByText(t('earnings.earned'))).toBeVisible();
  await captureScreen(page, 'driver-order');
});
