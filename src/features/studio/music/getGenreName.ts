import type { TFunction } from 'i18next';

/** Translates the genres of the starter catalog. One that the server's operator added keeps its name. */
export function getGenreName(t: TFunction, genre: string): string {
  const names: Partial<Record<string, string>> = t('music.genres', { returnObjects: true });
  return names[genre] ?? genre;
}
