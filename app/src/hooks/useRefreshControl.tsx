import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';
import { syncProgramme } from '@/store/sync';

import { useAppDispatch } from './useStore';

/** Pull-to-refresh for a list or scroll view. Browsers have no such gesture. */
export function useRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setIsRefreshing(true);
    void dispatch(syncProgramme()).finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      colors={[colors.red]}
      tintColor={colors.red}
    />
  );
}
