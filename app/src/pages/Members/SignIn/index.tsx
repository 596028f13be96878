import { SignInInput } from '@foyer/core/members/account';
import { useForm } from '@tanstack/react-form';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { PageScroll } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { accountStrings } from '@/i18n/members';
import type { Problem } from '@/services/members/calls';
import { signIn } from '@/store/members/account';
import { selectIsOffline } from '@/store/status';

import { checkedBy, submit } from '../shared/forms';
import { useMembersNavigation } from '../shared/navigation';
import { ProblemNotice } from '../shared/problems';
import { SubmitButton } from '../shared/SubmitButton';
import { EMAIL_INPUT, TextField } from '../shared/TextField';

export function SignIn(): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useMembersNavigation();
  const strings = useStrings(accountStrings);
  const passwordInput = useRef<TextInput>(null);
  const isOffline = useAppSelector(selectIsOffline);
  const hasExpired = useAppSelector(state => state.members.hasExpired);
  const [problem, setProblem] = useState<Problem | undefined>(hasExpired ? 'signedOut' : undefined);

  const form = useForm({
    defaultValues: { email: '', password: '' },
    ...checkedBy(SignInInput),
    async onSubmit({ value }) {
      setProblem(undefined);
      setProblem(await dispatch(signIn(value)));
    },
  });

  return (
    <PageScroll>
      <AppText color="secondary">{strings.intro}</AppText>
      <ProblemNotice failure={problem ?? (isOffline ? 'connection' : undefined)} />
      <form.Field name="email">
        {field => (
          <TextField
            field={field}
            label={strings.email}
            {...EMAIL_INPUT}
            enterKeyHint="next"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="password">
        {field => (
          <TextField
            ref={passwordInput}
            field={field}
            label={strings.password}
            secureTextEntry
            autoComplete="current-password"
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={() => submit(form)}
          />
        )}
      </form.Field>
      <SubmitButton form={form} label={strings.signIn} />
      <Button
        kind="text"
        label={strings.forgot}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </PageScroll>
  );
}
