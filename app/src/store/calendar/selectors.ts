import type { Whereabouts } from '@foyer/core/calendar/changes';
import { entryKeyOf, type EntryContext } from '@foyer/core/calendar/entry';
import { isDownloadOutdated, type Download } from '@foyer/core/calendar/ics';
import { showingAt } from '@foyer/core/calendar/locate';
import type { Anchor } from '@foyer/core/calendar/marker';
import { slotOf, type Programme } from '@foyer/core/programme/programme';
import type { Showing } from '@foyer/core/programme/showing';
import { createSelector } from '@reduxjs/toolkit';

import { calendarIssuer } from '@/services/calendar/issuer';
import type { EntryRecord } from '@/services/calendar/types';
import { serverAddress } from '@/services/serverAddress';

import { selectIsStarred, selectPlan, selectPlanKey } from '../favourites';
import { selectProgramme } from '../programme';
import { selectLanguage } from '../settings';
import type { RootState } from '../store';

/** `present` and `behind` are a phone's; the web build knows only what it handed out. */
export type EntryState = 'absent' | 'present' | 'behind' | 'downloaded' | 'downloadOutdated';

const NO_RECORDS: EntryRecord[] = [];

export const selectEntryContext = createSelector(
  [selectProgramme, selectLanguage],
  (programme, language): EntryContext | undefined =>
    programme && { programme, language, siteUrl: serverAddress(), issuer: calendarIssuer() },
);

export const selectRecords = ({ calendar, programme }: RootState): EntryRecord[] =>
  calendar.records[programme.feed?.meta.edition ?? 0] ?? NO_RECORDS;

/** One that has left the programme stays under the key of the showing that it was added for. */
function byEntry<Item>(
  programme: Programme | undefined,
  items: Item[],
  anchorOf: (item: Item) => Anchor,
): Map<string, Item> {
  const index = new Map<string, Item>();
  for (const item of items) {
    const anchor = anchorOf(item);
    if (anchor.edition !== programme?.meta.edition) continue;
    const showing = showingAt(programme, anchor);
    index.set(showing ? entryKeyOf(showing) : anchor.key, item);
  }
  return index;
}

const selectRecordByEntry = createSelector([selectProgramme, selectRecords], (programme, records) =>
  byEntry(programme, records, record => record.marker),
);

const selectDownloadByEntry = createSelector(
  [selectProgramme, ({ calendar }: RootState) => calendar.downloads],
  (programme, downloads) => byEntry(programme, Object.values(downloads), download => download),
);

/** Takes a showing's key, also that of one which has left the programme. */
export function selectRecord(state: RootState, key: string): EntryRecord | undefined {
  const showing = selectProgramme(state)?.showingByKey.get(key);
  return selectRecordByEntry(state).get(showing ? entryKeyOf(showing) : key);
}

export const selectDownload = (state: RootState, showing: Showing): Download | undefined =>
  selectDownloadByEntry(state).get(entryKeyOf(showing));

const selectOutdatedDownloads = createSelector(
  [selectEntryContext, selectDownloadByEntry],
  (context, downloads) =>
    new Set(
      [...downloads.values()].filter(download => {
        const showing = context && showingAt(context.programme, download);
        return showing && isDownloadOutdated(download, showing, context);
      }),
    ),
);

export function selectEntryState(state: RootState, showing: Showing): EntryState {
  const record = selectRecord(state, showing.key);
  if (record) return record.isBehind ? 'behind' : 'present';
  const download = selectDownload(state, showing);
  if (!download) return 'absent';
  return selectOutdatedDownloads(state).has(download) ? 'downloadOutdated' : 'downloaded';
}

/** An entry that no star calls for any more, neither this showing's nor another's in its slot. */
export function selectUnwantedRecord(state: RootState, key: string): EntryRecord | undefined {
  const programme = selectProgramme(state);
  const showing = programme?.showingByKey.get(key);
  const slot = programme && showing ? slotOf(programme, showing) : [];
  return slot.some(other => selectIsStarred(state, other)) ? undefined : selectRecord(state, key);
}

/** Where a followed showing was before it moved, until the user dismisses the notice. */
export function selectFormer(state: RootState, showing: Showing): Whereabouts | undefined {
  const was = state.calendar.formerly[selectPlanKey(state, showing)];
  return was && selectFollowed(state).includes(showing) ? was : undefined;
}

/** The starred and calendared showings, whose changes the user should hear of. */
export function selectFollowed(state: RootState): Showing[] {
  const programme = selectProgramme(state);
  if (!programme) return [];
  const anchors = [
    ...selectRecords(state).map(({ marker }) => marker),
    ...Object.values(state.calendar.downloads),
  ];
  const calendared = anchors.flatMap(anchor => showingAt(programme, anchor) ?? []);
  return [...selectPlan(state), ...calendared.flatMap(showing => slotOf(programme, showing))];
}
