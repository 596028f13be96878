import { MINUTE } from '@foyer/core/time/clock';

import type { CalendarAdapter } from './types';

export const calendarAdapter: CalendarAdapter = {
  kind: 'file',
  save(name, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/calendar;charset=utf-8' }));
    link.download = name;
    link.click();
    // Safari reads the file only once the user has confirmed the download.
    setTimeout(() => URL.revokeObjectURL(link.href), 10 * MINUTE);
  },
};
