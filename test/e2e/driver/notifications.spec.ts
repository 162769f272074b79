import {
  createCustomer,
  createDriver,
  createOrder,
  expect,
  pressNotification,
  test,
} from '../support';

test('a nearby request’s notification opens its quote screen', async ({
  openApp,
}) => {
  const page = await openApp(await createDriver());
  await page.getByRole('tab', {name: 'Profile'}).click();
  await page.getByRole('button', {name: 'Support'}).click();
  await expect(page.getByText('How can we help?')).toBeVisible();

  await createOrder({customer: await createCustomer()});
  await pressNotification(page, 'request_nearby');

  await expect(page.getByRole('textbox', {name: 'price'})).toBeVisible();
});
