import type { Film } from '@foyer/core/feed/schema';
import { hostOf, socialNetworkOf, webUrl, type SocialNetwork } from '@foyer/core/text/links';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { SectionBlock } from '@/components/SectionBlock';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { filmStrings } from '@/i18n/film';
import { tw } from '@/utils/tw';

// Ionicons has no logo for Letterboxd or Bluesky; three dots and a cloud come closest.
const NETWORK_ICONS: Record<SocialNetwork, IconName> = {
  Instagram: 'logo-instagram',
  Facebook: 'logo-facebook',
  X: 'logo-x',
  YouTube: 'logo-youtube',
  TikTok: 'logo-tiktok',
  Vimeo: 'logo-vimeo',
  Letterboxd: 'ellipsis-horizontal-circle',
  Threads: 'logo-threads',
  Bluesky: 'cloud',
  Mastodon: 'logo-mastodon',
  LinkedIn: 'logo-linkedin',
};

export function FilmLinks({ film }: { film: Film }): ReactNode {
  const strings = useStrings(filmStrings);
  const website = webUrl(film.websiteUrl);
  const social = webUrl(film.socialUrl);
  if (!website && !social) return null;

  const network = social ? socialNetworkOf(social) : undefined;
  return (
    <SectionBlock title={strings.links}>
      {website !== undefined && (
        <LinkButton url={website} icon="globe-outline" name={strings.website} />
      )}
      {social !== undefined && (
        <LinkButton
          url={social}
          icon={network ? NETWORK_ICONS[network] : 'chatbubbles-outline'}
          name={network ?? strings.social}
        />
      )}
    </SectionBlock>
  );
}

function LinkButton({ url, icon, name }: { url: string; icon: IconName; name: string }): ReactNode {
  const links = useLinks();
  return (
    <Touchable
      aria-label={`${name}, ${hostOf(url)}`}
      onPress={() => links.openOutside(url)}
      style={styles.link}
    >
      <Icon name={icon} size={space.lg} />
      <View style={tw`flex-1`}>
        <AppText variant="smallStrong">{name}</AppText>
        <AppText variant="caption" color="secondary">
          {hostOf(url)}
        </AppText>
      </View>
      <Icon name="open-outline" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.md - space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
});
