import { parseCube } from '../domain/lut/parseCube';
import { createI18n } from './createI18n';
import { describeError } from './describeError';

test('the cause of an unreadable LUT is in the language of the message', async () => {
  const error = await parseCube('LUT_3D_SIZE 2\n0 0 0\n').catch((reason) => reason);
  expect(describeError(createI18n(['es']).t, error)).toBe(
    'No se pudo leer este archivo LUT. Su tamaño requiere 8 filas, pero tiene 1.',
  );
});
