import { inLanguage } from '@foyer/core/language';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, space } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { useAppSelector } from '@/hooks/useStore';
import { selectProgramme } from '@/store/programme';
import { tw } from '@/utils/tw';

/** The festival's own pages, in the editor's order. */
export function ArticleLinks(): ReactNode {
  const language = useLanguage();
  const openPage = useOpenPage();
  const pages = useAppSelector(selectProgramme)?.infoPages ?? [];
  if (pages.length === 0) return null;

  return (
    <View style={tw`px-md rounded-lg bg-card`}>
      {pages.map(({ id, titleDe, titleEn }, place) => {
        const title = inLanguage(language, titleDe, titleEn);
        return (
          <Touchable
            key={id}
            aria-label={title}
            onPress={() => openPage('Article', { id })}
            style={[styles.link, place > 0 && styles.divided]}
          >
            <AppText variant="bodyStrong" style={tw`flex-1`}>
              {title}
            </AppText>
            <Icon name="chevron-forward" color="secondary" />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.md },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.fill },
});
