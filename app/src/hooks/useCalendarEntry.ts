import { showingTitle, type Showing } from '@foyer/core/programme/showing';
import { formatDateTime } from '@foyer/core/time/format';
import { Platform } from 'react-native';

import { calendarStrings } from '@/i18n/calendar';
import { commonStrings } from '@/i18n/common';
import { calendarAdapter } from '@/services/calendar/adapter';
import { openEntry, refreshEntries, removeFromCalendar } from '@/store/calendar/entries';
import { selectRecord, selectUnwantedRecord } from '@/store/calendar/selectors';

import { useFeedback } from './useFeedback';
import { useLanguage, useStrings } from './useLanguage';
import { useAppStore } from './useStore';

/** A `key` is a showing's, which may have left the programme. */
export interface CalendarEntryActions {
  /** Says that the entry is there, and offers to open or remove it. */
  offerChoices(showing: Showing): Promise<void>;
  /** True if the entry is gone. */
  remove(key: string): Promise<boolean>;
  /** For after un-starring: asks about the entry, if there is one. */
  offerRemoval(key: string): Promise<void>;
  /** True if the user left for Settings, or closed the dialog without declining. */
  explainAccess(): Promise<boolean>;
  explainHidden(calendarName: string): Promise<void>;
}

/** The dialogs about an entry that already exists, and about access to the calendar. */
export function useCalendarEntry(): CalendarEntryActions {
  const { dispatch, getState } = useAppStore();
  const { ask, notify } = useFeedback();
  const language = useLanguage();
  const strings = useStrings(calendarStrings);
  const close = { answer: 'close', label: useStrings(commonStrings).close } as const;

  const explainAccess = async (): Promise<boolean> => {
    const answer = await ask({
      title: strings.deniedTitle,
      text: `${strings.deniedWhy}\n\n${strings.deniedHow[Platform.OS === 'ios' ? 'ios' : 'android']}`,
      choices: [
        { answer: 'settings', label: strings.openSettings },
        { answer: 'decline', label: strings.notNow },
      ],
    });
    if (answer === 'settings' && calendarAdapter.kind === 'device') {
      calendarAdapter.openSettings().catch(() => notify({ text: strings.settingsFailed }));
    }
    return answer !== 'decline';
  };

  const explainHidden = async (calendarName: string): Promise<void> => {
    await ask({
      title: strings.hiddenTitle,
      text: strings.hiddenText(calendarName),
      choices: [close],
    });
  };

  const remove = async (key: string): Promise<boolean> => {
    const result = await dispatch(removeFromCalendar(key));
    if (result === 'denied') void explainAccess();
    else if (result === 'hidden')
      void explainHidden(selectRecord(getState(), key)?.calendarName ?? '');
    else notify({ text: result === 'removed' ? strings.removed : strings.removeFailed });
    return result === 'removed';
  };

  const open = async (key: string): Promise<void> => {
    const result = await dispatch(openEntry(key));
    if (result === 'denied') await explainAccess();
    if (result === 'failed') notify({ text: strings.openFailed });
  };

  const update = async (key: string): Promise<void> => {
    if ((await dispatch(refreshEntries('ask'))) === 'denied') await explainAccess();
    else
      notify({
        text: selectRecord(getState(), key)?.isBehind ? strings.updateFailed : strings.updated,
      });
  };

  return {
    remove,
    explainAccess,
    explainHidden,
    async offerChoices(showing) {
      const { key, wallStart } = showing;
      const name = `${showingTitle(showing, language)} (${formatDateTime(wallStart, language)})`;
      const record = selectRecord(getState(), key);
      if (!record) return;
      const { isBehind, calendarName } = record;
      const answer = await ask({
        title: isBehind ? strings.behindTitle : strings.already,
        text: isBehind ? strings.behindText(name) : strings.alreadyText(name, calendarName),
        choices: [
          isBehind
            ? { answer: 'update', label: strings.updateNow }
            : { answer: 'open', label: strings.open },
          { answer: 'remove', label: strings.remove },
          close,
        ],
      });
      if (answer && answer !== 'close') await { update, open, remove }[answer](key);
    },
    async offerRemoval(key) {
      const record = selectUnwantedRecord(getState(), key);
      if (!record) return;
      const answer = await ask({
        title: strings.alsoRemoveTitle,
        text: strings.alsoRemoveText(record.calendarName),
        choices: [
          { answer: 'remove', label: strings.removeEntry },
          { answer: 'keep', label: strings.keepEntry },
        ],
      });
      if (answer === 'remove') await remove(key);
    },
  };
}
