import type { Film } from '@foyer/core/feed/schema';
import { filmTitle } from '@foyer/core/programme/titles';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Still } from '@/components/Still';
import { colors, space } from '@/constants/theme';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { filmStrings } from '@/i18n/film';
import { lazily } from '@/utils/lazily';

import { FilmBadges } from './FilmBadges';

const StillViewer = lazily(async () => (await import('@/gestureCode')).StillViewer);

const FADE = [colors.clear, colors.scrim, colors.ground] as const;

/** The still, fading into the ground, with the film's badges and the picture's credit. */
export function FilmStill({ film }: { film: Film }): ReactNode {
  const strings = useStrings(filmStrings);
  const title = filmTitle(film, useLanguage());
  const [loadedFor, setLoadedFor] = useState<string>();
  const [isViewing, setIsViewing] = useState(false);
  const hasPicture = film.stillUrl !== undefined && loadedFor === film.stillUrl;

  return (
    <View>
      <View>
        <Still film={film} size="full" onLoad={() => setLoadedFor(film.stillUrl)} />
        <LinearGradient colors={FADE} locations={[0, 0.68, 1]} style={styles.fade} />
        {hasPicture && film.stillCredit !== undefined && (
          <AppText variant="caption" numberOfLines={1} style={styles.credit}>
            {film.stillCredit}
          </AppText>
        )}
        {hasPicture && (
          <Pressable
            role="button"
            aria-label={strings.openStill(title)}
            onPress={() => setIsViewing(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.foot}>
        <FilmBadges film={film} />
      </View>
      {isViewing && <StillViewer film={film} title={title} onClose={() => setIsViewing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: '48%' },
  credit: {
    position: 'absolute',
    right: space.md,
    bottom: space.lg + space.xs,
    maxWidth: '80%',
    opacity: 0.8,
    textShadowColor: colors.ground,
    textShadowRadius: 4,
  },
  foot: { marginTop: -space.xl, paddingHorizontal: space.md, pointerEvents: 'box-none' },
});
