import {
  acceptOffer,
  buildRequest,
  buildStop,
  captureScreen,
  createAgent,
  createCustomer,
  createDriver,
  createOffer,
  createOrder,
  DEFAULT_POSITION,
  expect,
  goOffline,
  setPermissions,
  setPosition,
  test,
} from './support';

test('driver availability', async ({openApp, t}) => {
  const agent = await createAgent();
  const driver = await createDriver({approved: false});
  const page = await openApp(driver, {
    permissions: {location: 'undetermined'},
    promptResult: 'denied',
    position: null,
  });

  async function captureState(title: string, name: string) {
    await expect(page.getByRole('heading', {name: title})).toBeVisible();
    await captureScreen(page, name);
  }

  await captureState(
    t('driver.approval.pending_approval.title'),
    'driver-pending-approval',
  );
  await agent.call('setDriverApproval', {driverId: driver.id, approved: false});
  await captureState(t('driver.approval.rejected.title'), 'driver-rejected');
  await agent.call('setDriverApproval', {driverId: driver.id, approved: true});
  await captureState(t('driver.location.title'), 'driver-location-prompt');

  await page
    .getByRole('button', {name: t('driver.location.action.undetermined')})
    .click();
  await captureState(t('driver.location.title'), 'driver-location-denied');
  await setPermissions(page, {location: 'granted'});
  await captureState(
    t('driver.location.unavailableTitle'),
    'driver-location-unavailable',
  );
  await setPosition(page, DEFAULT_POSITION);
  await captureState(t('driver.requests.offlineTitle'), 'driver-offline');

  await page.getByRole('switch').click();
  await captureState(t('driver.requests.emptyTitle'), 'driver-requests-empty');
  await page.getByRole('tab', {name: t('common.tabs.active')}).click();
  await captureState(t('driver.active.emptyTitle'), 'driver-active-empty');
  await page.getByRole('tab', {name: t('common.tabs.earnings')}).click();
  await captureState(t('earnings.emptyTitle'), 'driver-earnings-empty');
});

test('driver requests and quotes', async ({openApp, t, sample}) => {
  const customer = await createCustomer({balance: 20_000});
  const driver = await createDriver();
  await createOrder({
    customer,
    paymentMode: 'wallet_partial',
    requestedWalletAmount: 15_000,
    stops: [
      buildStop(customer, 'pickup', 'downtown'),
      buildStop(customer, 'pickup', 'zamalek'),
      buildStop(customer, 'dropoff', 'dokki'),
    ],
  });
  const purchase = await createOrder({
    customer,
    ...buildRequest(customer, 'purchase', ['dokki', 'gardenCity']),
  });
  const page = await openApp(driver);
  const sendPriceButtons = page.getByRole('button', {
    name: t('driver.requests.sendPrice'),
  });
  const priceField = page.getByRole('textbox', {name: t('driver.quote.price')});
  const backButton = page.getByRole('button', {name: t('common.back')});

  async function typePrice(text: string) {
    // Unlike `fill`, a click waits until the sheet has stopped moving.
    await priceField.click();
    await priceField.fill(text);
    await priceField.blur();
  }

  await sendPriceButtons.first().click();
  await typePrice('250');
  await captureScreen(page, 'driver-quote');
  await typePrice('50,001');
  await page.getByRole('radio', {name: t('driver.quote.otherEta')}).click();
  await page.getByRole('button', {name: t('driver.quote.send')}).click();
  await captureScreen(page, 'driver-quote-invalid');
  await backButton.click();

  await sendPriceButtons.last().click();
  await captureScreen(page, 'driver-quote-purchase');
  await typePrice('90');
  await page.getByRole('button', {name: t('common.map.toggleDetails')}).click();
  await captureScreen(page, 'driver-quote-below-estimate');
  await createOffer(driver, purchase, {price: 22_500});
  await expect(page.getByText(t('driver.offer.waiting'))).toBeVisible();
  await captureScreen(page, 'driver-quote-pending');
  await page.reload();
  await expect(
    page.getByRole('button', {name: t('driver.offer.withdraw')}),
  ).toBeVisible();
  await captureScreen(page, 'driver-requests');

  await page.getByText(t('order.service.purchase')).click();
  const rival = await createDriver({name: sample.names.secondDriver});
  await acceptOffer(customer, await createOffer(rival, purchase));
  const showRequestsButton = page.getByRole('button', {
    name: t('driver.showRequests'),
  });
  await expect(showRequestsButton).toBeVisible();
  await captureScreen(page, 'driver-quote-rejected');
  await showRequestsButton.click();
  await captureScreen(page, 'driver-offer-rejected');
  await goOffline(page);
  await captureScreen(page, 'driver-requests-disconnected');
});
