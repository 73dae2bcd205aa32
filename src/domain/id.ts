const ID_LENGTH = 16;
const ID_RADIX = 36;

/** Returns a random identifier that is also a valid file name. It is not a secret. */
export function createId(): string {
  return Array.from({ length: ID_LENGTH }, () => Math.floor(Math.random() * ID_RADIX).toString(ID_RADIX)).join('');
}

/** Returns a random identifier that sorts, as text, by the time of its creation. */
export function createChronologicalId(): string {
  return `${Date.now()}_${createId()}`;
}
