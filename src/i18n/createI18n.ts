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

/** Returns the first of `preferredLanguages` that the app has, or else English. */
export function chooseLanguage(preferredLanguages: string[]): string {
  return preferredLanguages.find((preferred) => LANGUAGES.some((language) => language === preferred)) ?? 'en';
}

export function createI18n(preferredLanguages: string[]): i18n {
  const instance = createInstance();
  void instance.init({
    initAsync: false,
    lng: chooseLanguage(preferredLanguages),
    fallbackLng: 'en',
    resources: Object.fromEntries(LANGUAGES.map((language) => [language, { translation: getTranslation(language) }])),
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return instance;
}
