import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { Icon, type IconName } from '@/components/Icon';
import { paperTheme } from '@/constants/libraryThemes';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useIdleWork } from '@/hooks/useIdleWork';
import { LanguageContext } from '@/hooks/useLanguage';
import { useAppSelector } from '@/hooks/useStore';
import { LanguagePage } from '@/pages/Language';
import { Router } from '@/router';
import { announcePageLanguage } from '@/services/document';
import { watchBackground } from '@/services/foreground';
import { openStore } from '@/store/store';
import { keepInSync } from '@/store/sync';

void SplashScreen.preventAutoHideAsync();

const PAPER_SETTINGS = {
  icon: ({ name, size }: { name: string; size: number }): ReactNode => (
    <Icon name={name as IconName} size={size} color="secondary" />
  ),
};

export function App(): ReactNode {
  const [{ store, persistor, ready }] = useState(openStore);
  const [isRead, setIsRead] = useState(false);
  const hasFonts = useAppFonts();
  useEffect(() => {
    // The programme downloads while the first page is drawn, or a language is being chosen.
    const syncing = ready.then(() => store.dispatch(keepInSync()));
    void syncing.then(() => setIsRead(true));
    return () => void syncing.then(stop => stop());
  }, [store, ready]);
  // redux-persist writes on a timer, which a closing app may never reach.
  useEffect(() => watchBackground(() => void persistor.flush()), [persistor]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
          <StatusBar style="light" />
          {isRead && hasFonts && <Started />}
        </PaperProvider>
      </SafeAreaProvider>
    </Provider>
  );
}

function Started(): ReactNode {
  const language = useAppSelector(state => state.settings.language);

  useIdleWork();
  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => language && announcePageLanguage(language), [language]);

  if (!language) return <LanguagePage />;
  return (
    <LanguageContext value={language}>
      <Router />
    </LanguageContext>
  );
}
