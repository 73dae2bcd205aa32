import { createI18n } from '../../../i18n/createI18n';
import { getGenreName } from './getGenreName';

test.each([
  ['Transitions', 'Übergänge'],
  ['Polka', 'Polka'],
])('the genre %s is %s in German', (genre, expectedName) => {
  expect(getGenreName(createI18n(['de']).t, genre)).toBe(expectedName);
});
