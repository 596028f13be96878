import { inLanguage } from '@foyer/core/language';
import { languageName } from '@foyer/core/names/names';
import type { Showing } from '@foyer/core/programme/showing';
import { dateOf, midnightOf } from '@foyer/core/time/clock';
import { dateParts } from '@foyer/core/time/format';
import type { ReactNode } from 'react';

import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { showingStrings } from '@/i18n/showing';

import { IconLine } from '../IconLine';

/** The small print of a showing: which night it is, its subtitles and the editor's note. */
export function ShowingNotes({ showing }: { showing: Showing }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(showingStrings);
  const screening = showing.kind === 'screening' ? showing.screening : undefined;
  const subtitles =
    screening?.subtitles?.map(code => languageName(code, language)).join(', ') ?? '';
  const note = inLanguage(language, screening?.noteDe, screening?.noteEn);
  const isAfterMidnight = dateOf(showing.wallStart) !== showing.day;

  return (
    <>
      {isAfterMidnight && (
        <IconLine
          icon="moon-outline"
          text={strings.nightOf(dateParts(midnightOf(showing.day), language, 'long').weekday)}
        />
      )}
      {subtitles !== '' && (
        <IconLine icon="chatbox-ellipses-outline" text={strings.subtitles(subtitles)} />
      )}
      {note !== '' && <IconLine icon="information-circle-outline" text={note} />}
    </>
  );
}
