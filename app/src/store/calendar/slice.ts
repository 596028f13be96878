import type { Whereabouts } from '@foyer/core/calendar/changes';
import { DEFAULT_REMINDER, type Reminder } from '@foyer/core/calendar/entry';
import type { Download } from '@foyer/core/calendar/ics';
import type { ChosenCalendar } from '@foyer/core/calendar/target';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryRecord } from '@/services/calendar/types';

import type { Format } from '../persistence';

/** Saved, because iOS ends the app when its permissions change in Settings. */
export interface WaitingAdd {
  edition: number;
  keys: string[];
  since: number;
}

interface Calendar {
  /** By edition. They outlive the star. */
  records: Record<number, EntryRecord[]>;
  /** By UID. */
  downloads: Record<string, Download>;
  /** By `planKey`: where a showing was before it moved, until the user has taken note. */
  formerly: Record<string, Whereabouts>;
  reminder: Reminder;
  chosen?: ChosenCalendar;
  waitingAdd?: WaitingAdd;
}

const initialState: Calendar = {
  records: {},
  downloads: {},
  formerly: {},
  reminder: DEFAULT_REMINDER,
};

export const calendarFormat: Format = { name: 'calendar', version: 1 };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    entriesSeen(calendar, { payload }: PayloadAction<{ edition: number; records: EntryRecord[] }>) {
      // Most looks find nothing new, and should not cause a write to storage.
      const known = calendar.records[payload.edition] ?? [];
      if (JSON.stringify(known) === JSON.stringify(payload.records)) return;
      calendar.records[payload.edition] = payload.records;
    },
    filesDownloaded({ downloads }, { payload }: PayloadAction<Download[]>) {
      for (const download of payload) downloads[download.uid] = download;
    },
    movesFound(calendar, { payload }: PayloadAction<Calendar['formerly']>) {
      calendar.formerly = payload;
    },
    /** Takes the showing's `planKey`. */
    moveDismissed({ formerly }, { payload }: PayloadAction<string>) {
      delete formerly[payload];
    },
    reminderChosen(calendar, { payload }: PayloadAction<Reminder>) {
      calendar.reminder = payload;
    },
    calendarChosen(calendar, { payload }: PayloadAction<ChosenCalendar | undefined>) {
      calendar.chosen = payload && { id: payload.id, name: payload.name, account: payload.account };
    },
    addWaits(calendar, { payload }: PayloadAction<WaitingAdd | undefined>) {
      calendar.waitingAdd = payload;
    },
  },
});

export const {
  entriesSeen,
  filesDownloaded,
  movesFound,
  moveDismissed,
  reminderChosen,
  calendarChosen,
  addWaits,
} = calendarSlice.actions;
