import {
  collections,
  createCustomer,
  dropNextResponse,
  expect,
  readQuery,
  setPaymentResult,
  test,
  type Page,
} from '../support';

async function submitTopUp(page: Page) {
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await page.getByRole('button', {name: 'Top up'}).click();
  await page.getByRole('radio', {name: '200'}).click();
  await page.getByRole('button', {name: 'Top up 200 EGP'}).click();
}

async function expectBalance(page: Page, amountText: string) {
  await expect(page.getByLabel(amountText, {exact: true})).toBeVisible();
}

test('acceptance check 1: a new customer has empty Orders and Wallet tabs and a balance of 0', async ({
  openApp,
}) => {
  const page = await openApp(await createCustomer());

  await page.getByRole('tab', {name: 'Orders'}).click();
  await expect(page.getByText('No orders yet')).toBeVisible();

  await page.getByRole('tab', {name: 'Wallet'}).click();
  await expect(page.getByText('No transactions yet')).toBeVisible();
  await expectBalance(page, '0 EGP');
});

test('acceptance check 2: a top-up of 200 EGP shows the balance and a succeeded row', async ({
  openApp,
}) => {
  const page = await openApp(await createCustomer());

  await submitTopUp(page);
  await page.getByRole('button', {name: 'Done'}).click();

  await expectBalance(page, '200 EGP');
  await expect(page.getByText('Succeeded')).toBeVisible();
  await expect(page.getByText('+200 EGP')).toBeVisible();
});

test('records a failed top-up and leaves the balance unchanged', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 5_000});
  await setPaymentResult(customer, 'failed');
  const page = await openApp(customer);

  await submitTopUp(page);
  await expect(page.getByText('The payment failed')).toBeVisible();
  await page.getByRole('button', {name: 'Close'}).click();

  await expect(page.getByText('Failed, not charged')).toBeVisible();
  await expectBalance(page, '50 EGP');
});

test('settles a pending top-up from its row after a restart', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  await setPaymentResult(customer, 'pending');
  const page = await openApp(customer);
  await submitTopUp(page);
  await expect(page.getByText('Waiting for the payment')).toBeVisible();
  await setPaymentResult(customer, 'succeeded');
  await page.reload();

  await page.getByRole('tab', {name: 'Wallet'}).click();
  await page.getByRole('button', {name: 'Check again'}).click();

  await expectBalance(page, '200 EGP');
  expect(await readQuery(collections.walletTxns)).toMatchObject([
    {status: 'succeeded', amount: 20_000},
  ]);
});

test('reports a top-up whose reply is lost, and credits it once', async ({
  openApp,
}) => {
  const page = await openApp(await createCustomer());
  await dropNextResponse(page, 'topUp');
  const failedRequest = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/topUp'),
  );

  await submitTopUp(page);
  await failedRequest;

  await expect(page.getByText('200 EGP added')).toBeVisible();
  expect(await readQuery(collections.wallets)).toMatchObject([
    {balance: 20_000},
  ]);
});
