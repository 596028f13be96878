import { describeFormer, hasMoved } from '@foyer/core/calendar/changes';
import type { Showing } from '@foyer/core/programme/showing';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useAppSelector, useAppStore } from '@/hooks/useStore';
import { calendarStrings } from '@/i18n/calendar';
import { selectFormer } from '@/store/calendar/selectors';
import { moveDismissed } from '@/store/calendar/slice';
import { selectPlanKey } from '@/store/favourites';
import { tw } from '@/utils/tw';

import { IconButton } from '../IconButton';
import { IconLine } from '../IconLine';

/** Says where a starred or calendared showing was before it moved, until dismissed. */
export function ChangeNotice({ showing }: { showing: Showing }): ReactNode {
  const { dispatch, getState } = useAppStore();
  const language = useLanguage();
  const strings = useStrings(calendarStrings);
  const was = useAppSelector(state => selectFormer(state, showing));
  if (!was || !hasMoved(was, showing)) return null;

  return (
    <View style={tw`flex-row items-center pl-sm rounded-md bg-ground`}>
      <View style={tw`flex-1 py-xs`}>
        <IconLine
          icon="time-outline"
          color="redText"
          text={strings.was(describeFormer(was, showing, language))}
        />
      </View>
      <IconButton
        icon="close"
        color="secondary"
        label={strings.dismissChange}
        onPress={() => dispatch(moveDismissed(selectPlanKey(getState(), showing)))}
      />
    </View>
  );
}
