import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { shallowEqual } from 'react-redux';

import type { RootRoutes } from '@/router/routes';

type Page = Exclude<keyof RootRoutes, 'Tabs'>;

/** Opens a page above the current one, once for a double tap. The function never changes. */
export function useOpenPage(): <Name extends Page>(name: Name, params: RootRoutes[Name]) => void {
  const root = useContext(NavigationContainerRefContext);
  return useCallback(
    (name, params) => {
      const current = root?.getCurrentRoute();
      if (current?.name === name && shallowEqual(current.params, params)) return;
      root?.dispatch(StackActions.push(name, params));
    },
    [root],
  );
}

/** Closes every page above the tabs and shows the Programme. */
export function useGoToProgramme(): () => void {
  const root = useContext(NavigationContainerRefContext);
  return () => root?.navigate('Tabs', { screen: 'Programme' }, { pop: true });
}
