import { useState, type ReactElement } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';
import { syncProgramme } from '@/store/sync';

import { useAppDispatch } from './useStore';

/** Pull-to-refresh, of the programme unless told otherwise. Browsers have no such gesture. */
export function useRefreshControl(
  reload?: () => PromiseLike<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (Platform.OS === 'web') return undefined;

  const refresh = (): void => {
    setIsRefreshing(true);
    void (reload?.() ?? dispatch(syncProgramme())).then(() => setIsRefreshing(false));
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
