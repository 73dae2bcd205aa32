const WEB_ADDRESS_PATTERN = /^(https?)(:\/\/[^\s/?#]+\S*)$/i;

/** Returns `text` as an http or https address, or null. The scheme is lowercased, since Android matches it by case. */
export function parseWebAddress(text: string): string | null {
  const match = WEB_ADDRESS_PATTERN.exec(text.trim());
  return match && match[1].toLowerCase() + match[2];
}
