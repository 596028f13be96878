import type { Film } from '@foyer/core/feed/schema';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, STILL_RATIO } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useStore';
import { stillAddress, type StillSize } from '@/services/stills';
import { selectIsOffline } from '@/store/status';

import { Icon } from './Icon';

interface Props {
  film: Film;
  size: StillSize;
  /** Shows a picture of another shape whole instead of cropping it. */
  isWhole?: boolean;
  onLoad?: () => void;
}

/** A 16:9 picture that holds its place while loading, and shows a strip of film when there is none. */
export function Still({ film, size, isWhole = false, onLoad }: Props): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const [failure, setFailure] = useState({ isOffline, urls: [] as string[] });
  // A picture that failed is tried again when the connection changes.
  if (failure.isOffline !== isOffline) setFailure({ isOffline, urls: [] });
  // The card's picture is usually cached, so it stands in until the large one is there.
  const wanted = new Set([stillAddress(film, 'card'), stillAddress(film, size)]);
  const urls = [...wanted].flatMap(url => (url && !failure.urls.includes(url) ? url : []));

  return (
    <View aria-hidden style={[styles.well, isWhole && styles.clear]}>
      {urls.length === 0 && <FilmStrip isLarge={size === 'full'} />}
      {urls.map((url, layer) => (
        <Image
          key={size === 'card' ? layer : url}
          source={url}
          recyclingKey={url}
          alt=""
          contentFit={isWhole ? 'contain' : 'cover'}
          cachePolicy="memory-disk"
          onLoad={onLoad}
          onError={() => setFailure(earlier => ({ ...earlier, urls: [...earlier.urls, url] }))}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

function FilmStrip({ isLarge }: { isLarge: boolean }): ReactNode {
  return (
    <View testID="still-placeholder" style={styles.strip}>
      <View style={[styles.frame, styles.first]} />
      <View style={[styles.frame, styles.middle]}>
        <Icon name="film-outline" size={isLarge ? space.xxl : space.lg} color="secondary" />
      </View>
      <View style={[styles.frame, styles.last]} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: '100%',
    aspectRatio: STILL_RATIO,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  clear: { backgroundColor: colors.clear },
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  frame: { width: '17%', height: '62%', backgroundColor: colors.card, borderRadius: radius.sm },
  first: { marginLeft: -radius.sm },
  middle: { width: '60%', alignItems: 'center', justifyContent: 'center' },
  last: { marginRight: -radius.sm },
});
