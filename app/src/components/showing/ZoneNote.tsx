import type { Showing } from '@foyer/core/programme/showing';
import { MINUTE } from '@foyer/core/time/clock';
import type { ReactNode } from 'react';

import { useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { filmStrings } from '@/i18n/film';

import { IconLine } from '../IconLine';

const differsOnDevice = ({ start, wallStart }: Showing): boolean =>
  start - new Date(start).getTimezoneOffset() * MINUTE !== wallStart;

/** Shown when the device's clock would give one of these showings another time. */
export function ZoneNote({ showings }: { showings: readonly Showing[] }): ReactNode {
  const strings = useStrings(filmStrings);
  const place = useProgramme().meta.timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return (
    showings.some(differsOnDevice) && (
      <IconLine icon="time-outline" text={strings.festivalTime(place)} />
    )
  );
}
