import { characterCount } from '@foyer/core/members/fields';
import type { AnyFieldApi } from '@tanstack/react-form';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radius, space, typography } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { formStrings } from '@/i18n/members';
import { tw } from '@/utils/tw';

import type { Issue } from './forms';

interface Props extends TextInputProps {
  field: AnyFieldApi;
  label: string;
  /** Shows the label inside the empty field, where there is no room above it. */
  isCompact?: boolean;
  hint?: string;
  /** Shows a count. Longer text is refused rather than cut, so that nothing pasted is lost. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export const EMAIL_INPUT: TextInputProps = {
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

function wordsFor(issue: Issue, strings: typeof formStrings.en): string {
  if (issue.code === 'too_big') return strings.tooLong(Number(issue.maximum));
  if (issue.code !== 'too_small') return strings.notAnEmail;
  return issue.minimum === 1 ? strings.missing : strings.tooShort(Number(issue.minimum));
}

export function TextField({
  field,
  label,
  isCompact = false,
  hint,
  limit,
  style,
  ...rest
}: Props): ReactNode {
  const strings = useStrings(formStrings);
  const value: string = field.state.value;
  const issue: Issue | undefined = field.state.meta.errors[0];
  const count = characterCount(value);
  const showsCount = limit !== undefined && (!isCompact || count > limit * 0.9);

  return (
    <View style={tw`gap-xs`}>
      {(!isCompact || showsCount) && (
        <View aria-hidden style={tw`flex-row items-end gap-sm`}>
          <AppText variant="smallStrong" style={tw`flex-1`}>
            {isCompact ? '' : label}
          </AppText>
          {showsCount && (
            <AppText variant="caption" color={count > limit ? 'redText' : 'secondary'}>
              {`${count}/${limit}`}
            </AppText>
          )}
        </View>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={issue !== undefined}
        placeholder={isCompact ? label : undefined}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={field.handleChange}
        onBlur={field.handleBlur}
        keyboardAppearance="dark"
        cursorColor={colors.red}
        {...rest}
        style={[
          styles.input,
          rest.multiline && styles.lines,
          rest.multiline && !isCompact && styles.tall,
          issue && styles.refused,
          style,
        ]}
      />
      {issue && (
        <AppText role="alert" variant="small" color="redText">
          {wordsFor(issue, strings)}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="small" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    minHeight: space.xxl,
    paddingHorizontal: space.md,
    paddingVertical: space.md - space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.fill,
  },
  lines: { lineHeight: typography.bodyStrong.lineHeight },
  tall: { minHeight: 2.5 * space.xxl, textAlignVertical: 'top' },
  refused: { borderColor: colors.redText },
});
