import type { ScrollViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

type ListFrame = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** What every list has: margins clear of the tab bar, pull-to-refresh, taps past the keyboard. */
export function useListFrame(paddingRight: number = space.md): ListFrame {
  const paddingBottom = useBottomInset() + space.md;
  return {
    contentContainerStyle: { paddingLeft: space.md, paddingRight, paddingBottom },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: useRefreshControl(),
  };
}
