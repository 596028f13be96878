import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { restoreSignIn, selectMemberToken } from '@/store/members/signIn';

/** Reads the saved token on first use. `token` is set for a member who may see members' data. */
export function useSignIn(): { isKnown: boolean; token?: string } {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(restoreSignIn()), [dispatch]);
  return {
    isKnown: useAppSelector(state => state.members.token !== undefined),
    token: useAppSelector(selectMemberToken),
  };
}
