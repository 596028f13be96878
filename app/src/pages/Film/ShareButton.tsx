import type { ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useStrings } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { filmStrings } from '@/i18n/film';
import { absoluteUrl } from '@/services/serverAddress';

interface Props {
  title: string;
  path: string;
  style?: StyleProp<ViewStyle>;
}

export function ShareButton({ title, path, style }: Props): ReactNode {
  const strings = useStrings(filmStrings);
  const links = useLinks();
  return (
    <IconButton
      icon={Platform.OS === 'android' ? 'share-social-outline' : 'share-outline'}
      label={strings.share}
      onPress={() => links.share(title, absoluteUrl(path))}
      style={style}
    />
  );
}
