import { parseConfig } from './config';

test('a missing DATABASE_URL is named', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL');
});

test('an invalid PORT is named', () => {
  expect(() => parseConfig({ DATABASE_URL: 'postgres://localhost/test', PORT: '70000' })).toThrow('PORT');
});
