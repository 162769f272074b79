import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import type {Language} from '@domain/user';
import {RESOURCES} from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: (typeof RESOURCES)['en'];
  }
}

function getDeviceLanguage(): Language {
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('ar')
    ? 'ar'
    : 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  interpolation: {escapeValue: false},
});
