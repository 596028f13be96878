import { TIME_STEPS } from '@foyer/core/programme/filters';
import { formatMinuteOfDay } from '@foyer/core/time/format';
import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { colors, radius, space, TOUCH_TARGET, typography } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { filterStrings } from '@/i18n/filters';
import { tw } from '@/utils/tw';

interface Props {
  label: string;
  /** After midnight; undefined for no bound. */
  minute: number | undefined;
  onChange: (minute: number | undefined) => void;
}

// Values are the times as text, because a browser's select hands back nothing else.
const TIMES = TIME_STEPS.map(formatMinuteOfDay);
const ANY = 'any';

/** A wheel on iOS, a menu on Android and in a browser. */
export function TimePicker({ label, minute, onChange }: Props): ReactNode {
  const strings = useStrings(filterStrings);
  return (
    <View style={tw`flex-1 gap-xs`}>
      <AppText variant="small" color="secondary" aria-hidden>
        {label}
      </AppText>
      <View style={styles.well}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={minute === undefined ? ANY : formatMinuteOfDay(minute)}
          onValueChange={time => onChange(TIME_STEPS[TIMES.indexOf(time)])}
          dropdownIconColor={colors.secondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          <Picker.Item value={ANY} label={strings.anyTime} />
          {TIMES.map(time => (
            <Picker.Item key={time} value={time} label={time} />
          ))}
        </Picker>
        {Platform.OS === 'web' && (
          <View style={styles.arrow}>
            <Icon name="chevron-down" size={16} color="secondary" />
          </View>
        )}
      </View>
    </View>
  );
}

const { fontFamily, fontSize } = typography.body;

const BROWSER_SELECT: object = {
  fontFamily,
  fontSize,
  minHeight: TOUCH_TARGET,
  paddingHorizontal: space.md,
  borderWidth: 0,
  borderRadius: radius.md,
  backgroundColor: colors.well,
  appearance: 'none',
};

const styles = StyleSheet.create({
  well: {
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  picker: { color: colors.text, ...(Platform.OS === 'web' && BROWSER_SELECT) },
  wheel: { fontFamily, fontSize, height: 3 * TOUCH_TARGET, color: colors.text },
  arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' },
});
