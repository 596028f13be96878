import type { Film } from '@foyer/core/feed/schema';
import { companionsOf } from '@foyer/core/programme/companions';
import { formatDateTime } from '@foyer/core/time/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardColumns } from '@/components/FilmCard';
import { gridRows, renderGridRow } from '@/components/FilmGrid';
import { SectionBlock } from '@/components/SectionBlock';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { filmStrings } from '@/i18n/film';
import { tw } from '@/utils/tw';

const MOST_COLUMNS = 3;

/** The other films of a shorts programme, with dates where the line-up is not always the same. */
export function ScreensWith({ film }: { film: Film }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(filmStrings);
  const programme = useProgramme();
  const columns = Math.min(useCardColumns(), MOST_COLUMNS);
  const lineUps = companionsOf(programme, film);
  if (lineUps.length === 0) return null;

  const screeningCount = programme.showingsByFilm.get(film.id)?.length;
  return (
    <SectionBlock title={strings.screensWith}>
      {lineUps.map(({ films, showings }, place) => (
        <View key={place}>
          {showings.length !== screeningCount && (
            <AppText variant="small" color="secondary" style={tw`pb-sm`}>
              {showings.map(showing => formatDateTime(showing.wallStart, language)).join(' · ')}
            </AppText>
          )}
          {gridRows(films, columns).map(item => (
            <View key={item.key}>{renderGridRow({ item })}</View>
          ))}
        </View>
      ))}
    </SectionBlock>
  );
}
