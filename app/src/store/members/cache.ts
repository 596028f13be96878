import { cachedFor } from '@foyer/core/collections';
import { configureStore } from '@reduxjs/toolkit';

import { selectMemberToken } from './signIn';
import { membersApi } from './api';
import type { AppStore } from '../store';

/**
 * Members' data has a store of its own beside the app's, which nothing persists and which is
 * emptied whenever the sign-in changes.
 */
export const membersCacheOf = cachedFor((app: AppStore) => {
  const cache = configureStore({
    reducer: { [membersApi.reducerPath]: membersApi.reducer },
    middleware: defaults =>
      defaults({ thunk: { extraArgument: app } }).concat(membersApi.middleware),
    enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
  let seen = app.getState();
  app.subscribe(() => {
    const [before, now] = [seen, app.getState()];
    seen = now;
    if (selectMemberToken(before) !== selectMemberToken(now)) {
      cache.dispatch(membersApi.util.resetApiState());
    }
    if (now.status.isConnected && !before.status.isConnected) {
      cache.dispatch(membersApi.internalActions.onOnline());
    }
  });
  return cache;
});
