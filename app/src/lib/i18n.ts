import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '../../assets/locales/en.json';

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  // The keys are English sentences, full stops and colons included.
  keySeparator: false,
  nsSeparator: false,
  // React Native draws text as text, so nothing needs escaping.
  interpolation: { escapeValue: false },
  initAsync: false,
});
