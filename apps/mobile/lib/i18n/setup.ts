import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { distanceText, LOCALE } from '@/lib/format';
import { english } from './english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

void i18next.use(initReactI18next).init({
  lng: LOCALE,
  resources: { en: { translation: english } },
  initAsync: false,
  // React shows every string as text already.
  interpolation: { escapeValue: false },
});

// For `{{metres, distance}}` in a string.
i18next.services.formatter?.add('distance', (metres) => distanceText(metres));
