import { Platform, type TextStyle } from 'react-native';

export const colors = {
  ground: '#000000',
  sheet: '#141414',
  card: '#1a1a1a',
  well: '#333333',
  fill: 'rgba(255,255,255,0.1)',
  scrim: 'rgba(0,0,0,0.72)',
  clear: 'rgba(0,0,0,0)',
  text: '#ffffff',
  secondary: '#aaaaaa',
  red: '#E50914',
  /** The red for text and small icons, where `red` has too little contrast. */
  redText: '#FF5A5F',
} as const;
export type ColorName = keyof typeof colors;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const radius = { sm: 4, md: 8, lg: 12, xl: 16, pill: 999 } as const;

export const TOUCH_TARGET = 44;
export const STILL_RATIO = 16 / 9;
/** Text and rows stop growing at this width on tablets and desktops. */
export const READING_WIDTH = 720;

const isWeb = Platform.OS === 'web';
const family = (name: string): string => (isWeb ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('Archivo_400Regular'),
  semibold: family('Archivo_600SemiBold'),
  bold: family('Archivo_700Bold'),
};

// Browsers apply the reader's text size only to rem; phones scale plain numbers.
const scalable = (points: number): number =>
  isWeb ? (`${points / 16}rem` as unknown as number) : points;

const preset = (fontFamily: string, size: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
});

export const typography = {
  title: { ...preset(fonts.bold, 28, 33), letterSpacing: -0.4 },
  display: preset(fonts.bold, 24, 29),
  heading: preset(fonts.bold, 20, 26),
  subheading: preset(fonts.semibold, 18, 24),
  body: preset(fonts.regular, 16, 24),
  bodyStrong: preset(fonts.semibold, 16, 22),
  small: preset(fonts.regular, 14, 20),
  smallStrong: preset(fonts.semibold, 14, 19),
  caption: preset(fonts.regular, 12, 16),
  captionStrong: preset(fonts.semibold, 12, 16),
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
