import { phaseOf, type Showing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionBlock } from '@/components/SectionBlock';
import { ShowingRow } from '@/components/showing/ShowingRow';
import { ZoneNote } from '@/components/showing/ZoneNote';
import { useClock } from '@/hooks/useClock';
import { useStrings } from '@/hooks/useLanguage';
import { filmStrings } from '@/i18n/film';

/** In time order, with those that are over at the foot. */
export function FilmScreenings({ showings }: { showings: readonly Showing[] }): ReactNode {
  const strings = useStrings(filmStrings);
  const lastEnded = useClock(now =>
    Math.max(
      -Infinity,
      ...showings.filter(showing => phaseOf(showing, now) === 'over').map(({ end }) => end),
    ),
  );
  const ordered = [
    ...showings.filter(({ end }) => end > lastEnded),
    ...showings.filter(({ end }) => end <= lastEnded),
  ];

  return (
    <SectionBlock title={strings.screenings}>
      <ZoneNote showings={showings} />
      {ordered.length === 0 && <AppText color="secondary">{strings.noScreenings}</AppText>}
      <View>
        {ordered.map(showing => (
          <ShowingRow key={showing.key} showing={showing} placement="ownPage" />
        ))}
      </View>
    </SectionBlock>
  );
}
