import {DAY_MS} from '@domain/limits';
import {
  captureScreen,
  collections,
  createAgent,
  createCustomer,
  createDriver,
  createOrder,
  createTicket,
  expect,
  readQuery,
  replyToTicket,
  test,
} from './support';

test('customer support', async ({openApp, t, sample}) => {
  const customer = await createCustomer();
  await createOrder({
    customer,
    serviceType: 'ride',
    status: 'cancelled',
    createdAt: Date.now() - DAY_MS,
  });
  const order = await createOrder({
    customer,
    serviceType: 'parcel',
    status: 'delivered',
  });
  const page = await openApp(customer);
  async function pressButton(name: string) {
    await page.getByRole('button', {name}).last().click();
  }

  await page.getByRole('tab', {name: t('common.tabs.support')}).click();
  await expect(page.getByText(t('support.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'support-empty');

  await pressButton(t('support.newTicket'));
  await pressButton(t('support.form.submit'));
  await captureScreen(page, 'support-new-ticket-errors');

  await page.getByLabel(t('support.form.subject')).fill(sample.ticketSubject);
  await page.getByLabel(t('chat.message')).fill(sample.ticketText);
  await pressButton(t('support.form.chooseOrder'));
  await captureScreen(page, 'support-order-picker');

  await pressButton(order.orderCode);
  await captureScreen(page, 'support-new-ticket');

  await pressButton(t('support.form.submit'));
  await expect(page.getByRole('article')).toHaveCount(1);
  await captureScreen(page, 'support-ticket-open');

  const [ticket] = await readQuery(collections.tickets);
  await replyToTicket(await createAgent(), ticket, sample.agentReply);
  await expect(page.getByRole('article')).toHaveCount(2);
  await captureScreen(page, 'support-ticket-answered');

  await pressButton(t('support.close.action'));
  await captureScreen(page, 'support-close-ticket');

  await pressButton(t('support.close.action'));
  await expect(page.getByText(t('support.closed'))).toBeVisible();
  await captureScreen(page, 'support-ticket-closed');

  await createTicket(customer, {subject: t('support.topic.order_help')});
  await pressButton(t('common.back'));
  await expect(page.getByText(t('support.topic.order_help'))).toBeVisible();
  await captureScreen(page, 'support-list');
});

test('agent tickets', async ({openApp, t, sample}) => {
  const page = await openApp(await createAgent());
  await expect(
    page.getByText(t('support.queue.emptyTitle.open')),
  ).toBeVisible();
  await captureScreen(page, 'support-queue-empty');

  const customer = await createCustomer({
    name: `${sample.names.customer} ${sample.names.thirdDriver} ${sample.names.secondDriver}`,
  });
  const order = await createOrder({customer, status: 'in_progress'});
  await createTicket(await createDriver(), {
    subject: t('support.topic.order_help'),
    text: 'العميل مش بيرد على WhatsApp، أعمل إيه؟',
  });
  await createTicket(customer, {
    subject: t('support.topic.cancel_order'),
    orderId: order.id,
  });
  await expect(page.getByText(t('support.activeOrder'))).toBeVisible();
  await captureScreen(page, 'support-queue');

  await page.getByText(t('support.activeOrder')).click();
  await page.getByRole('textbox').fill(sample.agentReply);
  await expect(page.getByRole('article')).toHaveCount(1);
  await captureScreen(page, 'support-ticket-agent');
});
