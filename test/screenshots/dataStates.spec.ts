import {
  captureScreen,
  createCustomer,
  emitPush,
  expect,
  goOffline,
  pressNotification,
  test,
} from './support';

test('error, loading and offline without saved data', async ({openApp, t}) => {
  const page = await openApp(await createCustomer());
  const supportTab = page.getByRole('tab', {name: t('common.tabs.support')});
  await supportTab.waitFor();
  await emitPush(page, {
    type: 'refund_issued',
    orderId: 'unknown',
    amount: 1_000,
  });
  await pressNotification(page, 'refund_issued');
  await expect(page.getByText(t('common.errorTitle'))).toBeVisible();
  await captureScreen(page, 'state-error');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.route('**/Listen/channel*', () => {});
  await supportTab.click();
  await captureScreen(page, 'state-loading');

  await goOffline(page);
  await expect(page.getByText(t('common.offlineBody'))).toBeVisible();
  await captureScreen(page, 'state-offline');
});
