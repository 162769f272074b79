import {fireEvent, screen} from '@testing-library/react-native';
import {
  enqueueMessage,
  useOutboxStore,
} from '@/entities/message/model/outboxStore';
import {ChatScreen} from '@/features/chat/ui/ChatScreen';
import {buildNewMessage} from '../../factories/messages';
import {
  buildAssignedOrder,
  buildDeliveredOrder,
  buildUser,
} from '../../factories/models';
import {emitOrders, renderScreen} from '../renderScreen';

function renderChat(options = {}) {
  renderScreen(ChatScreen, {
    params: {orderId: 'order-1'},
    orders: [buildAssignedOrder()],
    ...options,
  });
}

function submitMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', {name: 'Send'}));
}

it('shows a trimmed message as pending and empties the field', () => {
  renderChat();

  submitMessage('  Third floor \n');

  expect(screen.getByLabelText('Third floor · Pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('queues nothing for blank text', () => {
  renderChat();

  submitMessage(' \n ');

  expect(useOutboxStore.getState().messages).toEqual([]);
});

it('keeps an oversized message and names the limit', () => {
  renderChat();

  submitMessage('x'.repeat(2_001));

  expect(screen.getByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'x'.repeat(2_001),
  );
});

it('queues a driver’s one-tap reply', () => {
  renderChat({user: buildUser({id: 'driver-1', role: 'driver'})});

  fireEvent.press(screen.getByRole('button', {name: 'I’m here'}));

  expect(useOutboxStore.getState().messages).toMatchObject([
    {senderId: 'driver-1', text: 'I’m here'},
  ]);
});

it('hides a message that was queued for the order’s previous driver', () => {
  enqueueMessage(buildNewMessage('For the first captain'));

  renderChat({orders: [buildAssignedOrder({driverId: 'driver-2'})]});

  expect(screen.queryByText('For the first captain')).toBeNull();
});

it('becomes read-only when the order is delivered', () => {
  renderChat();

  emitOrders(buildDeliveredOrder());

  expect(screen.getByText(/This chat has ended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
