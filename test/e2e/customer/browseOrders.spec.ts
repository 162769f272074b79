import {HOUR_MS} from '@domain/limits';
import {createCustomer, createOrder, expect, goOffline, test} from '../support';

test('Home resumes an active order after a restart without a connection', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  await createOrder({customer, status: 'assigned'});
  const page = await openApp(customer);
  const orderCard = page.getByRole('button', {name: 'To 26th of July Street'});
  await expect(orderCard).toBeVisible();
  await goOffline(page);

  await page.reload();
  await orderCard.click();

  await expect(page.getByText('Ahmed is on the way')).toBeVisible();
});

test('Orders loads the second page when the list is scrolled to its end', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  await createOrder({
    customer,
    serviceType: 'ride',
    status: 'expired',
    createdAt: Date.now() - HOUR_MS,
  });
  for (let index = 0; index < 20; index++) {
    await createOrder({customer, status: 'cancelled'});
  }
  const page = await openApp(customer);
  await page.getByRole('tab', {name: 'Orders'}).click();
  await page.getByRole('heading', {name: 'Past'}).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(
      page.getByRole('button', {name: /Ride.*Expired/}),
    ).toBeInViewport({timeout: 500});
  }).toPass();
});
