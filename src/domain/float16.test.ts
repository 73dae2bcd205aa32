import { Float16Array } from '@petamoriken/float16';
import fc from 'fast-check';
import { encodeFloat16 } from './float16';

function getReferenceBits(value) {
  return new Uint16Array(Float16Array.of(value).buffer)[0];
}

test('any float32 encodes like the reference implementation', () => {
  fc.assert(
    fc.property(fc.float(), (value) => expect(encodeFloat16(value)).toBe(getReferenceBits(value))),
    { numRuns: 5000 },
  );
});

test.each([-0, 2 ** -25, 3 * 2 ** -25, 2 ** -14, 1 + 2 ** -11, 1 + 3 * 2 ** -11, 65504, 65520, -Infinity, NaN])(
  'the boundary value %d encodes like the reference implementation',
  (value) => expect(encodeFloat16(value)).toBe(getReferenceBits(value)),
);
