export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export function toLanguage(languageCode: string | null | undefined): Language {
  return LANGUAGES.find((language) => language === languageCode) ?? 'en';
}
