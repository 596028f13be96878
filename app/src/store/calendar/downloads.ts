import { onePerEntry } from '@foyer/core/calendar/entry';
import { calendarFile, fileNameOf, nextDownload } from '@foyer/core/calendar/ics';
import type { Showing } from '@foyer/core/programme/showing';

import type { FileAdapter } from '@/services/calendar/types';

import { star } from '../favourites';
import type { AppThunk } from '../store';
import { selectDownload, selectEntryContext } from './selectors';
import { filesDownloaded } from './slice';

/** Hands out one file for all the showings, and returns how many entries it holds. */
export const downloadCalendarFile =
  (files: FileAdapter, showings: Showing[]): AppThunk<number> =>
  (dispatch, getState) => {
    const state = getState();
    const context = selectEntryContext(state);
    if (!context) return 0;
    const { reminder } = state.calendar;
    const entries = onePerEntry(showings);
    const items = entries.map(showing => ({
      showing,
      download: nextDownload(showing, context, reminder, selectDownload(state, showing)),
    }));
    files.save(fileNameOf(entries, context), calendarFile(items, context, reminder, Date.now()));
    dispatch(filesDownloaded(items.map(({ download }) => download)));
    for (const showing of entries) dispatch(star(showing));
    return entries.length;
  };
