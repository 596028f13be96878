import { entryKeyOf, onePerEntry } from '@foyer/core/calendar/entry';
import type { CalendarInfo } from '@foyer/core/calendar/target';
import { canAttend, type Showing } from '@foyer/core/programme/showing';
import { HOUR } from '@foyer/core/time/clock';

import { calendarAdapter } from '@/services/calendar/adapter';
import { addEntries, type AddResult } from '@/services/calendar/add';
import { flagOutdated, reconcile } from '@/services/calendar/reconcile';
import { survey, type OwnEntry, type Situation } from '@/services/calendar/survey';
import type { EntryRecord } from '@/services/calendar/types';

import { selectIsStarred, star } from '../favourites';
import { selectProgramme } from '../programme';
import type { AppThunk, RootState } from '../store';
import { selectEntryContext, selectRecord, selectRecords } from './selectors';
import { addWaits, calendarChosen, entriesSeen } from './slice';

export interface AddReport {
  results: AddResult[];
  /** What the add starred, for Undo. */
  starred: Showing[];
  /** The name of the chosen calendar, if it has gone. */
  goneCalendar?: string;
}

export type Refusal = 'denied' | 'failed';

const ADD_WAITS_FOR = HOUR;

const queues = new WeakMap<() => RootState, Promise<unknown>>();

/** One operation at a time, each on the state that the one before left: two looks would both miss. */
const inTurn =
  <Result>(
    work: (situation: Situation) => Promise<Result>,
    access: 'ask' | 'check',
  ): AppThunk<Promise<Result | Refusal>> =>
  (_dispatch, getState) => {
    const run = async (): Promise<Result | Refusal> => {
      const device = calendarAdapter;
      if (device.kind !== 'device') return 'failed';
      // Android's `canAskAgain` can be stale, so a refusal is never taken for granted.
      const isGranted =
        (await device.hasAccess()) || (access === 'ask' && (await device.requestAccess()));
      if (!isGranted) return 'denied';
      const state = getState();
      const context = selectEntryContext(state);
      if (!context) return 'failed';
      return work({
        device,
        context,
        records: selectRecords(state),
        chosen: state.calendar.chosen,
      });
    };
    const turn = (queues.get(getState) ?? Promise.resolve())
      .then(run)
      .catch(() => 'failed' as const);
    queues.set(getState, turn);
    return turn;
  };

const seen = ({ context }: Pick<Situation, 'context'>, records: EntryRecord[]) =>
  entriesSeen({ edition: context.programme.meta.edition, records });

export const addToCalendar =
  (keys: string[], access: 'ask' | 'check' = 'ask'): AppThunk<Promise<AddReport | Refusal>> =>
  async (dispatch, getState) => {
    const add = async (situation: Situation): Promise<AddReport> => {
      const now = Date.now();
      // By key, because the programme may have changed while the system's prompt was up.
      const showings = keys
        .flatMap(key => situation.context.programme.showingByKey.get(key) ?? [])
        .filter(showing => canAttend(showing, now));
      // Tapping a row that shows its entry asks about that entry, and is no reason to star it again.
      const asked = showings.filter(showing => selectRecord(getState(), showing.key));
      const { reminder } = getState().calendar;
      const added = await addEntries(situation, onePerEntry(showings), reminder, now);

      dispatch(addWaits(undefined));
      dispatch(seen(situation, added.records));
      if (added.chosenHasGone) dispatch(calendarChosen(undefined));
      const starred = added.results
        .filter(
          ({ outcome, showing }) =>
            outcome === 'added' || (outcome === 'already' && !asked.includes(showing)),
        )
        .map(({ showing }) => showing)
        .filter(showing => !selectIsStarred(getState(), showing));
      for (const showing of starred) dispatch(star(showing));
      const goneCalendar = added.chosenHasGone ? situation.chosen?.name : undefined;
      return { results: added.results, starred, goneCalendar };
    };

    const report = await dispatch(inTurn(add, access));
    const edition = selectProgramme(getState())?.meta.edition;
    if (report === 'denied' && access === 'ask' && edition) {
      dispatch(addWaits({ edition, keys, since: Date.now() }));
    }
    return report;
  };

/** Finishes an add that was refused, if access has been granted since. Never prompts. */
export const finishWaitingAdd =
  (): AppThunk<Promise<AddReport | 'failed' | undefined>> => async (dispatch, getState) => {
    const waiting = getState().calendar.waitingAdd;
    if (!waiting) return undefined;
    const isWanted =
      waiting.edition === selectProgramme(getState())?.meta.edition &&
      Date.now() - waiting.since < ADD_WAITS_FOR;
    // Taken off first, so that a second return to the app does not report it twice.
    dispatch(addWaits(undefined));
    if (!isWanted) return undefined;
    const report = await dispatch(addToCalendar(waiting.keys, 'check'));
    if (report !== 'denied') return report;
    dispatch(addWaits(waiting));
    return undefined;
  };

/** Brings the entries and their records up to date. Never prompts, unless the user asked for it. */
export const refreshEntries =
  (access: 'ask' | 'check' = 'check'): AppThunk<Promise<'done' | Refusal>> =>
  async (dispatch, getState) => {
    const refresh = async (situation: Situation) => {
      const records = await reconcile(await survey(situation), situation.context, Date.now());
      dispatch(seen(situation, records));
      return 'done' as const;
    };
    const result = await dispatch(inTurn(refresh, access));
    const context = selectEntryContext(getState());
    if (result !== 'done' && context) {
      dispatch(seen({ context }, flagOutdated(selectRecords(getState()), context, Date.now())));
    }
    return result;
  };

/** The entries for a showing's key, as the calendar has them now. */
async function lookUp(situation: Situation, key: string) {
  const { entries, unreachable } = await survey(situation);
  const showing = situation.context.programme.showingByKey.get(key);
  const isIt = (entry: OwnEntry) =>
    showing && entry.showing
      ? entryKeyOf(entry.showing) === entryKeyOf(showing)
      : entry.marker.key === key;
  return {
    matches: entries.filter(isIt),
    rest: { entries: entries.filter(entry => !isIt(entry)), unreachable },
  };
}

export const removeFromCalendar =
  (key: string): AppThunk<Promise<'removed' | 'hidden' | Refusal>> =>
  (dispatch, getState) =>
    dispatch(
      inTurn(async situation => {
        const { matches, rest } = await lookUp(situation, key);
        for (const entry of matches) await entry.remove();
        dispatch(seen(situation, await reconcile(rest, situation.context, Date.now())));
        return selectRecord(getState(), key) ? 'hidden' : 'removed';
      }, 'ask'),
    );

/** Rewrites one showing's entry for another, so that the user's notes and alarms come along. */
export const moveEntry =
  (fromKey: string, toKey: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const move = async (situation: Situation): Promise<void> => {
      const showing = situation.context.programme.showingByKey.get(toKey);
      if (!showing) return;
      const { matches, rest } = await lookUp(situation, fromKey);
      // Last, so that an entry which the other showing already has is the one that stays.
      const entries = [...rest.entries, ...matches.map(entry => ({ ...entry, showing }))];
      dispatch(
        seen(situation, await reconcile({ ...rest, entries }, situation.context, Date.now())),
      );
    };
    await dispatch(inTurn(move, 'ask'));
    return !selectRecord(getState(), fromKey) && !!selectRecord(getState(), toKey);
  };

export const openEntry =
  (key: string): AppThunk<Promise<'closed' | Refusal>> =>
  async dispatch => {
    const found = await dispatch(inTurn(situation => lookUp(situation, key), 'ask'));
    if (typeof found === 'string') return found;
    // Outside the queue, since the user may stay there; they may also delete it there.
    const result = await found.matches[0]?.open().then(
      () => 'closed' as const,
      () => undefined,
    );
    await dispatch(refreshEntries());
    return result ?? 'failed';
  };

export const listCalendars = (
  access: 'ask' | 'check',
): AppThunk<Promise<CalendarInfo[] | Refusal>> =>
  inTurn(({ device }) => device.calendars(), access);
