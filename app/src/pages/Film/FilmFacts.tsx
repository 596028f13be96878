import type { Film } from '@foyer/core/feed/schema';
import { countryName, languageName } from '@foyer/core/names/names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FactRow } from '@/components/FactRow';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { filmStrings } from '@/i18n/film';

export function FilmFacts({ film }: { film: Film }): ReactNode {
  const language = useLanguage();
  const strings = useStrings(filmStrings);
  const openPage = useOpenPage();

  return (
    <View>
      {film.directors.length > 0 && (
        <FactRow label={strings.director}>
          {film.directors.map((name, place) => (
            <Touchable
              key={place}
              aria-label={strings.showFilmsOf(name)}
              onPress={() => openPage('DirectorFilms', { name })}
              style={styles.director}
            >
              <AppText variant="smallStrong" style={styles.name}>
                {name}
              </AppText>
              <Icon name="chevron-forward" size={16} color="redText" />
            </Touchable>
          ))}
        </FactRow>
      )}
      <FactRow
        label={strings.country}
        value={film.countries.map(code => countryName(code, language)).join(', ')}
      />
      <FactRow
        label={strings.originalLanguage}
        value={film.originalLanguage && languageName(film.originalLanguage, language)}
      />
      <FactRow label={strings.ageRating} value={film.ageRating} />
    </View>
  );
}

const styles = StyleSheet.create({
  director: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
  },
  name: { flexShrink: 1, textAlign: 'right' },
});
