import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// Dates follow the device's kind of English.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();

void i18next.use(initReactI18next).init({
  lng: locale.startsWith('en-') ? locale : 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows every string as text already.
  interpolation: { escapeValue: false },
});
