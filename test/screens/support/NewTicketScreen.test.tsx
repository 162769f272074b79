import {act, fireEvent, screen} from '@testing-library/react-native';
import {DomainError} from '@domain/errors';
import {NewTicketScreen} from '@/features/support/ui/NewTicketScreen';
import {buildDeliveredOrder} from '../../factories/models';
import {getCurrentRoute, renderScreen} from '../renderScreen';

function renderFeeDispute(text) {
  const callFunction = jest.fn().mockResolvedValue({ticketId: 'ticket-1'});
  renderScreen(NewTicketScreen, {
    params: {orderId: 'order-1', topic: 'fee_dispute'},
    orders: [buildDeliveredOrder()],
    otherRoutes: ['Ticket'],
    callFunction,
  });
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  return callFunction;
}

async function pressButton(name) {
  await act(async () => fireEvent.press(screen.getByRole('button', {name})));
}

it('sends the topic’s subject with the linked order, and opens the thread', async () => {
  const callFunction = renderFeeDispute(' He never came ');

  await pressButton('Send to support');

  expect(callFunction).toHaveBeenCalledWith('createTicket', {
    idempotencyKey: expect.any(String),
    subject: 'I disagree with a cancellation fee',
    text: 'He never came',
    orderId: 'order-1',
  });
  expect(getCurrentRoute()).toMatchObject({
    name: 'Ticket',
    params: {ticketId: 'ticket-1'},
  });
});

it('requires a message', async () => {
  const callFunction = renderFeeDispute('  ');

  await pressButton('Send to support');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});

it.each([
  ['INTERNAL', 1],
  ['IDEMPOTENCY_KEY_CONFLICT', 2],
] as const)(
  'after %s, two attempts use %i distinct keys',
  async (errorCode, expectedKeyCount) => {
    const callFunction = renderFeeDispute('He never came');
    callFunction.mockRejectedValueOnce(new DomainError(errorCode, errorCode));
    await pressButton('Send to support');

    await pressButton('Send to support');

    const keys = callFunction.mock.calls.map(
      ([, input]) => input.idempotencyKey,
    );
    expect(keys).toHaveLength(2);
    expect(new Set(keys).size).toBe(expectedKeyCount);
  },
);

it('asks before a typed message is discarded', async () => {
  renderFeeDispute('He never came');

  await pressButton('Back');

  expect(screen.getByText('Discard')).toBeOnTheScreen();
  expect(getCurrentRoute()?.name).toBe('Subject');
});
