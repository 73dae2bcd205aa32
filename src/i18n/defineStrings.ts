export const LANGUAGES = ['en', 'es', 'de', 'ja'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Declares one area's strings. The type check fails unless every language has exactly the keys of English. */
export function defineStrings<Strings>(
  strings: { en: Strings } & Record<Language, NoInfer<Strings>>,
): Record<Language, Strings> {
  return strings;
}
