import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';

import { colors, type ColorName } from '@/constants/theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon gives the label. */
export function Icon({ name, size = 20, color = 'text' }: Props): ReactNode {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
