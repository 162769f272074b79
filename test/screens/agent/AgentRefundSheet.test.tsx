import {act, fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {AgentRefundSheet} from '@/features/agent-refund/ui/AgentRefundSheet';
import {buildDeliveredOrder, buildUser} from '../../factories/models';
import {emitOrders, renderScreen} from '../renderScreen';

function renderSheet(options = {}) {
  return renderScreen(AgentRefundSheet, {
    user: buildUser({role: 'agent'}),
    params: {orderId: 'order-1'},
    orders: [buildDeliveredOrder({refundedAmount: 20_000})],
    ...options,
  });
}

async function submitRefund(amountText, reason = 'Damaged box') {
  fireEvent.changeText(screen.getByLabelText('Refund'), amountText);
  fireEvent.changeText(
    screen.getByLabelText('Reason (the customer sees it)'),
    reason,
  );
  await act(async () =>
    fireEvent.press(screen.getByRole('button', {name: /^Refund/})),
  );
}

it('shows what is left to refund', () => {
  renderSheet();
  expect(screen.getByText('You can refund up to 50 EGP.')).toBeOnTheScreen();
});

it('sends the status and the refunded amount that the agent saw', async () => {
  const {callFunction} = renderSheet();
  await submitRefund('٢٥٫٥');
  expect(callFunction).toHaveBeenCalledWith('agentRefund', {
    idempotencyKey: expect.any(String),
    orderId: 'order-1',
    expectedStatus: 'delivered',
    expectedRefundedAmount: 20_000,
    amount: 2_550,
    reason: 'Damaged box',
  });
});

it.each([
  ['60', 'Damaged box', 'The maximum is 50 EGP.'],
  ['0', 'Damaged box', 'The minimum is 0.01 EGP.'],
  ['20', ' ', 'This is required.'],
])(
  'rejects amount “%s” with reason “%s”',
  async (amountText, reason, expectedError) => {
    renderSheet();
    await submitRefund(amountText, reason);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  },
);

it('retries with the same idempotency key', async () => {
  const {callFunction} = renderSheet({
    callFunction: jest
      .fn()
      .mockRejectedValue(new DomainError('TRANSACTION_ABORTED', '')),
  });
  await submitRefund('20');
  await submitRefund('20');
  expect(callFunction.mock.calls[1]).toEqual(callFunction.mock.calls[0]);
});

it('blocks the refund when another agent has refunded meanwhile', () => {
  renderSheet();
  emitOrders(buildDeliveredOrder({refundedAmount: 22_000}));
  expect(screen.getByRole('button', {name: 'Refund'})).toBeDisabled();
});
