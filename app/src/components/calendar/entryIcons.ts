import type { EntryState } from '@/store/calendar/selectors';

import type { IconName } from '../Icon';

export const ENTRY_ICONS: Record<EntryState, IconName> = {
  absent: 'calendar-outline',
  present: 'checkmark-circle',
  behind: 'alert-circle',
  downloaded: 'download-outline',
  downloadOutdated: 'refresh',
};
