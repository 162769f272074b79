import {screen} from '@testing-library/react-native';
import {OrderDetailScreen} from '@/features/order-detail/ui/OrderDetailScreen';
import {
  buildAssignedOrder,
  buildDeliveredOrder,
  NOW_MS,
} from '../../factories/models';
import {renderScreen} from '../renderScreen';

function renderDetail(order) {
  renderScreen(OrderDetailScreen, {
    params: {orderId: order.id},
    orders: [order],
  });
}

function buildCancelledOrder(overrides) {
  return buildAssignedOrder({
    status: 'cancelled',
    isFinished: true,
    cancelledBy: 'customer',
    ...overrides,
  });
}

it.each([
  [{paidAmount: 0}, '150 EGP is back in your wallet.'],
  [{paidAmount: 1_000}, '140 EGP is back in your wallet.'],
  [
    {paidAmount: 15_000, refundedAmount: 7_500},
    '75 EGP is back in your wallet.',
  ],
  [{walletAmount: 0}, 'This order cost you nothing.'],
])('summarizes a cancellation with %j as “%s”', (amounts, expectedText) => {
  renderDetail(buildCancelledOrder(amounts));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('offers to dispute a fee', () => {
  renderDetail(
    buildCancelledOrder({paidAmount: 1_000, cancellationFee: 1_000}),
  );
  expect(
    screen.getByRole('button', {name: 'Dispute the fee'}),
  ).toBeOnTheScreen();
});

it('does not offer to dispute a waived fee', () => {
  renderDetail(
    buildCancelledOrder({
      paidAmount: 1_000,
      cancellationFee: 1_000,
      refundedAmount: 1_000,
    }),
  );
  expect(screen.queryByRole('button', {name: 'Dispute the fee'})).toBeNull();
});

it('totals wallet and cash less refunds', () => {
  renderDetail(buildDeliveredOrder({refundedAmount: 4_000}));
  expect(screen.getByLabelText('You paid: 210 EGP')).toBeOnTheScreen();
});

it('offers Rate on a delivered order', () => {
  renderDetail(buildDeliveredOrder());
  expect(screen.getByRole('button', {name: 'Rate'})).toBeOnTheScreen();
});

it('does not offer Rate after 7 days', () => {
  renderDetail(buildDeliveredOrder({finishedAt: NOW_MS - 604_800_001}));
  expect(screen.queryByRole('button', {name: 'Rate'})).toBeNull();
});
