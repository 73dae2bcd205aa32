const SIGN_BIT = 0x8000;
const INFINITY_BITS = 0x7c00;
const NAN_BITS = 0x7e00;
const MIN_NORMAL = 2 ** -14;
/** The difference between the exponent biases of float32 and float16, as float32 bits. */
const BIAS_DIFFERENCE = (127 - 15) << 23;
/** The float32 values above 0.5 are spaced like the subnormal float16 values. */
const ONE_HALF_BITS = 0x3f000000;

const floats = new Float32Array(1);
const integers = new Int32Array(floats.buffer);

/** Returns the bits of the half float nearest to a float32 `value`. The `setFloat16` ponyfill is too slow on Hermes. */
export function encodeFloat16(value: number): number {
  floats[0] = value;
  const sign = (integers[0] >> 16) & SIGN_BIT;
  const magnitude = value < 0 ? -value : value;
  if (magnitude >= MIN_NORMAL) {
    const bits = (integers[0] & 0x7fffffff) - BIAS_DIFFERENCE;
    // Drops 13 bits of the mantissa, with ties to even.
    const roundedBits = (bits + 0xfff + ((bits >> 13) & 1)) >> 13;
    return sign | (roundedBits < INFINITY_BITS ? roundedBits : INFINITY_BITS);
  }
  if (Number.isNaN(value)) return NAN_BITS;
  floats[0] = magnitude + 0.5;
  return sign | (integers[0] - ONE_HALF_BITS);
}
