import {createFundedOrder} from '../e2e/support/orderScenarios';
import {
  advanceOrder,
  captureScreen,
  createAgent,
  createDriver,
  createOrder,
  expect,
  sendMessage,
  test,
} from './support';

test('agent lookup and refund', async ({openApp, t, sample}) => {
  const {customer, driver, order} = await createFundedOrder({
    status: 'in_progress',
  });
  await sendMessage(driver, order, sample.driverMessage);
  await sendMessage(customer, order, sample.customerMessage);
  await createOrder({
    customer,
    serviceType: 'ride',
    passengerCount: 1,
    status: 'delivered',
  });
  const page = await openApp(await createAgent());
  await page.getByRole('tab', {name: t('common.tabs.orders')}).click();
  await expect(page.getByText(order.orderCode)).toBeVisible();
  await captureScreen(page, 'agent-orders');

  await page.getByRole('textbox').fill('K7M');
  await captureScreen(page, 'agent-orders-incomplete');

  await page.getByRole('textbox').fill(customer.phone);
  await expect(page.getByText(order.orderCode)).toBeVisible();
  await captureScreen(page, 'agent-customer');

  await page.getByRole('button', {name: t('agent.wallet.adjust')}).click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('25');
  await captureScreen(page, 'agent-adjust-wallet');

  await page
    .getByRole('button', {name: t('common.dismiss')})
    .click({position: {x: 10, y: 10}});
  await page.getByRole('button', {name: order.orderCode}).click();
  await expect(
    page.getByText(t('ledger.type.hold'), {exact: true}),
  ).toBeVisible();
  await captureScreen(page, 'agent-order');

  await page.getByRole('button', {name: t('agent.transcript.title')}).click();
  await expect(page.getByText(sample.driverMessage)).toBeVisible();
  await captureScreen(page, 'agent-transcript');

  await page.getByRole('button', {name: t('common.back')}).click();
  await page.getByRole('button', {name: t('agent.refund.cancelTitle')}).click();
  await page.getByRole('radio', {name: t('agent.refund.preset.half')}).click();
  await page
    .getByRole('textbox', {name: t('agent.reasonForCustomer')})
    .fill(sample.ticketSubject);
  await captureScreen(page, 'agent-refund');
});

test('agent reviews', async ({openApp, t, sample}) => {
  const page = await openApp(await createAgent());
  await page.getByRole('tab', {name: t('common.tabs.reviews')}).click();
  await expect(
    page.getByText(t('agent.review.empty.cancellations')),
  ).toBeVisible();
  await captureScreen(page, 'agent-reviews-empty');

  const {customer, driver, order} = await createFundedOrder();
  await driver.call('updateDriverLocation', {lat: 30.04, lng: 31.235});
  await advanceOrder(driver, order);
  await customer.call('cancelOrder', {
    orderId: order.id,
    expectedOfferId: order.acceptedOfferId,
    expectedFee: 1_000,
    reason: 'driver_late',
  });
  await expect(page.getByText(order.orderCode)).toBeVisible();
  await captureScreen(page, 'agent-reviews');

  await createDriver({approved: false, name: sample.names.secondDriver});
  await page
    .getByRole('radio', {name: t('agent.review.queue.drivers')})
    .click();
  await expect(page.getByText(sample.names.secondDriver)).toBeVisible();
  await captureScreen(page, 'agent-approvals');
});
