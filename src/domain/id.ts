const ID_LENGTH = 16;
const ID_RADIX = 36;

/** Returns a random identifier that is also a valid file name. It is not a secret. */
export function createId(): string {
  return Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * ID_RADIX).toString(ID_RADIX)).join('');
}
