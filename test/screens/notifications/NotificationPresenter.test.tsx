import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {NotificationPresenter} from '@/features/notifications/ui/NotificationPresenter';
import {navigationRef} from '@/shared/navigation/navigationRef';
import {buildOrder} from '../../factories/models';
import {createFakeServices} from '../../fakes/createFakeServices';
import {advanceTime, getCurrentRoute, renderScreen} from '../renderScreen';

const MESSAGE = {type: 'message_received', orderId: 'order-1'};

async function renderPresenter({
  permission = 'granted',
  appState = 'active',
  orders = [],
} = {}) {
  Object.assign(AppState, {currentState: appState});
  const services = createFakeServices();
  const {localNotifications, pushService} = services;
  localNotifications.checkPermission.mockResolvedValue(permission);
  renderScreen(NotificationPresenter, {
    services,
    orders,
    otherRoutes: ['Chat'],
  });
  await act(async () => {});
  const [handlePush] = pushService.onMessage.mock.lastCall;
  return {
    localNotifications,
    emitMessage: () => act(() => handlePush(MESSAGE)),
  };
}

it.each([
  ['active', 0],
  ['background', 1],
])(
  'with the chat open and the app %s, shows %i notifications',
  async (appState, expectedCount) => {
    const {localNotifications, emitMessage} = await renderPresenter({appState});
    act(() => navigationRef.navigate('Chat', {orderId: 'order-1'}));

    await emitMessage();

    expect(localNotifications.showNotification).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

it('opens the chat from the banner when notifications are denied', async () => {
  const {emitMessage} = await renderPresenter({permission: 'denied'});
  await emitMessage();

  fireEvent.press(screen.getByText('New message'));

  expect(getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: {orderId: 'order-1'},
  });
});

it.each([
  ['active', 0],
  ['background', 1],
])(
  'after 8 s with the app %s, shows %i banners',
  async (appState, expectedCount) => {
    const {emitMessage} = await renderPresenter({
      permission: 'denied',
      appState,
    });
    await emitMessage();

    advanceTime(8_000);

    expect(screen.queryAllByText('New message')).toHaveLength(expectedCount);
  },
);

it.each([
  ['does not ask for permission before the first order', [], 0],
  ['asks for permission once there is an order', [buildOrder()], 1],
])('%s', async (_title, orders, expectedCount) => {
  const {localNotifications} = await renderPresenter({
    permission: 'undetermined',
    orders,
  });

  expect(localNotifications.requestPermission).toHaveBeenCalledTimes(
    expectedCount,
  );
});

it('clears the tray when the session ends', async () => {
  const {localNotifications} = await renderPresenter();

  screen.unmount();

  expect(localNotifications.clearNotifications).toHaveBeenCalledTimes(1);
});
