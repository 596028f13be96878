import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/constants/theme';

import { Covering } from './Covering';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // In a browser a card would take the page beneath out of the layout, and a list would lose its place.
  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
  contentStyle: { backgroundColor: colors.ground },
};

export function stackLayout({ children }: { children: ReactElement }): ReactElement {
  return <Covering takesFocus>{children}</Covering>;
}
