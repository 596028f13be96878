import { LANGUAGES } from '@foyer/core/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { infoStrings } from '@/i18n/info';
import { welcomeStrings } from '@/i18n/welcome';
import { languageChosen } from '@/store/settings';
import { tw } from '@/utils/tw';

export function LanguageSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const chosen = useLanguage();
  const strings = useStrings(infoStrings);
  return (
    <View role="group" aria-label={strings.language} style={tw`gap-xs`}>
      <AppText variant="bodyStrong" level={3}>
        {strings.language}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-x-sm`}>
        {LANGUAGES.map(language => (
          <Chip
            key={language}
            label={welcomeStrings[language].ownName}
            isSelected={language === chosen}
            onPress={() => dispatch(languageChosen(language))}
          />
        ))}
      </View>
    </View>
  );
}
