import { slotOf } from '@foyer/core/programme/programme';
import type { Showing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';

import { useCalendarEntry } from '@/hooks/useCalendarEntry';
import { useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { useShowingName } from '@/hooks/useShowingName';
import { useAppSelector } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { selectDownload, selectRecord } from '@/store/calendar/selectors';

import { Button } from '../Button';
import { IconLine } from '../IconLine';

/** What a cancelled showing has left in the calendar. */
export function LeftoverEntry({ showing }: { showing: Showing }): ReactNode {
  const strings = useStrings(calendarStrings);
  const name = useShowingName(showing);
  const wasDownloaded = useAppSelector(state => selectDownload(state, showing) !== undefined);
  // A shorts programme goes on without this film, and its entry stays right.
  const goesOn = slotOf(useProgramme(), showing).some(({ status }) => status !== 'cancelled');
  if (goesOn) return null;
  if (wasDownloaded)
    return <IconLine icon="calendar-outline" text={strings.cancelledAfterDownload} />;
  return <RemoveEntryButton showingKey={showing.key} name={name} />;
}

/** Also serves a showing that has left the programme. Draws nothing where there is no entry. */
export function RemoveEntryButton({
  showingKey,
  name,
}: {
  showingKey: string;
  name: string;
}): ReactNode {
  const strings = useStrings(calendarStrings);
  const { remove } = useCalendarEntry();
  const isBehind = useAppSelector(state => selectRecord(state, showingKey)?.isBehind);
  if (isBehind === undefined) return null;
  return (
    <>
      {isBehind && <IconLine icon="alert-circle" color="redText" text={strings.behindTitle} />}
      <Button
        icon="trash-outline"
        label={strings.remove}
        aria-label={`${strings.remove}: ${name}`}
        onPress={() => void remove(showingKey)}
      />
    </>
  );
}
