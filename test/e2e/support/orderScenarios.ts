import {
  collections,
  createCustomer,
  createDriver,
  createOrder,
  expect,
  readDocument,
  SAMPLE_PLACES,
} from '.';

export const PARTIAL_PAYMENT = {
  paymentMode: 'wallet_partial',
  requestedWalletAmount: 15_000,
} as const;

/** Balance 200 EGP and a 250 EGP order with 150 from the wallet. The driver is at the pickup. */
export async function createFundedOrder(orderOptions = {}) {
  const customer = await createCustomer({balance: 20_000});
  const driver = await createDriver({
    position: SAMPLE_PLACES.downtown.position,
    ratingAvg: 4.9,
    ratingCount: 312,
  });
  const order = await createOrder({
    customer,
    driver,
    status: 'assigned',
    ...PARTIAL_PAYMENT,
    ...orderOptions,
  });
  return {customer, driver, order};
}

/** Opens an order from its card on Home or Orders. */
export function openOrderCard(page, order) {
  return page
    .getByRole('button', {name: order.stops.at(-1).address})
    .first()
    .click();
}

export function expectWallet(customer, expectedWallet) {
  return expect
    .poll(() => readDocument(collections.wallets, customer.id))
    .toMatchObject(expectedWallet);
}
