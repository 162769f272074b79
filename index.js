import {FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID} from '@env';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {App} from '@/app/App';
import {parseFirebaseOptions} from '@/native/firebaseOptions';
import {createNativeServices} from '@/native/nativeServices';
import {name as appName} from './app.json';

const services = createNativeServices(
  parseFirebaseOptions({
    FIREBASE_API_KEY,
    FIREBASE_APP_ID,
    FIREBASE_PROJECT_ID,
  }),
);

AppRegistry.registerComponent(
  appName,
  () => () => createElement(App, {services}),
);
