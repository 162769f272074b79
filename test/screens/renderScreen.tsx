import {NavigationContainer} from '@react-navigation/native';
import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Stack, STACK_OPTIONS} from '@/app/navigation/navigators';
import {USER_STORES} from '@/app/providers/userStores';
import {storeOrders} from '@/entities/order/model/orderStore';
import {useSessionStore} from '@/entities/session/model/sessionStore';
import {useWalletStore} from '@/entities/wallet/model/walletStore';
import {i18n} from '@/shared/i18n/i18n';
import {useConnectionStore} from '@/shared/lib/connection';
import {useClockStore} from '@/shared/lib/serverClock';
import {navigationRef} from '@/shared/navigation/navigationRef';
import {ServicesContext} from '@/shared/services/ServicesContext';
import {buildUser, NOW_MS} from '../factories/models';
import {
  createFakeServices,
  createFakeStorage,
} from '../fakes/createFakeServices';

beforeEach(async () => {
  jest.useFakeTimers({now: NOW_MS});
  jest.mocked(AppState.addEventListener).mockClear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useClockStore.setState(useClockStore.getInitialState());
  await Promise.all(
    USER_STORES.map(store =>
      store.clearForUser(createFakeStorage(), 'customer-1'),
    ),
  );
});

function EmptyScreen() {
  return null;
}

/**
 * Renders `Component` as the route `routeName`, above an empty route `Previous`.
 * `otherRoutes` names the empty routes that the test expects it to navigate to.
 */
export function renderScreen(
  Component,
  {
    routeName = 'Subject',
    params = undefined,
    user = buildUser(),
    orders = [],
    wallet = {balance: 20_000, held: 0},
    otherRoutes = [],
    callFunction = undefined,
    services = createFakeServices(callFunction),
  } = {},
) {
  i18n.changeLanguage(user?.language ?? 'en');
  useSessionStore.setState({user});
  useWalletStore.setState({data: wallet});
  storeOrders(orders);

  render(
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <NavigationContainer
          ref={navigationRef}
          initialState={{
            routes: [{name: 'Previous'}, {name: routeName, params}],
          }}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name={routeName} component={Component} />
            {['Previous', ...otherRoutes].map(name => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </GestureHandlerRootView>
    </ServicesContext>,
  );
  return {services, callFunction: services.firebase.callFunction};
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

/** Delivers a new snapshot of the user's orders. */
export function emitOrders(...orders) {
  act(() => storeOrders(orders));
}

export function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

/** Moves the clock without running timers, as a sleeping screen does, and then resumes the app. */
export function resumeAppAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );
}
