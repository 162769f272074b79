import {screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {getCurrentRoute} from '../renderScreen';
import {fillField, pressButton, selectOption} from '../formActions';
import {
  addStop,
  renderRequest,
  renderRequestWithStops,
  submitRequest,
} from './requestActions';

describe('submission', () => {
  it('uses the customer as the default contact and opens Offers', async () => {
    const {callFunction} = await renderRequestWithStops();

    const input = await submitRequest(callFunction);

    expect(input.stops).toMatchObject([
      {
        kind: 'pickup',
        contactName: 'Nour Samir',
        contactPhone: '+201012345678',
      },
      {
        kind: 'dropoff',
        contactName: 'Nour Samir',
        contactPhone: '+201012345678',
      },
    ]);
    expect(getCurrentRoute()).toMatchObject({
      name: 'Offers',
      params: {orderId: 'order-9'},
    });
  });

  it('marks each stop that has no address', async () => {
    const {callFunction} = renderRequest();

    await pressButton('Get offers');

    expect(
      screen.getAllByText('Choose an address for this stop.'),
    ).toHaveLength(2);
    expect(callFunction).not.toHaveBeenCalled();
  });

  it.each([
    ['TRANSACTION_ABORTED', 1],
    ['IDEMPOTENCY_KEY_CONFLICT', 2],
  ] as const)(
    'after %s, two attempts use %i distinct idempotency keys',
    async (errorCode, expectedKeyCount) => {
      const callFunction = jest
        .fn()
        .mockRejectedValue(new DomainError(errorCode, 'createOrder failed'));
      await renderRequestWithStops('delivery', {callFunction});

      const inputs = [
        await submitRequest(callFunction),
        await submitRequest(callFunction),
      ];

      expect(callFunction).toHaveBeenCalledTimes(2);
      expect(new Set(inputs.map(input => input.idempotencyKey)).size).toBe(
        expectedKeyCount,
      );
    },
  );

  it('shows a server error and keeps the draft', async () => {
    const callFunction = jest
      .fn()
      .mockRejectedValue(
        new DomainError('ORDER_LIMIT_REACHED', 'createOrder failed'),
      );
    await renderRequestWithStops('delivery', {callFunction});

    await pressButton('Get offers');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /You can have 5 orders at a time/,
    );
    expect(screen.getByText(/Cairo Tower/)).toBeOnTheScreen();
  });
});

describe('service details', () => {
  it('requires an item and an estimate for a purchase', async () => {
    renderRequest('purchase');

    await pressButton('Get offers');

    expect(screen.getByText('Add at least one item to buy.')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  it('puts the non-blank items of a purchase on the first stop', async () => {
    const {callFunction} = await renderRequestWithStops('purchase');
    await pressButton('Add an item');
    await fillField('Item 2', ' Milk ');
    await fillField('Goods cost, about', '٩٩٫٥');

    expect(await submitRequest(callFunction)).toMatchObject({
      goodsEstimate: 9_950,
      stops: [{items: ['Milk']}, {items: []}],
    });
  });

  it('sends only the details of the selected service', async () => {
    const {callFunction} = await renderRequestWithStops('purchase');
    await fillField('Item 1', 'Milk');
    await fillField('Goods cost, about', '12,5');
    await selectOption('Ride');
    await pressButton('Increase');

    const input = await submitRequest(callFunction);

    expect(input).toMatchObject({
      serviceType: 'ride',
      passengerCount: 2,
      stops: [{items: []}, {items: []}],
    });
    expect(input).not.toHaveProperty('goodsEstimate');
  });

  it('rejects a second pickup when the service changes to a ride', async () => {
    await renderRequestWithStops();
    await addStop('Add a stop: Pickup', 'Ramses Square');

    await selectOption('Ride');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'A ride has one pickup only.',
    );
  });
});

describe('payment', () => {
  it.each([
    [{balance: 20_000, held: 0}, 'Wallet'],
    [{balance: 0, held: 0}, 'Cash'],
    [{balance: 20_000, held: 20_000}, 'Cash'],
  ])('with the wallet %j defaults to %s', (wallet, expectedMode) => {
    renderRequest('delivery', {wallet});

    expect(screen.getByRole('radio', {name: expectedMode})).toBeChecked();
  });

  it.each([
    ['', 'This is required.'],
    ['-5', 'The amount can’t be negative.'],
    ['150.01', 'The maximum is 150 EGP.'],
  ])(
    'rejects the partial amount "%s" when 150 EGP is available',
    async (text, expectedError) => {
      renderRequest('delivery', {wallet: {balance: 20_000, held: 5_000}});
      await selectOption('Wallet + cash');
      await fillField('From wallet, up to', text);

      await pressButton('Get offers');

      expect(screen.getByText(expectedError)).toBeOnTheScreen();
    },
  );

  it('sends a partial amount equal to the available balance', async () => {
    const {callFunction} = await renderRequestWithStops();
    await selectOption('Wallet + cash');
    await fillField('From wallet, up to', '200');

    expect(await submitRequest(callFunction)).toMatchObject({
      paymentMode: 'wallet_partial',
      requestedWalletAmount: 20_000,
    });
  });
});

describe('leaving', () => {
  it('leaves an untouched form without a question', async () => {
    renderRequest();

    await pressButton('Back');

    expect(getCurrentRoute()).toMatchObject({name: 'Previous'});
  });

  it.each([
    ['Keep editing', 'RequestForm'],
    ['Discard', 'Previous'],
  ])('with a draft, "%s" ends on %s', async (answer, expectedRoute) => {
    renderRequest();
    await addStop(/Where from/, 'Cairo Tower');
    await pressButton('Back');

    await pressButton(answer);

    expect(getCurrentRoute()).toMatchObject({name: expectedRoute});
  });
});
