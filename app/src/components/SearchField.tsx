import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET, typography } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { useSearchText } from '@/hooks/useSearchText';
import { commonStrings } from '@/i18n/common';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props {
  label: string;
  /** The query in force. Setting it to '' clears the field. */
  query: string;
  /** Called after a pause in typing. Must be the same function on each render. */
  onSearch: (query: string) => void;
  testID?: string;
}

export function SearchField({ label, query, onSearch, testID }: Props): ReactNode {
  const strings = useStrings(commonStrings);
  const [text, setText] = useSearchText(query, onSearch);
  return (
    <View style={styles.field}>
      <TextInput
        testID={testID}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={setText}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        cursorColor={colors.red}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="secondary" />
      </View>
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label={strings.clearSearch}
          onPress={() => setText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    width: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: TOUCH_TARGET,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
