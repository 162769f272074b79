import {act, screen} from '@testing-library/react-native';
import * as unreadCount from '@/entities/message/model/useUnreadCount';
import {ActiveScreen} from '@/features/driver-active/ui/ActiveScreen';
import {useConnectionStore} from '@/shared/lib/connection';
import {
  buildOrderAtStop,
  buildPositionNorthOfPickup,
} from '../../factories/driverModels';
import {buildAssignedOrder, buildDeliveredOrder} from '../../factories/models';
import {pressButton} from '../formActions';
import {emitPosition, renderDriverScreen} from '../renderDriverScreen';
import {advanceTime, emitOrders, getCurrentRoute} from '../renderScreen';

const ENABLE_DELAY_MS = 800;

function renderActiveOrder(order, options = {}) {
  const result = renderDriverScreen(ActiveScreen, {
    orders: [order],
    otherRoutes: ['ConfirmArrival', 'CollectCash', 'NewTicket'],
    ...options,
  });
  advanceTime(ENABLE_DELAY_MS);
  return result;
}

describe('a double tap on “Next stop”', () => {
  it('sends one call while the first is in flight', async () => {
    const callFunction = jest.fn(() => new Promise(() => {}));
    renderActiveOrder(buildOrderAtStop(2), {callFunction});

    await pressButton('Next stop');
    await pressButton('Next stop');

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it('advances one stop when the reply arrives between the taps', async () => {
    const {callFunction} = renderActiveOrder(buildOrderAtStop(2));

    await pressButton('Next stop');
    emitOrders(buildOrderAtStop(3));
    advanceTime(300);
    await pressButton('Next stop');

    expect(callFunction.mock.calls).toEqual([
      [
        'advanceStatus',
        {orderId: 'order-1', expectedStatus: 'in_progress', expectedStopSeq: 2},
      ],
    ]);
  });
});

describe('confirmation', () => {
  it.each([
    [
      'Arrived',
      '300 m from the pickup',
      buildAssignedOrder(),
      {position: buildPositionNorthOfPickup(300)},
    ],
    [
      'Delivered',
      'without cash to collect',
      buildOrderAtStop(4, {cashAmount: 0}),
      {},
    ],
  ])('is skipped for “%s” %s', async (label, _, order, options) => {
    const {callFunction} = renderActiveOrder(order, options);

    await pressButton(label);

    expect(callFunction).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'Arrived',
      '301 m from the pickup',
      buildAssignedOrder(),
      {position: buildPositionNorthOfPickup(301)},
      'ConfirmArrival',
    ],
    [
      'Arrived',
      'without a position',
      buildAssignedOrder(),
      {position: null},
      'ConfirmArrival',
    ],
    [
      'Delivered',
      'with cash to collect',
      buildOrderAtStop(4),
      {},
      'CollectCash',
    ],
  ])(
    'is required for “%s” %s',
    async (label, _, order, options, expectedRoute) => {
      const {callFunction} = renderActiveOrder(order, options);

      await pressButton(label);

      expect(getCurrentRoute()).toMatchObject({name: expectedRoute});
      expect(callFunction).not.toHaveBeenCalled();
    },
  );
});

it('never calls a passenger delivered', () => {
  renderActiveOrder(buildOrderAtStop(4, {serviceType: 'ride'}));

  expect(screen.getByRole('button', {name: 'End the ride'})).toBeEnabled();
});

it('offers support instead of Cancel after pickup', async () => {
  renderActiveOrder(buildOrderAtStop(2));
  expect(screen.queryByRole('button', {name: 'Cancel'})).toBeNull();

  await pressButton('Get help');

  expect(getCurrentRoute()).toMatchObject({
    name: 'NewTicket',
    params: {orderId: 'order-1', topic: 'order_help'},
  });
});

it('keeps Navigate and Chat, and disables the step, without a connection', () => {
  renderActiveOrder(buildOrderAtStop(2));

  act(() => useConnectionStore.setState({isDeviceConnected: false}));

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Chat'})).toBeEnabled();
  expect(screen.getByRole('button', {name: 'Next stop'})).toBeDisabled();
});

it('says so when the phone has no maps app', async () => {
  const {services} = renderActiveOrder(buildOrderAtStop(2));
  services.externalApps.openDirections.mockRejectedValue(new Error('no app'));

  await pressButton('Navigate');

  expect(screen.getByText(/couldn’t open a maps app/)).toBeOnTheScreen();
});

it('renders a new distance without rendering the customer row', async () => {
  renderActiveOrder(buildAssignedOrder());
  const customerRowHook = jest.spyOn(unreadCount, 'useUnreadCount');

  await emitPosition(buildPositionNorthOfPickup(1_200));

  expect(screen.getByText('Stop 1 of 2 · Pickup · 1.2 km')).toBeOnTheScreen();
  expect(customerRowHook).not.toHaveBeenCalled();
});

it.each([
  [{status: 'delivered'}, 'Order complete'],
  [{status: 'cancelled', cancelledBy: 'customer'}, 'The customer cancelled'],
  [{status: 'cancelled', cancelledBy: 'agent'}, 'Support cancelled this order'],
])('shows an order that ends with %j as “%s”', (outcome, expectedTitle) => {
  renderActiveOrder(buildOrderAtStop(4));

  emitOrders(buildDeliveredOrder(outcome));

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
