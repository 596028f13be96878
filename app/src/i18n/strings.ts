import type { Language } from '@foyer/core/language';

export type StringTable<Strings> = Record<Language, Strings>;

/** The English table sets the keys: one that German lacks or adds fails the type check. */
export function defineStrings<Strings>(tables: {
  en: Strings;
  de: NoInfer<Strings>;
}): StringTable<Strings> {
  return tables;
}

/** `1 film`, `2 films`. German and English have the same plural rule. */
export function counted(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
