import {useTranslation} from 'react-i18next';
import type {Language} from '@domain/user';
import {i18n} from './i18n';

export function useLanguage(): Language {
  // The call subscribes the component to language changes.
  useTranslation();
  return i18n.language === 'ar' ? 'ar' : 'en';
}

export function useDirection(): 'ltr' | 'rtl' {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}
