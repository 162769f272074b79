import {expectRejection, setUpBackend} from '../support/assertions';
import {NOW_MS} from '../support/backend';
import {createDriver, getOutcome} from '../support/clients';
import {createAcceptedOrder, readOrder} from '../support/orders';
import {readAll, readProfile} from '../support/queries';

const backend = setUpBackend();
const status = 'delivered';

describe('submitRating', () => {
  it("stores the rating and updates the driver's average", async () => {
    const driver = await createDriver(backend, {
      ratingSum: 15,
      ratingCount: 3,
      ratingAvg: 5,
    });
    const order = await createAcceptedOrder(backend, {status, driver});

    await order.customer.call('submitRating', {
      orderId: order.orderId,
      stars: 4,
      comment: ' Careful driver ',
    });

    expect(await readProfile(driver)).toMatchObject({
      ratingCount: 4,
      ratingAvg: 4.75,
    });
    expect((await readOrder(order)).ratingStars).toBe(4);
    expect(await readAll(backend.ratings)).toMatchObject([
      {id: order.orderId, stars: 4, comment: 'Careful driver'},
    ]);
  });

  it('refuses a second rating', async () => {
    const {customer, orderId} = await createAcceptedOrder(backend, {status});
    await customer.call('submitRating', {orderId, stars: 4});

    await expectRejection(backend, 'ALREADY_RATED', () =>
      customer.call('submitRating', {orderId, stars: 1}),
    );
  });

  it('refuses an order that is not delivered', async () => {
    const {customer, orderId} = await createAcceptedOrder(backend);

    await expectRejection(backend, 'ORDER_NOT_DELIVERED', () =>
      customer.call('submitRating', {orderId, stars: 4}),
    );
  });

  it.each([
    [604_800_000, 'ok'],
    [604_800_001, 'RATING_WINDOW_CLOSED'],
  ])(
    'answers a rating %i ms after delivery with %s',
    async (elapsedMs, expectedOutcome) => {
      const {customer, orderId} = await createAcceptedOrder(backend, {status});

      const outcome = await getOutcome(
        customer.call(
          'submitRating',
          {orderId, stars: 4},
          {nowMs: NOW_MS + elapsedMs},
        ),
      );

      expect(outcome).toBe(expectedOutcome);
    },
  );
});
