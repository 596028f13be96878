import type {
  ForgotPasswordInput,
  SetPasswordInput,
  SignedIn,
  SignInInput,
} from '@foyer/core/members/account';

import { callServer, type Problem } from '@/services/members/calls';

import { signedIn, signedOut } from './signIn';
import type { AppThunk } from '../store';

type Attempt = AppThunk<Promise<Problem | undefined>>;

/** Plain thunks, so that no password ever passes through an action or the state. */
const enter =
  (url: string, input: object): Attempt =>
  async dispatch => {
    const { data, error } = await callServer<SignedIn>({ url, method: 'POST', data: input });
    if (data) dispatch(signedIn(data.token));
    return error;
  };

export const signIn = (input: SignInInput): Attempt => enter('/auth/sign-in', input);

export const setPassword = (input: SetPasswordInput): Attempt => enter('/auth/set-password', input);

export const askForPasswordLink =
  (data: ForgotPasswordInput): Attempt =>
  async () =>
    (await callServer({ url: '/auth/forgot-password', method: 'POST', data })).error;

/** Works offline too: the device forgets the token, and the server's copy expires. */
export const signOut = (): AppThunk => (dispatch, getState) => {
  const { token } = getState().members;
  dispatch(signedOut());
  if (token) void callServer({ url: '/auth/sign-out', method: 'POST', data: {} }, token);
};
