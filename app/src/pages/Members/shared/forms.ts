import { usePreventRemove } from '@react-navigation/native';
import { revalidateLogic } from '@tanstack/react-form';
import type * as z from 'zod/mini';

import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { formStrings } from '@/i18n/members';

import { useMembersNavigation } from './navigation';

export type Issue = z.core.$ZodIssue;

/** Form options that apply the server's schema: on submit, and from then on with each change. */
export function checkedBy(schema: z.ZodMiniType) {
  return {
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic({ value }: { value: unknown }) {
        const issues = schema.safeParse(value).error?.issues;
        if (!issues) return undefined;
        const fields: Record<string, Issue> = {};
        for (const issue of issues) fields[String(issue.path[0])] ??= issue;
        return { fields };
      },
    },
  };
}

/** Enter, or a second tap, while the form is being sent does nothing. */
export function submit(form: { state: { isSubmitting: boolean }; handleSubmit(): unknown }): void {
  if (!form.state.isSubmitting) void form.handleSubmit();
}

/** Asks before the page is left with text that has not been saved or sent. */
export function useDiscardQuestion(hasUnsavedText: boolean): void {
  const navigation = useMembersNavigation();
  const { ask } = useFeedback();
  const strings = useStrings(formStrings);
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const answer = await ask({
      title: strings.discardTitle,
      choices: [
        { answer: 'stay', label: strings.keepEditing },
        { answer: 'discard', label: strings.discard },
      ],
    });
    if (answer === 'discard') navigation.dispatch(data.action);
  });
}
