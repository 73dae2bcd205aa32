import { getNameFromFileName, parseName, toFileName } from './name';

test.each(['', '   ', 'x'.repeat(61)])('parseName rejects %j', (text) => {
  expect(() => parseName(text)).toThrow('nameInvalid');
});

test('parseName counts an emoji as one character', () => {
  expect(parseName(` ${'🎞'.repeat(60)} `)).toBe('🎞'.repeat(60));
});

test.each([
  ['Teal v1.2.CUBE', 'Teal v1.2'],
  ['no extension', 'no extension'],
  ['.cube', '.cube'],
])('getNameFromFileName turns %j into %j', (fileName, expectedName) => {
  expect(getNameFromFileName(fileName)).toBe(expectedName);
});

test('toFileName cannot name another directory', () => {
  expect(toFileName('../a\\b', 'jpg')).toBe('_._a_b.jpg');
});
