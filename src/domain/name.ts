import { UserError } from './userError';

export const MAX_NAME_LENGTH = 60;

/** Returns the trimmed `text` as the name of a LUT or a Folder. Throws unless it has 1 to 60 characters. */
export function parseName(text: string): string {
  const name = text.trim();
  const characterCount = Array.from(name).length;
  if (characterCount < 1 || characterCount > MAX_NAME_LENGTH) {
    throw new UserError('nameInvalid', { maxLength: MAX_NAME_LENGTH });
  }
  return name;
}

/** Returns `fileName` without its extension, truncated to the length of a name. */
export function getNameFromFileName(fileName: string): string {
  const baseName = fileName.replace(/(\S)\s*\.[^.]*$/, '$1').trim();
  return Array.from(baseName).slice(0, MAX_NAME_LENGTH).join('');
}

/** Returns a file name for `name` in which path separators, URI delimiters and reserved characters are replaced. */
export function toFileName(name: string, extension: string): string {
  return `${name.replace(/[\p{Cc}/\\:*?"<>|%#]|^\./gu, '_')}.${extension}`;
}

/** Returns the extension of `path` in capitals, such as "NEF", or an empty string if it has none. */
export function getFormatName(path: string): string {
  return /\.(\w+)$/.exec(path)?.[1].toUpperCase() ?? '';
}
