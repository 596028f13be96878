import type { Film } from '@foyer/core/feed/schema';
import { inLanguage } from '@foyer/core/language';
import { sectionOf } from '@foyer/core/programme/programme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useProgramme } from '@/hooks/useProgramme';
import { filmStrings } from '@/i18n/film';

export function FilmBadges({ film }: { film: Film }): ReactNode {
  const strings = useStrings(filmStrings);
  const openPage = useOpenPage();
  const section = sectionOf(useProgramme(), film);
  const sectionName = inLanguage(useLanguage(), section?.nameDe, section?.nameEn);

  return (
    <View style={styles.badges}>
      {section && (
        <Touchable
          aria-label={strings.showFilmsOf(sectionName)}
          onPress={() => openPage('SectionFilms', { id: section.id })}
          style={styles.target}
        >
          <Badge label={`${sectionName}\u00a0›`} tone="red" />
        </Touchable>
      )}
      {film.premiere !== 'none' && (
        <View style={styles.target}>
          <Badge label={strings.premiere[film.premiere]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    minHeight: TOUCH_TARGET,
    pointerEvents: 'box-none',
  },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
