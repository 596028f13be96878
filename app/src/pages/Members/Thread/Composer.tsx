import { LIMITS } from '@foyer/core/members/fields';
import { MessageInput } from '@foyer/core/members/messages';
import { nanoid } from '@reduxjs/toolkit';
import { useForm, useStore } from '@tanstack/react-form';
import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { colors, space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { useSendMessageMutation } from '@/store/members/messages';
import { tw } from '@/utils/tw';

import { checkedBy, submit, useDiscardQuestion } from '../shared/forms';
import { ProblemNotice, type Failure } from '../shared/problems';
import { TextField } from '../shared/TextField';

const MOST_LINES = 5;
const CHARACTERS_PER_LINE = 28;

// A phone's field grows by itself; a browser's must be told its number of lines.
function linesFor(text: string): number | undefined {
  if (Platform.OS !== 'web') return undefined;
  const lines = text.split('\n').map(line => 1 + Math.floor(line.length / CHARACTERS_PER_LINE));
  return Math.min(
    MOST_LINES,
    lines.reduce((sum, count) => sum + count),
  );
}

/** `failure` is the thread's own, shown here unless sending has one. */
export function Composer({ threadId, failure }: { threadId: string; failure: Failure }): ReactNode {
  const strings = useStrings(contactStrings);
  const [send, sending] = useSendMessageMutation();
  // A send that seemed to fail may have arrived. With the same id, the server posts it once.
  const unconfirmed = useRef<MessageInput>(undefined);

  const form = useForm({
    defaultValues: { body: '' },
    ...checkedBy(MessageInput),
    async onSubmit({ value: { body }, formApi }) {
      if (unconfirmed.current?.body !== body.trim()) {
        unconfirmed.current = { body: body.trim(), clientId: nanoid() };
      }
      if ((await send({ threadId, ...unconfirmed.current })).error) return;
      unconfirmed.current = undefined;
      // What was typed while the message was on its way stays.
      const typed = formApi.getFieldValue('body');
      formApi.reset();
      if (typed !== body) {
        formApi.setFieldValue('body', typed.startsWith(body) ? typed.slice(body.length) : typed);
      }
    },
  });
  const hasText = useStore(form.store, ({ values }) => values.body.trim() !== '');
  useDiscardQuestion(hasText);

  return (
    <View style={[tw`gap-sm px-md pt-sm`, { paddingBottom: useBottomInset() + space.sm }]}>
      <ProblemNotice failure={sending.error ?? failure} />
      <View style={tw`flex-row items-end gap-sm`}>
        <View style={tw`flex-1`}>
          <form.Field name="body">
            {field => (
              <TextField
                field={field}
                label={strings.message}
                isCompact
                multiline
                numberOfLines={linesFor(field.state.value)}
                limit={LIMITS.message}
                style={styles.input}
              />
            )}
          </form.Field>
        </View>
        <IconButton
          icon="arrow-up"
          label={strings.send}
          aria-busy={sending.isLoading}
          disabled={!hasText || sending.isLoading}
          onPress={() => submit(form)}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 3 * space.xxl },
  send: { width: space.xxl, height: space.xxl, backgroundColor: colors.red },
});
