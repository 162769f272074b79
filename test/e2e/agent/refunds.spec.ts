import {createAgent, createCustomer, expect, readOrder, test} from '../support';
import {
  createFundedOrder,
  expectWallet,
  openOrderCard,
} from '../support/orderScenarios';

async function searchOrders(page, searchText) {
  await page.getByRole('tab', {name: 'Orders'}).click();
  await page
    .getByRole('textbox', {name: 'Order code or phone number'})
    .fill(searchText);
}

async function openAgentOrder(page, {orderCode}) {
  await searchOrders(page, orderCode.toLowerCase());
  await page.getByText('Results').waitFor();
  await page.getByRole('button', {name: orderCode}).click();
}

test('an agent cancels an order in progress and refunds 75 EGP', async ({
  openApp,
}) => {
  const {customer, order} = await createFundedOrder({status: 'in_progress'});
  const customerPage = await openApp(customer);
  await openOrderCard(customerPage, order);
  const agentPage = await openApp(await createAgent());
  await openAgentOrder(agentPage, order);

  await agentPage.getByRole('button', {name: 'Cancel and refund'}).click();
  await agentPage.getByRole('radio', {name: 'Half'}).click();
  await agentPage
    .getByRole('textbox', {name: 'Reason'})
    .fill('Recipient unreachable');
  await agentPage
    .getByRole('button', {name: 'Cancel and refund 75 EGP'})
    .click();

  await expect(
    customerPage.getByText('75 EGP is back in your wallet.'),
  ).toBeVisible();
  await expectWallet(customer, {balance: 12_500, held: 0});
});

test('an agent’s cancellation at the pickup charges no fee', async ({
  openApp,
}) => {
  const {customer, order} = await createFundedOrder({
    status: 'driver_arriving',
  });
  const page = await openApp(await createAgent());
  await openAgentOrder(page, order);

  await page.getByRole('button', {name: 'Cancel order'}).click();
  await page.getByRole('textbox', {name: 'Reason'}).fill('Shop is closed');
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Cancel order'})
    .click();

  await expectWallet(customer, {balance: 20_000, held: 0});
  expect(await readOrder(order.id)).toMatchObject({
    cancelledBy: 'agent',
    cancelReason: 'Shop is closed',
  });
});

test('one tap in the review queue waives a fee', async ({openApp}) => {
  const {customer} = await createFundedOrder({
    status: 'cancelled',
    cancelledIn: 'driver_arriving',
  });
  const page = await openApp(await createAgent());
  await page.getByRole('tab', {name: 'Reviews'}).click();

  await page.getByRole('button', {name: 'Waive 10 EGP'}).click();

  await expect(
    page.getByText('Cancellations after acceptance appear here.'),
  ).toBeVisible();
  await expectWallet(customer, {balance: 20_000, held: 0});
});

test('an agent finds a customer by phone and adjusts the wallet', async ({
  openApp,
}) => {
  const customer = await createCustomer({
    balance: 20_000,
    phone: '+201112345678',
  });
  const page = await openApp(await createAgent());
  await searchOrders(page, '٠١١ ١٢٣٤ ٥٦٧٨');

  await page.getByRole('button', {name: 'Adjust wallet'}).click();
  await page.getByRole('radio', {name: 'Deduct'}).click();
  await page.getByRole('textbox', {name: 'Amount'}).fill('30');
  await page.getByRole('textbox', {name: 'Reason'}).fill('Duplicate credit');
  await page.getByRole('button', {name: 'Deduct 30 EGP'}).click();

  await expectWallet(customer, {balance: 17_000});
});
