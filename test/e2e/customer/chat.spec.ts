import {
  collections,
  createOrder,
  expect,
  getExternalAppLaunches,
  goOffline,
  goOnline,
  sendMessage,
  test,
  type Account,
  type Page,
} from '../support';
import {
  createChatParticipants,
  getBubble,
  openChat,
  readMessageTexts,
  resumeOrder,
  submitMessage,
} from '../support/chat';
import {expectRowOrder} from '../support/listOrder';

async function openChatFromHome(page: Page, serviceName?: string) {
  await resumeOrder(page, serviceName);
  await openChat(page);
}

async function readSavedOutbox(page: Page, user: Account) {
  const json = await page.evaluate(
    key => localStorage.getItem(key),
    `outbox:${user.id}`,
  );
  return JSON.parse(json!).state.messages;
}

/** Records each change in the number of bubbles. */
function recordBubbleCounts(page: Page) {
  return page.evaluateHandle(() => {
    const counts: number[] = [];
    function recordCount() {
      const count = document.querySelectorAll('[role="article"]').length;
      if (count !== counts.at(-1)) {
        counts.push(count);
      }
    }
    recordCount();
    new MutationObserver(recordCount).observe(document.body, {
      subtree: true,
      childList: true,
    });
    return counts;
  });
}

test('acceptance check 10: a message sent offline is pending, then delivered', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  await sendMessage(driver, order, 'On my way');
  const page = await openApp(customer);
  await openChatFromHome(page);
  await expect(getBubble(page, 'On my way')).toBeVisible();
  await goOffline(page);
  await expect(page.getByText('Messages send when you’re back')).toBeVisible();
  const bubbleCounts = await recordBubbleCounts(page);

  await submitMessage(page, 'Third floor');
  await expect(getBubble(page, 'Third floor')).toContainText('Pending');
  expect(await readMessageTexts()).toEqual(['On my way']);
  await goOnline(page);

  await expect(getBubble(page, 'Third floor')).toHaveAccessibleName(/Sent$/);
  expect(await readMessageTexts()).toEqual(['On my way', 'Third floor']);
  await driver.call('markMessagesRead', {orderId: order.id});
  await expect(getBubble(page, 'Third floor')).toHaveAccessibleName(/Read$/);
  expect(await bubbleCounts.jsonValue()).toEqual([1, 2]);
});

test('delivers two queued messages once and in order after a restart and a lost acknowledgement', async ({
  openApp,
}) => {
  const {customer} = await createChatParticipants();
  const page = await openApp(customer);
  await openChatFromHome(page);
  await goOffline(page);
  await submitMessage(page, 'First');
  await submitMessage(page, 'Second');
  await page.reload();
  await openChatFromHome(page);
  await expectRowOrder(page.getByRole('article'), [
    'FirstPending',
    'SecondPending',
  ]);
  // A lost acknowledgement leaves the message both on the server and in the queue.
  const [{queuedAt, status, ...firstMessage}] = await readSavedOutbox(
    page,
    customer,
  );
  await collections.messages
    .doc(firstMessage.id)
    .create({...firstMessage, sentAt: queuedAt, readAt: null});

  await goOnline(page);

  await expect(getBubble(page, 'Second')).toHaveAccessibleName(/Sent$/);
  await expect(getBubble(page, 'First')).toHaveAccessibleName(/Sent$/);
  await expectRowOrder(page.getByRole('article'), ['First', 'Second']);
  expect(await readMessageTexts()).toEqual(['First', 'Second']);
  expect(await readSavedOutbox(page, customer)).toEqual([]);
});

test('sends the next message after one whose order has ended', async ({
  openApp,
}) => {
  const {customer, order} = await createChatParticipants();
  await createOrder({customer, serviceType: 'ride', status: 'assigned'});
  const page = await openApp(customer);
  await openChatFromHome(page, 'Delivery');
  await goOffline(page);
  await submitMessage(page, 'For the delivery');
  await page.reload();
  await openChatFromHome(page, 'Ride');
  await submitMessage(page, 'For the ride');
  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
  });

  await goOnline(page);

  await expect(getBubble(page, 'For the ride')).toHaveAccessibleName(/Sent$/);
  expect(await readMessageTexts()).toEqual(['For the ride']);
});

test('marks a queued message "Not sent" and becomes read-only when the driver has cancelled', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  const page = await openApp(customer);
  await openChatFromHome(page);
  await goOffline(page);
  await submitMessage(page, 'Where are you?');
  await driver.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    reason: 'vehicle_problem',
  });

  await goOnline(page);

  await expect(getBubble(page, 'Where are you?')).toContainText('Not sent');
  await expect(page.getByText('This chat has ended')).toBeVisible();
  await expect(page.getByRole('textbox')).toBeHidden();
  await expect(page.getByRole('button', {name: 'Call'})).toBeHidden();
});

test('keeps the history, the draft and Call after an offline restart', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  await sendMessage(driver, order, 'Which floor?');
  const page = await openApp(customer);
  await openChatFromHome(page);
  await expect(getBubble(page, 'Which floor?')).toBeVisible();
  await page.getByRole('textbox').fill('The third');
  await goOffline(page);

  await page.reload();
  await openChatFromHome(page);

  await expect(getBubble(page, 'Which floor?')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveValue('The third');
  await page.getByRole('button', {name: 'Call'}).click();
  expect(await getExternalAppLaunches(page)).toEqual([
    {app: 'dialer', phone: driver.phone},
  ]);
});

test('pages back through a long chat, and returns to the end on send', async ({
  openApp,
}) => {
  const {customer, driver, order} = await createChatParticipants();
  await Promise.all(
    Array.from({length: 45}, (_, index) =>
      sendMessage(
        driver,
        order,
        `Update ${index + 1}.`,
        order.createdAt + index,
      ),
    ),
  );
  const page = await openApp(customer);
  await openChatFromHome(page);
  await expect(getBubble(page, 'Update 45.')).toBeInViewport();
  await getBubble(page, 'Update 45.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(getBubble(page, 'Update 1.')).toBeInViewport({timeout: 300});
  }).toPass({timeout: 15_000});

  await submitMessage(page, 'Thanks');
  await expect(getBubble(page, 'Thanks')).toBeInViewport({ratio: 1});
});
