import {expireOrders} from '../../../functions/src/orders/expireOrders';
import {expectNoWrites, setUpBackend} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {createMany} from '../support/clients';
import {
  createAcceptedOrder,
  createOpenOrder,
  createQuotedOrder,
  readOrder,
} from '../support/orders';
import {readAll, readNotifications} from '../support/queries';

const backend = setUpBackend();

function expireOrdersAt(elapsedMs: number) {
  return expireOrders({db: backend.db, nowMs: NOW_MS + elapsedMs});
}

describe('expireOrders', () => {
  it('expires an order at 10 minutes, rejects its offers and notifies the customer', async () => {
    const order = await createQuotedOrder(backend);

    await expireOrdersAt(600_000);

    expect(await readOrder(order)).toMatchObject({
      status: 'expired',
      isFinished: true,
    });
    expect(await readAll(backend.offers)).toMatchObject([
      {status: 'rejected', closeReason: 'order_expired'},
    ]);
    expect(
      await readNotifications(order.customer, 'status_changed'),
    ).toMatchObject([{status: 'expired'}]);
  });

  it('leaves a younger order open', async () => {
    await createOpenOrder(backend);

    await expectNoWrites(backend, () => expireOrdersAt(599_999));
  });

  it('leaves an accepted order alone', async () => {
    await createAcceptedOrder(backend);

    await expectNoWrites(backend, () => expireOrdersAt(3_600_000));
  });

  it('continues past its batch size of 50', async () => {
    await createMany(51, () => createOpenOrder(backend, {balance: 0}));

    await expireOrdersAt(600_000);

    expect(
      await readAll(backend.orders.where('status', '==', 'expired')),
    ).toHaveLength(51);
  });
});
