import {
  defaultCalendar,
  findChosen,
  usableCalendars,
  type CalendarInfo,
} from '@foyer/core/calendar/target';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCalendarEntry } from '@/hooks/useCalendarEntry';
import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { listCalendars } from '@/store/calendar/entries';
import { calendarChosen } from '@/store/calendar/slice';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Sheet } from '../Sheet';
import { Touchable, type TouchableProps } from '../Touchable';

/** The setting for which calendar gets new entries. It asks for access only when opened. */
export function TargetCalendar(): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(calendarStrings).settings;
  const { notify } = useFeedback();
  const { explainAccess } = useCalendarEntry();
  const chosen = useAppSelector(({ calendar }) => calendar.chosen);
  const [calendars, setCalendars] = useState<CalendarInfo[]>();

  const open = async (): Promise<void> => {
    const listed = await dispatch(listCalendars('ask'));
    if (listed === 'denied') await explainAccess();
    else if (listed === 'failed') notify({ text: strings.listFailed });
    else setCalendars(listed);
  };
  const choice = (calendar: CalendarInfo | undefined, isChecked: boolean) => ({
    role: 'radio' as const,
    'aria-checked': isChecked,
    icon: isChecked ? ('radio-button-on' as const) : ('radio-button-off' as const),
    onPress: () => {
      dispatch(calendarChosen(calendar));
      setCalendars(undefined);
    },
  });
  const current = calendars && chosen && findChosen(calendars, chosen);

  return (
    <>
      <Line
        title={strings.target}
        detail={chosen?.name ?? strings.automatic}
        icon="chevron-forward"
        onPress={() => void open()}
      />
      {calendars && (
        <Sheet title={strings.target} onClose={() => setCalendars(undefined)}>
          <View role="radiogroup" style={tw`gap-sm`}>
            <Line
              title={strings.automatic}
              detail={defaultCalendar(calendars)?.name}
              {...choice(undefined, !current)}
            />
            {usableCalendars(calendars).map(calendar => (
              <Line
                key={calendar.id}
                title={calendar.name}
                detail={calendar.account}
                {...choice(calendar, calendar === current)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

interface LineProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail: string | undefined;
  icon: IconName;
}

function Line({ title, detail, icon, ...rest }: LineProps): ReactNode {
  return (
    <Touchable
      aria-label={joinKnown([title, detail], ': ')}
      {...rest}
      style={tw`flex-row items-center gap-md p-md rounded-lg bg-card`}
    >
      <View style={tw`flex-1`}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!detail && (
          <AppText variant="small" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      <Icon name={icon} color={rest['aria-checked'] ? 'redText' : 'secondary'} />
    </Touchable>
  );
}
