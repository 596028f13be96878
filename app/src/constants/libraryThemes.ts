import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts, radius } from './theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radius.sm,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.redText,
    onPrimary: colors.text,
    background: colors.ground,
    surface: colors.ground,
    surfaceVariant: colors.card,
    onSurface: colors.text,
    onSurfaceVariant: colors.secondary,
    inverseSurface: colors.well,
    inverseOnSurface: colors.text,
    outline: colors.secondary,
    error: colors.redText,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.redText,
    background: colors.ground,
    card: colors.ground,
    text: colors.text,
    border: colors.fill,
  },
};
