import {
  createAgent,
  createCustomer,
  createOrder,
  createTicket,
  replyToTicket,
  test,
} from '../support';
import {expectRowOrder} from '../support/listOrder';

test('lists open tickets on an active order first, then the oldest, and answered ones apart', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const agent = await createAgent();
  const order = await createOrder({customer, status: 'in_progress'});
  await createTicket(customer, {subject: 'Oldest question'});
  await createTicket(customer, {subject: 'Newer question'});
  await createTicket(customer, {subject: 'Urgent question', orderId: order.id});
  await replyToTicket(
    agent,
    await createTicket(customer, {subject: 'Answered question'}),
    'Done',
  );

  const page = await openApp(agent);

  const cards = page.getByRole('button', {name: 'question'});
  await expectRowOrder(cards, ['Urgent', 'Oldest', 'Newer']);
  await page.getByRole('radio', {name: 'Answered'}).click();
  await expectRowOrder(cards, ['Answered question']);
});
