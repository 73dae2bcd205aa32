import { LANGUAGES } from './defineStrings';
import * as areas from './strings';

/** Returns `strings` with each text replaced by the sorted names of its placeholders. */
function getPlaceholders(strings) {
  if (typeof strings === 'string') return [...strings.matchAll(/{{(\w+)/g)].map(([, name]) => name).sort();
  return Object.fromEntries(Object.entries(strings).map(([key, value]) => [key, getPlaceholders(value)]));
}

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  '%s has every English string with the same placeholders',
  (language) => {
    for (const strings of Object.values(areas))
      expect(getPlaceholders(strings[language])).toEqual(getPlaceholders(strings.en));
  },
);
