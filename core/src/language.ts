export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface LocalText {
  text: string;
  /** The language that the text is in, which is not always the one asked for. */
  language: Language;
}

/** The text in the chosen language, else in the other one. */
export function localText(language: Language, de?: string, en?: string): LocalText | undefined {
  if (de && (language === 'de' || !en)) return { text: de, language: 'de' };
  return en ? { text: en, language: 'en' } : undefined;
}

export function inLanguage(language: Language, de?: string, en?: string): string {
  return localText(language, de, en)?.text ?? '';
}
