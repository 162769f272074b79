import {Timestamp} from 'firebase-admin/firestore';
import {
  getContactsRef,
  getParcelPhotoRef,
} from '../../../functions/src/database/collections';
import {
  expectNoWrites,
  expectRejection,
  setUpBackend,
} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {
  buildOrderInput,
  buildStops,
  cancelOrder,
  createOpenOrder,
  readOrder,
} from '../support/orders';
import {readDocument} from '../support/queries';

const backend = setUpBackend();
const idempotencyKey = 'order-1';

async function createFiveOpenOrders() {
  const firstOrder = await createOpenOrder(backend);
  for (let index = 1; index < 5; index++) {
    await createOpenOrder(backend, {customer: firstOrder.customer});
  }
  return firstOrder;
}

describe('createOrder', () => {
  it('opens an order for 10 minutes with its stops in sequence', async () => {
    const order = await createOpenOrder(backend, {
      stops: buildStops('pickup', 'pickup', 'dropoff'),
    });

    expect(await readOrder(order)).toMatchObject({
      id: order.orderId,
      orderCode: expect.stringMatching(/^[2-9A-Z]{6}$/),
      status: 'open',
      expiresAt: NOW_MS + 600_000,
      pickup: {lat: 30.0444, lng: 31.2357},
      stops: [
        {seq: 1, kind: 'pickup', doneAt: null},
        {seq: 2, kind: 'pickup', doneAt: null},
        {seq: 3, kind: 'dropoff', doneAt: null},
      ],
    });
  });

  it('stores times as Firestore Timestamps', async () => {
    const {orderId} = await createOpenOrder(backend);

    const stored = await readDocument(backend.db.doc(`orders/${orderId}`));

    expect(stored.createdAt).toEqual(Timestamp.fromMillis(NOW_MS));
    expect(stored.statusHistory[0].changedAt).toBeInstanceOf(Timestamp);
  });

  it('keeps contacts and notes out of the document that nearby drivers read', async () => {
    const [pickup, dropoff] = buildStops('pickup', 'dropoff');

    const order = await createOpenOrder(backend, {
      stops: [
        {...pickup, contactPhone: '0111 222 3334', note: 'Third floor'},
        dropoff,
      ],
    });

    const contacts = await readDocument(
      getContactsRef(backend.db, order.orderId),
    );
    expect(JSON.stringify(await readOrder(order))).not.toMatch(
      /Hany|Mona|1112223334|Third floor/,
    );
    expect(contacts.stops[0]).toEqual({
      seq: 1,
      contactName: 'Hany Fouad',
      contactPhone: '+201112223334',
      note: 'Third floor',
    });
  });

  it('stores a parcel photo in its own document', async () => {
    const photoUrl = 'data:image/jpeg;base64,cGhvdG8=';

    const order = await createOpenOrder(backend, {
      serviceType: 'parcel',
      parcelSize: 'large',
      parcelPhotoUrl: photoUrl,
    });

    expect(await readOrder(order)).toMatchObject({
      parcelSize: 'large',
      hasParcelPhoto: true,
    });
    expect(
      await readDocument(getParcelPhotoRef(backend.db, order.orderId)),
    ).toEqual({photoUrl});
  });

  it.each(['delivery', 'purchase'] as const)(
    'keeps the items of a %s',
    async serviceType => {
      const stops = buildStops('pickup', 'dropoff');
      stops[0].items = ['Keys'];

      const order = await createOpenOrder(backend, {
        serviceType,
        stops,
        goodsEstimate: 80_00,
      });

      expect((await readOrder(order)).stops).toMatchObject([
        {items: ['Keys']},
        {items: []},
      ]);
    },
  );

  it('drops the fields of other services and payment modes', async () => {
    const order = await createOpenOrder(backend, {
      serviceType: 'ride',
      paymentMode: 'cash',
      passengerCount: 2,
      parcelSize: 'small',
      goodsEstimate: 80_00,
    });

    expect(await readOrder(order)).toMatchObject({
      passengerCount: 2,
      parcelSize: null,
      goodsEstimate: null,
      requestedWalletAmount: 0,
    });
  });

  it('returns the first order for a repeat', async () => {
    const {customer, orderId} = await createOpenOrder(backend, {
      idempotencyKey,
    });

    const repeat = await expectNoWrites(backend, () =>
      createOpenOrder(backend, {customer, idempotencyKey}),
    );

    expect(repeat.orderId).toBe(orderId);
  });

  it('refuses the same key with other input', async () => {
    const {customer} = await createOpenOrder(backend, {idempotencyKey});

    await expectRejection(backend, 'IDEMPOTENCY_KEY_CONFLICT', () =>
      createOpenOrder(backend, {customer, idempotencyKey, paymentMode: 'cash'}),
    );
  });

  it('keeps the same key of two customers apart', async () => {
    const first = await createOpenOrder(backend, {idempotencyKey});

    const second = await createOpenOrder(backend, {idempotencyKey});

    expect(second.orderId).not.toBe(first.orderId);
  });

  it('refuses a sixth unfinished order', async () => {
    const {customer} = await createFiveOpenOrders();

    await expectRejection(backend, 'ORDER_LIMIT_REACHED', () =>
      createOpenOrder(backend, {customer}),
    );
  });

  it('does not count orders past expiresAt towards the limit', async () => {
    const {customer} = await createFiveOpenOrders();

    const {orderId} = await customer.call('createOrder', buildOrderInput(), {
      nowMs: NOW_MS + 600_000,
    });

    expect((await readOrder({customer, orderId})).status).toBe('open');
  });

  it('allows a sixth order once one of five has finished', async () => {
    const firstOrder = await createFiveOpenOrders();
    await cancelOrder(firstOrder.customer, firstOrder);

    const order = await createOpenOrder(backend, {
      customer: firstOrder.customer,
    });

    expect((await readOrder(order)).status).toBe('open');
  });
});
