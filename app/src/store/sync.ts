import { MINUTE } from '@foyer/core/time/clock';

import { watchConnection } from '@/services/connection';
import { watchForeground } from '@/services/foreground';
import { fetchProgramme, fetchProgrammeVersion } from '@/services/programmeApi';

import { programmeReplaced, syncSucceeded } from './programme';
import { connectionChanged, syncChanged } from './status';
import type { AppThunk, RootState } from './store';

const FRESH_FOR = 30 * MINUTE;

export type SyncResult = 'updated' | 'unchanged' | 'failed';

const running = new WeakMap<() => RootState, Promise<SyncResult>>();

/** Asks the server now. A call during a sync shares its result. */
export const syncProgramme = (): AppThunk<Promise<SyncResult>> => (dispatch, getState) => {
  const sync = running.get(getState) ?? dispatch(runSync()).finally(() => running.delete(getState));
  running.set(getState, sync);
  return sync;
};

const runSync = (): AppThunk<Promise<SyncResult>> => async (dispatch, getState) => {
  dispatch(syncChanged('running'));
  const previous = getState().programme.feed;
  try {
    const isCurrent = previous && (await fetchProgrammeVersion()) === previous.meta.version;
    const feed = isCurrent ? previous : await fetchProgramme();
    const isNew = feed.meta.version !== previous?.meta.version;
    if (isNew) dispatch(programmeReplaced({ feed, previous }));
    dispatch(syncSucceeded({ at: new Date(Date.now()).toISOString(), version: feed.meta.version }));
    dispatch(syncChanged('idle'));
    return isNew ? 'updated' : 'unchanged';
  } catch {
    dispatch(syncChanged('failed'));
    return 'failed';
  }
};

function isSyncDue({ programme, settings, status }: RootState): boolean {
  const age = Date.now() - Date.parse(settings.lastSyncAt ?? '');
  // The versions differ when the last download could not be saved.
  const isFresh =
    age >= 0 && age <= FRESH_FOR && programme.feed?.meta.version === settings.lastSyncVersion;
  return !isFresh || status.sync === 'failed';
}

/** Syncs when due: now, in the foreground again and back online. Returns the way to stop. */
export const keepInSync = (): AppThunk<() => void> => (dispatch, getState) => {
  const syncIfDue = (): void => {
    if (isSyncDue(getState())) void dispatch(syncProgramme());
  };
  syncIfDue();
  const stopForeground = watchForeground(syncIfDue);
  const stopConnection = watchConnection(isConnected => {
    if (isConnected === getState().status.isConnected) return;
    dispatch(connectionChanged(isConnected));
    if (isConnected) syncIfDue();
  });
  return () => {
    stopForeground();
    stopConnection();
  };
};
