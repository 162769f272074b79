import notifee, {EventType, type Notification} from '@notifee/react-native';
import {createLocalNotificationService} from '@/native/localNotificationService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const PAYLOAD = {type: 'message_received', orderId: 'order-1'} as const;
const {displayNotification, getInitialNotification, onBackgroundEvent} =
  jest.mocked(notifee);

async function showNotification() {
  const service = createLocalNotificationService();
  await service.showNotification({
    id: 'chat',
    title: 'New message',
    body: 'Open the chat',
    channelName: 'Updates',
    payload: PAYLOAD,
  });
  const [notification] = displayNotification.mock.lastCall;
  return {service, notification, onPress: jest.fn()};
}

async function emitEvent(type: EventType, notification: Notification) {
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  await handleEvent({type, detail: {notification}});
}

function setInitialNotification(notification: Notification) {
  getInitialNotification.mockResolvedValue({
    notification,
    pressAction: {id: 'default'},
  });
}

beforeEach(() => {
  getInitialNotification.mockResolvedValue(null);
});

it('reports the payload of a pressed notification', async () => {
  const {service, notification, onPress} = await showNotification();
  service.onPress(onPress);

  await emitEvent(EventType.PRESS, notification);

  expect(onPress.mock.calls).toEqual([[PAYLOAD]]);
});

it('ignores a dismissed notification', async () => {
  const {service, notification, onPress} = await showNotification();
  service.onPress(onPress);

  await emitEvent(EventType.DISMISSED, notification);

  expect(onPress).not.toHaveBeenCalled();
});

it('ignores a press on the foreground service notification', async () => {
  const {service, onPress} = await showNotification();
  service.onPress(onPress);

  await emitEvent(EventType.PRESS, {id: 'background-location'});

  expect(onPress).not.toHaveBeenCalled();
});

it('reports the launching press to a listener that subscribes after its event', async () => {
  const {service, notification} = await showNotification();
  setInitialNotification(notification);
  await emitEvent(EventType.PRESS, notification);

  const payload = await new Promise(resolve => service.onPress(resolve));

  expect(payload).toEqual(PAYLOAD);
});

it('reports the launching press once when it also arrives as an event', async () => {
  const {service, notification, onPress} = await showNotification();
  setInitialNotification(notification);
  service.onPress(onPress);

  await emitEvent(EventType.PRESS, notification);

  expect(onPress.mock.calls).toEqual([[PAYLOAD]]);
});
