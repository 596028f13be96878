import { REMINDER_CHOICES } from '@foyer/core/calendar/entry';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { calendarAdapter } from '@/services/calendar/adapter';
import { reminderChosen } from '@/store/calendar/slice';
import { tw } from '@/utils/tw';

import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { SectionBlock } from '../SectionBlock';
import { TargetCalendar } from './TargetCalendar';

/** The reminder and, on a phone, the calendar that new entries go into. */
export function CalendarSettings(): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(calendarStrings).settings;
  const reminder = useAppSelector(({ calendar }) => calendar.reminder);
  const isOnDevice = calendarAdapter.kind === 'device';

  return (
    <SectionBlock title={strings.heading}>
      {isOnDevice && <TargetCalendar />}
      <AppText variant="bodyStrong">{strings.reminder}</AppText>
      <View role="group" aria-label={strings.reminder} style={tw`flex-row flex-wrap gap-x-sm`}>
        {REMINDER_CHOICES.map(minutes => (
          <Chip
            key={minutes}
            label={strings.reminderChoice(minutes)}
            isSelected={minutes === reminder}
            onPress={() => dispatch(reminderChosen(minutes))}
          />
        ))}
      </View>
      <AppText variant="small" color="secondary">
        {strings.reminderHint} {isOnDevice ? strings.deviceHint : strings.fileHint}
      </AppText>
    </SectionBlock>
  );
}
