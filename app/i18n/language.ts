import './pluralRules';
import { isLanguage, LANGUAGES, type Language } from '@kp/contract/rules/language';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { createContext, useContext } from 'react';
import { initReactI18next } from 'react-i18next';

/** Each language under its own name, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  az: 'Azərbaycanca',
  en: 'English',
  ru: 'Русский',
};

/** The first of the device's languages that the app speaks, or else Azerbaijani. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'az';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLanguage(),
  supportedLngs: LANGUAGES,
  fallbackLng: ['az', 'en'],
  resources: {},
  initAsync: false,
  keySeparator: false,
  // React escapes text. Values are never read as slots, so a child's name stays a name.
  interpolation: { escapeValue: false, skipOnVariables: true },
  react: { useSuspense: false },
});

export const currentLanguage = () => i18n.language as Language;

export const LanguageContext = createContext(currentLanguage());

export const useLanguage = () => useContext(LanguageContext);
