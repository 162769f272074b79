import {
  collections,
  createAgent,
  createCustomer,
  createOrder,
  createTicket,
  dropNextResponse,
  expect,
  readQuery,
  replyToTicket,
  test,
  type Page,
} from '../support';
import {getBubble, submitMessage} from '../support/chat';
import {expectRowOrder} from '../support/listOrder';

async function openTicket(page: Page, subject: string) {
  await page.getByRole('tab', {name: 'Support'}).click();
  await page.getByRole('button', {name: subject}).click();
}

function getStatusBadge(page: Page, label: string) {
  return page.getByText(label, {exact: true}).filter({visible: true});
}

test('acceptance check 12: an agent’s reply appears in a linked ticket, which becomes answered', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const order = await createOrder({customer, status: 'delivered'});
  const [page, agentPage] = await Promise.all([
    openApp(customer),
    openApp(await createAgent()),
  ]);
  await page.getByRole('tab', {name: 'Support'}).click();
  await page.getByRole('button', {name: 'New ticket'}).click();
  await page.getByRole('textbox', {name: 'Subject'}).fill('Missing item');
  await page.getByRole('textbox', {name: 'Message'}).fill('No bread came');
  await page.getByRole('button', {name: 'Choose an order'}).click();
  await page.getByRole('button', {name: order.orderCode}).click();
  await page.getByRole('button', {name: 'Send to support'}).click();
  await expect(getStatusBadge(page, 'Open')).toBeVisible();

  await agentPage.getByRole('button', {name: 'Missing item'}).click();
  await submitMessage(agentPage, 'We will refund it');

  await expectRowOrder(page.getByRole('article'), [
    'No bread came',
    'We will refund it',
  ]);
  await expect(getStatusBadge(page, 'Answered')).toBeVisible();
  expect(await readQuery(collections.tickets)).toMatchObject([
    {orderId: order.id, status: 'answered'},
  ]);
  for (const ticketPage of [page, agentPage]) {
    await ticketPage.getByRole('button', {name: order.orderCode}).click();
    await expect(
      ticketPage.getByRole('heading', {name: order.orderCode}),
    ).toBeVisible();
  }
});

test('a reply reopens the ticket, and its retry after a lost response adds no second message', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const ticket = await createTicket(customer);
  await replyToTicket(await createAgent(), ticket, 'Is it solved?');
  const page = await openApp(customer);
  await openTicket(page, ticket.subject);
  await dropNextResponse(page, 'replyToTicket');
  await submitMessage(page, 'Not yet');
  await expect(page.getByText('We can’t reach Bikam')).toBeVisible();

  await page.getByRole('button', {name: 'Send'}).click();

  await expect(page.getByRole('textbox')).toHaveValue('');
  await expect(getBubble(page, 'Not yet')).toHaveCount(1);
  await expect(getStatusBadge(page, 'Open')).toBeVisible();
});

test('a closed ticket takes no reply', async ({openApp}) => {
  const customer = await createCustomer();
  const ticket = await createTicket(customer);
  const page = await openApp(customer);
  await openTicket(page, ticket.subject);

  await page.getByRole('button', {name: 'Close ticket'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Close ticket'})
    .click();

  await expect(getStatusBadge(page, 'Closed')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
});
