import type { Film } from '@foyer/core/feed/schema';
import { filmTitle } from '@foyer/core/programme/titles';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { filmStrings } from '@/i18n/film';
import { joinKnown } from '@/utils/joinKnown';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Still } from './Still';
import { Touchable } from './Touchable';

/** The widest that a grid of cards grows. */
export const GRID_WIDTH = 1080;
const CARD_WIDTH = 230;

/** Two on a phone, more on a tablet or desktop. */
export function useCardColumns(): number {
  return Math.max(2, Math.floor(Math.min(useWindowDimensions().width, GRID_WIDTH) / CARD_WIDTH));
}

const FilmCard = memo(function FilmCard({ film }: { film: Film }): ReactNode {
  const strings = useStrings(filmStrings);
  const openPage = useOpenPage();
  const title = filmTitle(film, useLanguage());
  const byline = film.directors.join(', ') || joinKnown([film.year]);

  return (
    <Touchable
      testID={`film-${film.id}`}
      aria-label={joinKnown([title, byline], ', ')}
      onPress={() => openPage('Film', { id: film.id })}
      style={styles.card}
    >
      <Still film={film} size="card" />
      {film.premiere === 'world' && (
        <Badge label={strings.premiere.world} tone="dark" numberOfLines={1} style={styles.badge} />
      )}
      <View style={styles.text}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {title}
        </AppText>
        {byline !== '' && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {byline}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

/** One line of the grid. Cards are keyed by place, so that the list can recycle them. */
export function FilmCardRow({
  films,
  columns,
}: {
  films: readonly Film[];
  columns: number;
}): ReactNode {
  return (
    <View style={styles.row}>
      {Array.from({ length: columns }, (_, place) => {
        const film = films[place];
        return film ? (
          <FilmCard key={place} film={film} />
        ) : (
          <View key={place} style={styles.gap} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
  card: { flex: 1, borderRadius: radius.md, backgroundColor: colors.card, overflow: 'hidden' },
  gap: { flex: 1 },
  badge: { position: 'absolute', top: space.xs, right: space.xs },
  text: { gap: 2, padding: space.sm },
});
