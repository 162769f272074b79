import {fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {CancelOrderSheet} from '@/features/cancel-order/ui/CancelOrderSheet';
import {buildAssignedOrder, buildOrder} from '../../factories/models';
import {
  advanceTime,
  emitOrders,
  getCurrentRoute,
  renderScreen,
} from '../renderScreen';

const ARRIVED_ORDER = buildAssignedOrder({status: 'driver_arriving'});

function renderSheet(order, options = {}) {
  return renderScreen(CancelOrderSheet, {
    params: {orderId: order.id},
    orders: [order],
    otherRoutes: ['NewTicket'],
    callFunction: jest.fn(() => new Promise(() => {})),
    ...options,
  });
}

it.each([
  ['assigned', 15_000, 'Back in your wallet: 150 EGP'],
  ['driver_arriving', 15_000, 'Back in your wallet: 140 EGP'],
  ['driver_arriving', 700, 'Charged to your wallet: 3 EGP'],
  ['driver_arriving', 0, 'Charged to your wallet: 10 EGP'],
])('in %s with %i held shows “%s”', (status, walletAmount, expectedTotal) => {
  renderSheet(buildAssignedOrder({status, walletAmount}));
  expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
});

it.each([
  [buildOrder(), 'Cancel request', {expectedOfferId: null, expectedFee: 0}],
  [
    buildAssignedOrder(),
    'Cancel order',
    {expectedOfferId: 'offer-1', expectedFee: 0},
  ],
  [
    ARRIVED_ORDER,
    'Cancel and pay 10 EGP',
    {expectedOfferId: 'offer-1', expectedFee: 1_000},
  ],
])(
  'sends the assignment and the fee that it showed (%#)',
  (order, name, expectedInput) => {
    const {callFunction} = renderSheet(order);
    fireEvent.press(screen.getByRole('radio', {name: 'Wrong address'}));
    fireEvent.press(screen.getByRole('button', {name}));
    expect(callFunction).toHaveBeenCalledWith('cancelOrder', {
      orderId: 'order-1',
      reason: 'wrong_address',
      ...expectedInput,
    });
  },
);

it('warns when the fee leaves a debt', () => {
  renderSheet(
    {...ARRIVED_ORDER, walletAmount: 0},
    {wallet: {balance: 400, held: 0}},
  );
  expect(screen.getByText(/You’ll owe 6 EGP/)).toBeOnTheScreen();
});

it('does not warn when the released hold covers the fee', () => {
  renderSheet(ARRIVED_ORDER, {wallet: {balance: 15_000, held: 15_000}});
  expect(screen.queryByText(/You’ll owe/)).toBeNull();
});

it('ignores a tap just after the fee appears', () => {
  const {callFunction} = renderSheet(buildAssignedOrder());
  emitOrders(ARRIVED_ORDER);
  fireEvent.press(screen.getByRole('button', {name: 'Cancel and pay 10 EGP'}));
  expect(callFunction).not.toHaveBeenCalled();
});

it('enables the button 2 s after the fee appears', () => {
  renderSheet(buildAssignedOrder());
  emitOrders(ARRIVED_ORDER);
  advanceTime(2_000);
  expect(
    screen.getByRole('button', {name: 'Cancel and pay 10 EGP'}),
  ).toBeEnabled();
});

it('says that nothing was charged when the server reports a higher fee', async () => {
  renderSheet(buildAssignedOrder(), {
    callFunction: jest
      .fn()
      .mockRejectedValue(
        new DomainError('CANCELLATION_FEE_CHANGED', '', {fee: 1_000}),
      ),
  });
  fireEvent.press(screen.getByRole('button', {name: 'Cancel order'}));
  expect(await screen.findByText(/You haven’t been charged/)).toBeOnTheScreen();
});

it('closes when the driver cancels first, so that it cannot cancel the reopened request', () => {
  renderSheet(buildAssignedOrder());
  emitOrders(buildOrder({cancelledDriverIds: ['driver-1']}));
  expect(getCurrentRoute().name).toBe('Previous');
});

it('leads to a linked ticket after pickup', () => {
  renderSheet(buildAssignedOrder({status: 'in_progress'}));
  fireEvent.press(screen.getByRole('button', {name: 'Contact support'}));
  expect(getCurrentRoute()).toMatchObject({
    name: 'NewTicket',
    params: {orderId: 'order-1', topic: 'cancel_order'},
  });
});
