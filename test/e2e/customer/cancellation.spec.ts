import {
  advanceOrder,
  collections,
  createDriver,
  createOffer,
  dropNextResponse,
  expect,
  readQuery,
  test,
} from '../support';
import {
  createFundedOrder,
  expectWallet,
  openOrderCard,
} from '../support/orderScenarios';

test('acceptance check 9: cancelling in assigned releases the 150 EGP and keeps the balance', async ({
  openApp,
}) => {
  const {customer, order} = await createFundedOrder();
  const page = await openApp(customer);
  await openOrderCard(page, order);

  await page.getByRole('button', {name: 'Cancel order · free'}).click();
  await page.getByRole('button', {name: 'Cancel order', exact: true}).click();

  await expect(page.getByText('150 EGP is back in your wallet.')).toBeVisible();
  await expectWallet(customer, {balance: 20_000, held: 0});
});

test('cancelling with the driver at the pickup costs 10 EGP, even when the reply is lost', async ({
  openApp,
}) => {
  const {customer, order} = await createFundedOrder({
    status: 'driver_arriving',
  });
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await dropNextResponse(page, 'cancelOrder');

  await page.getByRole('button', {name: 'Cancel order · 10 EGP fee'}).click();
  await page.getByRole('button', {name: 'Cancel and pay 10 EGP'}).click();

  await expect(page.getByLabel('You paid: 10 EGP')).toBeVisible();
  await expectWallet(customer, {balance: 19_000, held: 0});
});

test('the sheet asks again when the driver arrives while it is open', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder();
  const page = await openApp(customer);
  await openOrderCard(page, order);
  await page.getByRole('button', {name: 'Cancel order · free'}).click();
  await expect(page.getByText('Cancel for free')).toBeVisible();

  await advanceOrder(driver, order);

  await expect(
    page.getByText('Your captain has just arrived, so a fee now applies.'),
  ).toBeVisible();
  await expectWallet(customer, {balance: 20_000, held: 15_000});
  await page.getByRole('button', {name: 'Cancel and pay 10 EGP'}).click();
  await expect(page.getByText('140 EGP is back in your wallet.')).toBeVisible();
});

test('a driver’s cancellation reopens the order, and a second offer is held afresh', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createFundedOrder();
  const customerPage = await openApp(customer);
  await openOrderCard(customerPage, order);
  const driverPage = await openApp(driver);

  await driverPage.getByRole('button', {name: 'Cancel', exact: true}).click();
  await driverPage.getByRole('radio', {name: 'Vehicle problem'}).click();
  await driverPage.getByRole('button', {name: 'Cancel order'}).click();
  await expect(
    customerPage.getByText(
      'Ahmed had to cancel. All 150 EGP is back in your wallet',
    ),
  ).toBeVisible();
  await createOffer(await createDriver({name: 'Salma Hassan'}), order, {
    price: 12_000,
  });
  await customerPage.getByRole('button', {name: 'Accept Salma Hassan'}).click();
  await customerPage.getByRole('button', {name: 'Accept for 120 EGP'}).click();

  await expect(customerPage.getByText('Salma is on the way')).toBeVisible();
  await expectWallet(customer, {balance: 20_000, held: 12_000});
});

test('“Dispute the fee” opens a ticket linked to the order', async ({
  openApp,
}) => {
  const {customer, order} = await createFundedOrder({
    status: 'cancelled',
    cancelledIn: 'driver_arriving',
  });
  const page = await openApp(customer);
  await page.getByRole('tab', {name: 'Orders'}).click();
  await openOrderCard(page, order);

  await page.getByRole('button', {name: 'Dispute the fee'}).click();
  await page
    .getByPlaceholder('Tell us what happened')
    .fill('The captain was not there.');
  await page.getByRole('button', {name: 'Send to support'}).click();

  await expect
    .poll(() => readQuery(collections.tickets))
    .toMatchObject([
      {orderId: order.id, subject: 'I disagree with a cancellation fee'},
    ]);
});
