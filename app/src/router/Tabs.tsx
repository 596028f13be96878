import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { colors, fonts, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { ProgrammePage } from '@/pages/Programme';

import { Covering } from './Covering';
import { InfoPage, MembersPage, PlannerPage, VenuesPage } from './lazyPages';
import type { TabRoutes } from './routes';

interface TabEntry {
  name: keyof TabRoutes;
  label: keyof typeof commonStrings.en.tabs;
  icons: [chosen: IconName, other: IconName];
  page: ComponentType;
}

const TABS: TabEntry[] = [
  { name: 'Programme', label: 'programme', icons: ['film', 'film-outline'], page: ProgrammePage },
  { name: 'Planner', label: 'planner', icons: ['star', 'star-outline'], page: PlannerPage },
  { name: 'Venues', label: 'venues', icons: ['location', 'location-outline'], page: VenuesPage },
  {
    name: 'Info',
    label: 'info',
    icons: ['information-circle', 'information-circle-outline'],
    page: InfoPage,
  },
  { name: 'Members', label: 'members', icons: ['people', 'people-outline'], page: MembersPage },
];

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const tabLayout = ({ children }: { children: ReactElement }): ReactElement => (
  <Covering>{children}</Covering>
);
const barBackground = (): ReactNode => (
  <BlurView tint="dark" intensity={80} style={StyleSheet.absoluteFill} />
);

export function Tabs(): ReactNode {
  const { tabs } = useStrings(commonStrings);
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenLayout={tabLayout}
      screenOptions={{
        headerShown: false,
        tabBarBackground: barBackground,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarActiveTintColor: colors.redText,
        tabBarInactiveTintColor: colors.secondary,
        tabBarHideOnKeyboard: Platform.OS === 'android',
      }}
    >
      {TABS.map(({ name, label, icons: [chosen, other], page }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={page}
          options={{
            title: tabs[label],
            tabBarAccessibilityLabel: tabs[label],
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? chosen : other}
                size={space.lg}
                color={focused ? 'red' : 'secondary'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The tint keeps the labels legible over bright stills, and on Android, which does not blur.
  bar: {
    position: 'absolute',
    borderTopColor: colors.fill,
    backgroundColor: colors.scrim,
    elevation: 0,
  },
  label: {
    fontFamily: fonts.semibold,
    fontWeight: 'normal',
    fontSize: 11,
    lineHeight: 16,
    // Lets "Programme" use the item's padding, which it needs at 320 px.
    maxWidth: 80,
    marginHorizontal: -space.sm,
  },
});
