import {
  collections,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  readDocument,
  test,
  type Page,
} from '../support';
import {signIn, signOut} from './accountSteps';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('takes a driver offline at sign-out', async ({openApp}) => {
  const driver = await createDriver({online: true});
  const page = await openApp(driver);

  await signOut(page);

  expect(
    await readDocument(collections.driverProfiles, driver.id),
  ).toMatchObject({online: false});
});

test('shows a second user on the device nothing of the first', async ({
  openApp,
}) => {
  const firstCustomer = await createCustomer({balance: 20_000});
  const order = await createOrder({
    customer: firstCustomer,
    status: 'cancelled',
  });
  const secondCustomer = await createCustomer({name: 'Omar Said'});
  const page = await openApp(firstCustomer);
  await expect.poll(() => readStorage(page)).toContain(order.orderCode);

  await signOut(page);
  await signIn(page, secondCustomer.phone);

  await page.getByRole('tab', {name: 'Orders'}).click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  const storage = await readStorage(page);
  for (const value of [
    firstCustomer.id,
    firstCustomer.name,
    firstCustomer.phone,
    order.orderCode,
  ]) {
    expect(storage).not.toContain(value);
  }
});
