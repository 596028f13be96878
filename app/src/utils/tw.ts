import { create } from 'twrnc';

import { colors, radius, space } from '@/constants/theme';

const inPixels = (scale: Record<string, number>): Record<string, string> =>
  Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, `${value}px`]));

/** One-line layout from the tokens: tw`flex-row gap-sm px-md rounded-lg bg-card`. */
export const tw = create({
  theme: {
    colors,
    spacing: inPixels({ 0: 0, ...space }),
    borderRadius: inPixels(radius),
    maxWidth: { full: '100%' },
  },
});
