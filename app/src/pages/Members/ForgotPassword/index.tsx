import { ForgotPasswordInput } from '@foyer/core/members/account';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Page, PageScroll } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { accountStrings } from '@/i18n/members';
import type { Problem } from '@/services/members/calls';
import { askForPasswordLink } from '@/store/members/account';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { checkedBy, submit } from '../shared/forms';
import type { MembersPageProps } from '../shared/navigation';
import { ProblemNotice } from '../shared/problems';
import { SubmitButton } from '../shared/SubmitButton';
import { EMAIL_INPUT, TextField } from '../shared/TextField';

export function ForgotPasswordPage({ navigation }: MembersPageProps<'ForgotPassword'>): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(accountStrings);
  const [outcome, setOutcome] = useState<{ problem?: Problem; sentTo?: string }>({});

  const form = useForm({
    defaultValues: { email: '' },
    ...checkedBy(ForgotPasswordInput),
    async onSubmit({ value }) {
      const problem = await dispatch(askForPasswordLink(value));
      setOutcome(problem ? { problem } : { sentTo: value.email.trim() });
    },
  });

  return (
    <AboveKeyboard>
      <Page title={strings.forgot} hasBack>
        {outcome.sentTo ? (
          <EmptyState
            icon="mail-outline"
            title={strings.linkSentTitle}
            text={strings.linkSentText(outcome.sentTo)}
            action={{ label: strings.toSignIn, onPress: () => navigation.popTo('MembersHome') }}
          />
        ) : (
          <PageScroll>
            <AppText color="secondary">{strings.forgotIntro}</AppText>
            <form.Field name="email">
              {field => (
                <TextField
                  field={field}
                  label={strings.email}
                  {...EMAIL_INPUT}
                  enterKeyHint="send"
                  onSubmitEditing={() => submit(form)}
                />
              )}
            </form.Field>
            <ProblemNotice failure={outcome.problem} />
            <SubmitButton form={form} label={strings.sendLink} />
          </PageScroll>
        )}
      </Page>
    </AboveKeyboard>
  );
}
