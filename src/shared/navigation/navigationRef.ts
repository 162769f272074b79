import {createNavigationContainerRef} from '@react-navigation/native';
import type {AppRoutes} from './routes';

/** For navigation from outside a screen, such as a pressed notification. */
export const navigationRef = createNavigationContainerRef<AppRoutes>();
