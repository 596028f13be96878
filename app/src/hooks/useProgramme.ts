import type { Programme } from '@foyer/core/programme/programme';

import { selectProgramme } from '@/store/programme';

import { useAppSelector } from './useStore';

/** For components inside a `ProgrammeGate`, where there always is a programme. */
export function useProgramme(): Programme {
  const programme = useAppSelector(selectProgramme);
  if (!programme) throw new Error('useProgramme needs a ProgrammeGate around it');
  return programme;
}
