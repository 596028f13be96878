import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { readToken, writeToken } from '@/services/members/tokenStore';

import { languageChosen } from '../settings';
import type { AppThunk, RootState, StartListening } from '../store';

interface SignIn {
  /** Undefined until the device has been asked for it. */
  token?: string | null;
  hasExpired?: boolean;
  isNotAccredited?: boolean;
}

/** Who is signed in: the only part of the members' area that every visitor loads. Never saved. */
export const membersSlice = createSlice({
  name: 'members',
  initialState: {} as SignIn,
  reducers: {
    tokenRestored: (signIn, { payload }: PayloadAction<string | null>) =>
      signIn.token === undefined ? { token: payload } : signIn,
    signedIn: (_signIn, { payload }: PayloadAction<string>) => ({ token: payload }),
    signedOut: () => ({ token: null }),
    signInExpired: () => ({ token: null, hasExpired: true }),
    accreditationRefused: ({ token }) => ({ token, isNotAccredited: true }),
    accreditationRetried: ({ token }) => ({ token }),
  },
});

export const { signedIn, signedOut, signInExpired, accreditationRefused, accreditationRetried } =
  membersSlice.actions;

export const restoreSignIn = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().members.token !== undefined) return;
  dispatch(membersSlice.actions.tokenRestored(await readToken().catch(() => null)));
};

/** The token, unless the server has said that its holder is not accredited. */
export const selectMemberToken = ({ members }: RootState): string | undefined =>
  members.isNotAccredited ? undefined : (members.token ?? undefined);

export function keepMemberToken(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(signedIn, signedOut, signInExpired),
    // Where the keychain fails, the sign-in lasts until the app is closed.
    effect: (_action, { getState }) =>
      writeToken(getState().members.token ?? null).catch(() => undefined),
  });
  // The iOS keychain outlives an uninstall, but a first launch must begin signed out.
  startListening({
    actionCreator: languageChosen,
    effect: (_action, { dispatch, getOriginalState }) => {
      if (!getOriginalState().settings.language) dispatch(signedOut());
    },
  });
}
