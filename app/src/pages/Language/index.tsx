import { LANGUAGES } from '@foyer/core/language';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors, space } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/useStore';
import { welcomeStrings } from '@/i18n/welcome';
import { deviceLanguage } from '@/services/deviceLanguage';
import { spokenIn } from '@/services/document';
import { languageChosen } from '@/store/settings';
import { tw } from '@/utils/tw';

export function LanguagePage(): ReactNode {
  const dispatch = useAppDispatch();
  const suggested = deviceLanguage() ?? 'en';
  const languages = [suggested, ...LANGUAGES.filter(language => language !== suggested)];

  return (
    <SafeAreaView role="main" style={styles.page}>
      <ScrollView contentContainerStyle={styles.body}>
        <View style={tw`grow justify-center gap-sm`}>
          <Image
            source={require('@/assets/images/mark.png')}
            alt=""
            aria-hidden
            style={styles.mark}
          />
          {languages.map(language => (
            <AppText
              key={language}
              {...spokenIn(language)}
              variant="title"
              level={language === suggested ? 1 : undefined}
              color={language === suggested ? 'text' : 'secondary'}
            >
              {welcomeStrings[language].title}
            </AppText>
          ))}
        </View>
        <AppText {...spokenIn(suggested)} color="secondary" style={tw`pb-sm`}>
          {welcomeStrings[suggested].text}
        </AppText>
        {languages.map(language => (
          <Button
            key={language}
            kind={language === suggested ? 'primary' : 'secondary'}
            label={welcomeStrings[language].ownName}
            onPress={() => dispatch(languageChosen(language))}
            style={styles.choice}
          />
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  body: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: space.sm,
    padding: space.lg,
  },
  mark: { width: 96, height: 96, marginBottom: space.lg },
  choice: { minHeight: 52 },
});
