import { filterChoices, type FilterChoices } from '@foyer/core/programme/filterChoices';
import { useMemo } from 'react';

import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';

export function useFilterChoices(): FilterChoices {
  const programme = useProgramme();
  const language = useLanguage();
  return useMemo(() => filterChoices(programme, language), [programme, language]);
}
