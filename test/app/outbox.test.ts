import {mergeChatMessages} from '@/entities/message/model/mergeChatMessages';
import {startOutboxSender} from '@/entities/message/model/outboxSender';
import {
  enqueueMessage,
  setDeliveryResult,
  useOutboxStore,
} from '@/entities/message/model/outboxStore';
import {buildNewMessage} from '../factories/messages';
import {createFakeStorage} from '../fakes/createFakeServices';

function getStatuses() {
  return useOutboxStore.getState().messages.map(({status}) => status);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await useOutboxStore.clearForUser(createFakeStorage(), 'customer-1');
  enqueueMessage(buildNewMessage('first'));
  enqueueMessage(buildNewMessage('second'));
});

describe('startOutboxSender', () => {
  const deliverMessage = jest.fn();
  let stopSender;

  async function runSender(durationMs = 0) {
    stopSender = startOutboxSender(deliverMessage);
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  function getAttemptedIds() {
    return deliverMessage.mock.calls.map(([message]) => message.id);
  }

  beforeEach(() => deliverMessage.mockReset().mockResolvedValue('sent'));
  afterEach(() => stopSender());

  it('delivers queued messages once each, in order', async () => {
    await runSender();

    expect(getAttemptedIds()).toEqual(['first', 'second']);
    expect(getStatuses()).toEqual(['sent', 'sent']);
  });

  it('sends nothing more until the first message is acknowledged', async () => {
    deliverMessage.mockReturnValue(new Promise(() => {}));
    await runSender(60_000);

    enqueueMessage(buildNewMessage('third'));

    expect(getAttemptedIds()).toEqual(['first']);
  });

  it('continues after a failed message', async () => {
    deliverMessage.mockResolvedValueOnce('failed');

    await runSender();

    expect(getStatuses()).toEqual(['failed', 'sent']);
  });

  it('retries an unknown result with the same id before the next message', async () => {
    deliverMessage.mockRejectedValueOnce(new Error('unavailable'));

    await runSender(3_000);

    expect(getAttemptedIds()).toEqual(['first', 'first', 'second']);
  });

  it('does not retry after it has stopped', async () => {
    deliverMessage.mockRejectedValueOnce(new Error('unavailable'));
    await runSender();

    stopSender();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getAttemptedIds()).toEqual(['first']);
  });
});

describe('useOutboxStore', () => {
  it('saves only the messages that have not been sent', async () => {
    const storage = createFakeStorage();
    await useOutboxStore.loadForUser(storage, 'customer-1');

    setDeliveryResult('first', 'sent');

    const {state} = JSON.parse(storage.values.get('outbox:customer-1')!);
    expect(state.messages).toMatchObject([
      {id: 'second', driverId: 'driver-1', status: 'pending'},
    ]);
  });
});

describe('mergeChatMessages', () => {
  function mergeWithOutbox(...serverMessages) {
    return mergeChatMessages(
      serverMessages,
      useOutboxStore.getState().messages,
      'customer-1',
    ).map(({id, status}) => [id, status]);
  }

  it('keeps an acknowledged message until the listener reports it', () => {
    setDeliveryResult('first', 'sent');

    expect(mergeWithOutbox()).toEqual([
      ['first', 'sent'],
      ['second', 'pending'],
    ]);
  });

  it('lists a message once while it is both on the server and in the outbox', () => {
    const serverMessage = buildNewMessage('first', {sentAt: 1, readAt: 2});

    expect(mergeWithOutbox(serverMessage)).toEqual([
      ['first', 'read'],
      ['second', 'pending'],
    ]);
  });

  it('lists queued messages last when the device clock is an hour slow', () => {
    const reply = buildNewMessage('reply', {
      senderId: 'driver-1',
      sentAt: Date.now() + 3_600_000,
      readAt: null,
    });

    expect(mergeWithOutbox(reply).map(([id]) => id)).toEqual([
      'reply',
      'first',
      'second',
    ]);
  });
});
