import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { CalendarUpkeep } from '@/components/calendar/CalendarUpkeep';
import { CrashBoundary } from '@/components/CrashBoundary';
import { FeedbackProvider } from '@/components/feedback/FeedbackProvider';
import { MissingPage } from '@/components/MissingPage';
import { navigationTheme } from '@/constants/libraryThemes';
import { FilmPage } from '@/pages/Film';
import { DirectorFilmsPage, SectionFilmsPage } from '@/pages/Films';

import { ArticlePage, EventPage, VenuePage } from './lazyPages';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { STACK_OPTIONS, stackLayout } from './stackOptions';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootRoutes>();

const AT_PROGRAMME = { routes: [{ name: 'Tabs' }] };

export function Router(): ReactNode {
  // After a crash the link that opened the app is ignored: its page may be what crashed.
  const [hasCrashed, setHasCrashed] = useState(false);

  return (
    <CrashBoundary onLeave={() => setHasCrashed(true)}>
      <NavigationContainer
        theme={navigationTheme}
        linking={linking}
        initialState={hasCrashed ? AT_PROGRAMME : undefined}
        documentTitle={{ enabled: false }}
      >
        <FeedbackProvider>
          <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={stackLayout}>
            <Stack.Screen name="Tabs" component={Tabs} options={{ presentation: 'card' }} />
            <Stack.Screen name="Film" component={FilmPage} />
            <Stack.Screen name="Event" component={EventPage} />
            <Stack.Screen name="Venue" component={VenuePage} />
            <Stack.Screen name="Article" component={ArticlePage} />
            <Stack.Screen name="DirectorFilms" component={DirectorFilmsPage} />
            <Stack.Screen name="SectionFilms" component={SectionFilmsPage} />
            <Stack.Screen name="Missing" component={MissingPage} />
          </Stack.Navigator>
          <CalendarUpkeep />
        </FeedbackProvider>
      </NavigationContainer>
    </CrashBoundary>
  );
}
