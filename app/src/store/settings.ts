import type { Language } from '@foyer/core/language';
import { VIEWS, type ProgrammeView } from '@foyer/core/programme/views';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Format } from './persistence';
import { syncSucceeded } from './programme';
import type { RootState } from './store';

export interface ListPosition {
  /** In pixels. It drifts as rows are measured, so it counts only when the anchor has gone. */
  offset: number;
  /** The key of the first visible row. */
  anchor?: string;
}

interface Settings {
  /** Unset until the first launch's choice. */
  language?: Language;
  lastSyncAt?: string;
  /** The programme version that `lastSyncAt` vouches for. */
  lastSyncVersion?: string;
  listState: ListPosition & { view: string };
}

const initialState: Settings = { listState: { view: 'az', offset: 0 } };

export const settingsFormat: Format = { name: 'settings', version: 1, isPerTab: true };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChosen(settings, { payload }: PayloadAction<Language>) {
      settings.language = payload;
    },
    listMoved(settings, { payload }: PayloadAction<Settings['listState']>) {
      settings.listState = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(syncSucceeded, (settings, { payload }) => {
      settings.lastSyncAt = payload.at;
      settings.lastSyncVersion = payload.version;
    }),
});

export const { languageChosen, listMoved } = settingsSlice.actions;

export const selectLanguage = ({ settings }: RootState): Language => settings.language ?? 'en';

export const selectView = ({ settings }: RootState): ProgrammeView =>
  VIEWS.find(view => view === settings.listState.view) ?? 'az';
