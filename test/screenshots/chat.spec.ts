import {DAY_MS, MINUTE_MS} from '@domain/limits';
import {createChatParticipants} from '../e2e/support/chat';
import {
  captureScreen,
  emitPush,
  expect,
  goOffline,
  goOnline,
  sendMessage,
  test,
} from './support';

test('customer chat and the notification banner', async ({
  openApp,
  t,
  sample,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  const page = await openApp(customer, {
    permissions: {notifications: 'denied'},
  });
  await expect(page.getByText(t('order.status.assigned'))).toBeVisible();
  await emitPush(page, {
    type: 'offer_received',
    orderId: order.id,
    price: 5_000_000,
    etaMinutes: 6,
  });
  await captureScreen(page, 'notification-banner');

  await emitPush(page, {type: 'message_received', orderId: order.id});
  await page.getByText(t('notifications.message.title')).click();
  await expect(page.getByText(t('chat.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await sendMessage(driver, order, sample.driverMessage, Date.now() - DAY_MS);
  await sendMessage(customer, order, sample.note, Date.now() - 3 * MINUTE_MS);
  await driver.call('markMessagesRead', {orderId: order.id});
  await sendMessage(driver, order, 'تمام، أنا جنب Metro Market!');
  await sendMessage(customer, order, 'OK, thanks!');
  await expect(page.getByRole('article')).toHaveCount(4);
  await goOffline(page);
  await page.getByRole('textbox').fill(sample.customerMessage);
  await page.getByRole('button', {name: t('chat.send')}).click();
  await captureScreen(page, 'chat-offline');

  await page.getByRole('textbox').fill(`${sample.ticketText} `.repeat(60));
  await captureScreen(page, 'chat-too-long');

  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
  });
  await goOnline(page);
  await expect(page.getByText(t('chat.status.failed'))).toBeVisible();
  await expect(page.getByText(t('chat.readOnly'))).toBeVisible();
  await captureScreen(page, 'chat-ended');
});

test('driver chat', async ({openApp, t, sample}) => {
  const {customer, driver, order} = await createChatParticipants();
  await sendMessage(customer, order, sample.customerMessage);
  const page = await openApp(driver);
  await page.getByRole('button', {name: t('common.chat')}).click();
  await page
    .getByRole('button', {name: t('chat.quickReplies.onMyWay')})
    .click();
  await expect(
    page.getByRole('article', {name: t('chat.status.sent')}),
  ).toBeVisible();
  await captureScreen(page, 'chat-driver');
});
