import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { LANGUAGES, type Language } from './defineStrings';
import * as areas from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] } };
  }
}

function getTranslation(language: Language) {
  return Object.fromEntries(Object.entries(areas).map(([area, strings]) => [area, strings[language]]));
}

/** Returns an i18next instance in the first of `preferredLanguages` that the app has, or else in English. */
export function createI18n(preferredLanguages: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    initAsync: false,
    lng: preferredLanguages.find((preferred) => LANGUAGES.some((language) => language === preferred)) ?? 'en',
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: getTranslation(language) }])),
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
