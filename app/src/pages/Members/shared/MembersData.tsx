import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/useStore';
import { MembersCacheContext } from '@/store/members/api';
import { membersCacheOf } from '@/store/members/cache';

/** Goes around everything that asks the server for members' data. */
export function MembersData({ children }: { children: ReactNode }): ReactNode {
  return (
    <Provider store={membersCacheOf(useAppStore())} context={MembersCacheContext}>
      {children}
    </Provider>
  );
}
