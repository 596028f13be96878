import { RequestInput } from '@foyer/core/members/contacts';
import { LIMITS } from '@foyer/core/members/fields';
import { useForm, useStore } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { useSendRequestMutation } from '@/store/members/contacts';

import { checkedBy, useDiscardQuestion } from '../shared/forms';
import { ProblemNotice } from '../shared/problems';
import { SubmitButton } from '../shared/SubmitButton';
import { TextField } from '../shared/TextField';

export function RequestForm({ toUserId }: { toUserId: string }): ReactNode {
  const strings = useStrings(contactStrings);
  const { notify } = useFeedback();
  const [send, { error, isSuccess }] = useSendRequestMutation();

  const form = useForm({
    defaultValues: { toUserId, message: '' },
    ...checkedBy(RequestInput),
    async onSubmit({ value }) {
      if (!(await send(value)).error) notify({ text: strings.requestSent });
    },
  });
  const hasText = useStore(form.store, ({ values }) => values.message.trim() !== '');
  useDiscardQuestion(hasText && !isSuccess);

  return (
    <>
      <form.Field name="message">
        {field => (
          <TextField
            field={field}
            label={strings.requestMessage}
            multiline
            limit={LIMITS.requestMessage}
          />
        )}
      </form.Field>
      <ProblemNotice failure={error} />
      <SubmitButton form={form} label={strings.sendRequest} />
    </>
  );
}
