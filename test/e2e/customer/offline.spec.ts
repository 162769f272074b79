import {HOUR_MS, MINUTE_MS} from '@domain/limits';
import {
  blockBackend,
  collections,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  goOffline,
  goOnline,
  readDocument,
  sendMessage,
  setAppState,
  test,
  topUpWallet,
  unblockBackend,
  type Page,
} from '../support';
import {
  createChatParticipants,
  getBubble,
  openChat,
  resumeOrder,
  submitMessage,
} from '../support/chat';
import {expectRowOrder} from '../support/listOrder';

function getOfflineBanner(page: Page) {
  return page.getByRole('status').filter({hasText: 'No connection'});
}

function getBalance(page: Page, amountText: string) {
  return page.getByLabel(amountText, {exact: true});
}

test('keeps three orders and the balance after an offline start', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 20_000});
  for (const serviceType of ['delivery', 'parcel', 'ride'] as const) {
    await createOrder({customer, serviceType, status: 'cancelled'});
  }
  const page = await openApp(customer);
  async function expectOrdersAndBalance() {
    await page.getByRole('tab', {name: 'Orders'}).click();
    await expect(page.getByRole('button', {name: 'Cancelled'})).toHaveCount(3);
    await page.getByRole('tab', {name: 'Wallet'}).click();
    await expect(getBalance(page, '200 EGP')).toBeVisible();
  }
  await expectOrdersAndBalance();
  await goOffline(page);

  await page.reload({waitUntil: 'commit'});
  // Firestore logs this as it emits its empty cache snapshots.
  await page.waitForEvent('console', message =>
    message.text().includes('Could not reach Cloud Firestore backend'),
  );

  await expectOrdersAndBalance();
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('an unreachable backend counts as offline, and the app catches up when it returns', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 20_000});
  const page = await openApp(customer);
  const topUpButton = page.getByRole('button', {name: 'Top up', exact: true});
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await expect(getBalance(page, '200 EGP')).toBeVisible();

  await blockBackend(page);
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(topUpButton).toBeDisabled();

  await topUpWallet(customer, 5_000);
  await unblockBackend(page);
  await expect(getBalance(page, '250 EGP')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(topUpButton).toBeEnabled();
});

test('shows no offline banner at any moment of a connected start and resume', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 20_000});
  const page = await openApp(customer);
  await expect(page.getByRole('tab', {name: 'Wallet'})).toBeVisible();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.body?.textContent.includes('No connection')) {
        sessionStorage.setItem('hasShownBanner', 'true');
      }
    }).observe(document, {subtree: true, childList: true});
  });

  await page.reload();
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await setAppState(page, 'background');
  await setAppState(page, 'active');
  await topUpWallet(customer, 5_000);

  await expect(getBalance(page, '250 EGP')).toBeVisible();
  expect(
    await page.evaluate(() => sessionStorage.getItem('hasShownBanner')),
  ).toBeNull();
});

test('returns to Offers with nothing held when the driver cancelled during an outage', async ({
  openApp,
}) => {
  const customer = await createCustomer({balance: 20_000});
  const driver = await createDriver();
  const order = await createOrder({
    customer,
    driver,
    status: 'assigned',
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 15_000,
  });
  const page = await openApp(customer);
  await resumeOrder(page);
  await goOffline(page);
  await expect(getOfflineBanner(page)).toBeVisible();
  await driver.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    reason: 'vehicle_problem',
  });
  await expect(page.getByText('Ahmed is on the way')).toBeVisible();

  await goOnline(page);

  await expect(
    page.getByText('All 150 EGP is back in your wallet'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('tab', {name: 'Wallet'}).click();
  await expect(getBalance(page, '200 EGP')).toBeVisible();
  await expect(page.getByText('held for your orders')).toBeHidden();
  expect(await readDocument(collections.wallets, customer.id)).toMatchObject({
    held: 0,
  });
});

for (const [clockError, clockErrorMs] of [
  ['fast', HOUR_MS],
  ['slow', -HOUR_MS],
] as const) {
  test.describe(`with the device clock an hour ${clockError}`, () => {
    test('the countdown follows the server’s clock', async ({openApp}) => {
      const customer = await createCustomer();
      await createOrder({customer, createdAt: Date.now() - 4 * MINUTE_MS});
      const page = await openApp(customer, {
        deviceTimeMs: Date.now() + clockErrorMs,
      });

      await resumeOrder(page);

      await expect(page.getByText(/^5:\d\d left$/)).toBeVisible();
    });

    test('only a location older than a minute is delayed', async ({
      openApp,
    }) => {
      const {customer, driver, order} = await createChatParticipants();
      const page = await openApp(customer, {
        deviceTimeMs: Date.now() + clockErrorMs,
      });
      await resumeOrder(page);
      await expect(page.getByText('Live', {exact: true})).toBeVisible();

      await collections.orders.doc(order.id).set(
        {
          driverLocation: {
            ...order.driverLocation,
            updatedAt: Date.now() - 2 * MINUTE_MS,
          },
        },
        {merge: true},
      );

      await expect(page.getByText('Location delayed · 2 min')).toBeVisible();
      await driver.call('updateDriverLocation', order.pickup);
      await expect(page.getByText('Live', {exact: true})).toBeVisible();
    });

    test('messages stay in the order they were sent', async ({openApp}) => {
      const {customer, driver, order} = await createChatParticipants();
      await sendMessage(driver, order, 'Which floor?');
      const page = await openApp(customer, {
        deviceTimeMs: Date.now() + clockErrorMs,
      });
      await resumeOrder(page);
      await openChat(page);

      await submitMessage(page, 'The third');
      await expect(getBubble(page, 'The third')).toHaveAccessibleName(/Sent$/);
      await sendMessage(driver, order, 'Coming up');

      await expectRowOrder(page.getByRole('article'), [
        'Which floor',
        'The third',
        'Coming up',
      ]);
    });
  });
}
