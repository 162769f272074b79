import {StackActions, type NavigationAction} from '@react-navigation/native';
import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';
import isEqual from 'fast-deep-equal';
import {navigationRef} from '@/shared/navigation/navigationRef';
import type {NotificationRoute} from './notificationRoutes';

function createOpenAction({name, params}: NotificationRoute): NavigationAction {
  const routes = navigationRef.getRootState()?.routes ?? [];
  const isTabNavigator = routes[0]?.name === name;
  const lastRouteWithName = routes.filter(route => route.name === name).at(-1);
  if (isTabNavigator || isEqual(lastRouteWithName?.params, params)) {
    return StackActions.popTo(name, params);
  }
  // On iOS, a screen that is pushed over a modal route appears behind it.
  const options: NativeStackNavigationOptions | undefined =
    navigationRef.getCurrentOptions();
  return options?.presentation
    ? StackActions.replace(name, params)
    : StackActions.push(name, params);
}

/** Returns to `route` when it is in the stack. Otherwise opens it above the current screen, which keeps its state. */
export function openRoute(route: NotificationRoute): void {
  if (navigationRef.isReady()) {
    navigationRef.dispatch(createOpenAction(route));
    return;
  }
  // The press that launches the app can arrive before the role's navigator has mounted.
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openRoute(route);
  });
}
