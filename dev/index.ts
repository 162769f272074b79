import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {createNativeServices} from '@/native/nativeServices';
import {name as appName} from '../app.json';
import {connectEmulators} from './connectEmulators';
import {DEV_FIREBASE_OPTIONS, LOOPBACK_HOST} from './emulatorConfig';

const services = createNativeServices(DEV_FIREBASE_OPTIONS);
// The iOS simulator shares the computer's loopback interface; Android reaches it through `adb reverse`.
connectEmulators(services.firebase, LOOPBACK_HOST);

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {services}),
);
