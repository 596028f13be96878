import type { Language } from '@foyer/core/language';
import { createContext, useContext } from 'react';

import type { StringTable } from '@/i18n/strings';

// A context, so that the many components with text are not asked on every change of the store.
export const LanguageContext = createContext<Language>('en');

export function useLanguage(): Language {
  return useContext(LanguageContext);
}

export function useStrings<Strings>(table: StringTable<Strings>): Strings {
  return table[useLanguage()];
}
