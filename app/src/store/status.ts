import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './store';

export type StorageProblem = 'unreadable' | 'unsaved';

interface Status {
  isConnected: boolean;
  sync: 'idle' | 'running' | 'failed';
  storageProblems: Record<string, StorageProblem>;
}

const initialState: Status = { isConnected: true, sync: 'idle', storageProblems: {} };

/** How the network and the storage are doing. Never saved. */
export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    connectionChanged(status, { payload }: PayloadAction<boolean>) {
      status.isConnected = payload;
    },
    syncChanged(status, { payload }: PayloadAction<Status['sync']>) {
      status.sync = payload;
    },
    storageReported(
      status,
      { payload }: PayloadAction<{ name: string; problem?: StorageProblem }>,
    ) {
      if (payload.problem) status.storageProblems[payload.name] = payload.problem;
      else delete status.storageProblems[payload.name];
    },
  },
});

export const { connectionChanged, syncChanged, storageReported } = statusSlice.actions;

export const selectIsOffline = ({ status }: RootState): boolean =>
  !status.isConnected || status.sync === 'failed';

export const selectStorageProblem = ({ status }: RootState): StorageProblem | undefined =>
  Object.values(status.storageProblems)[0];
