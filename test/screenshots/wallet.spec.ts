import {DAY_MS} from '@domain/limits';
import {
  captureScreen,
  createCustomer,
  createOrder,
  expect,
  goOffline,
  setPaymentResult,
  test,
  topUpWallet,
} from './support';

test('empty wallet, debt and top-up', async ({openApp, t}) => {
  const customer = await createCustomer();
  const page = await openApp(customer);
  const sheet = page.getByRole('dialog');
  const submitButton = sheet.getByRole('button', {name: t('wallet.topUp')});

  await page.getByRole('tab', {name: t('common.tabs.wallet')}).click();
  await expect(page.getByText(t('wallet.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'wallet-empty');

  await createOrder({
    customer,
    status: 'cancelled',
    cancelledIn: 'driver_arriving',
  });
  await expect(page.getByText(t('ledger.type.fee'))).toBeVisible();
  await captureScreen(page, 'wallet-debt');

  await page.getByRole('button', {name: t('wallet.topUp')}).click();
  await sheet.getByRole('textbox').fill('12,5');
  await submitButton.click();
  await captureScreen(page, 'top-up-invalid');
  await sheet.getByRole('radio', {name: '200'}).click();
  await captureScreen(page, 'top-up');

  for (const status of ['failed', 'cancelled'] as const) {
    await setPaymentResult(customer, status);
    await submitButton.click();
    await expect(sheet).toContainText(t(`wallet.result.${status}.title`));
    await captureScreen(page, `top-up-${status}`);
    await sheet.getByRole('button', {name: t('common.retry')}).click();
  }

  await setPaymentResult(customer, 'pending');
  await submitButton.click();
  await expect(sheet).toContainText(t('wallet.result.pending.title'));
  await captureScreen(page, 'top-up-pending');

  await setPaymentResult(customer, 'succeeded');
  await sheet.getByRole('button', {name: t('wallet.checkAgain')}).click();
  await expect(sheet).toContainText(t('wallet.result.succeeded.body'));
  await captureScreen(page, 'top-up-succeeded');
});

test('wallet history', async ({openApp, t}) => {
  const customer = await createCustomer();
  const yesterdayMs = Date.now() - DAY_MS;
  const paymentMode = 'wallet_full';
  await topUpWallet(customer, 5_000_000, yesterdayMs);
  await createOrder({
    customer,
    paymentMode,
    status: 'delivered',
    createdAt: yesterdayMs,
  });
  await setPaymentResult(customer, 'failed');
  await topUpWallet(customer, 20_000);
  await createOrder({customer, paymentMode, status: 'assigned', price: 15_050});
  const page = await openApp(customer);

  await page.getByRole('tab', {name: t('common.tabs.wallet')}).click();
  await expect(page.getByText(t('common.yesterday'))).toBeVisible();
  await captureScreen(page, 'wallet');

  await setPaymentResult(customer, 'pending');
  await topUpWallet(customer, 20_000);
  await expect(page.getByText(t('wallet.checkAgain'))).toBeVisible();
  await captureScreen(page, 'wallet-pending');

  await goOffline(page);
  await captureScreen(page, 'wallet-offline');
});
