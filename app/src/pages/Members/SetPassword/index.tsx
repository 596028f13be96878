import { SetPasswordInput } from '@foyer/core/members/account';
import { useForm } from '@tanstack/react-form';
import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Page, PageScroll } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { accountStrings, problemStrings } from '@/i18n/members';
import type { Problem } from '@/services/members/calls';
import { setPassword } from '@/store/members/account';
import { tw } from '@/utils/tw';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { checkedBy, submit } from '../shared/forms';
import { useMembersNavigation, type MembersPageProps } from '../shared/navigation';
import { ProblemNotice } from '../shared/problems';
import { SubmitButton } from '../shared/SubmitButton';
import { TextField } from '../shared/TextField';

export function SetPasswordPage({ route }: MembersPageProps<'SetPassword'>): ReactNode {
  const token = route.params?.token ?? '';
  return (
    <AboveKeyboard>
      <Page title={useStrings(accountStrings).setPassword} hasBack>
        <PasswordForm key={token} token={token} />
      </Page>
    </AboveKeyboard>
  );
}

function PasswordForm({ token }: { token: string }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useMembersNavigation();
  const strings = useStrings(accountStrings);
  const { invalidLink } = useStrings(problemStrings);
  const [problem, setProblem] = useState<Problem>();
  const [showsTyping, setShowsTyping] = useState(false);

  const form = useForm({
    defaultValues: { token, password: '' },
    ...checkedBy(SetPasswordInput),
    async onSubmit({ value }) {
      const refusal = await dispatch(setPassword(value));
      if (refusal) setProblem(refusal);
      else navigation.popTo('MembersHome');
    },
  });

  if (!token || problem === 'invalidLink') {
    return (
      <EmptyState
        icon="link-outline"
        title={invalidLink}
        action={{ label: strings.newLink, onPress: () => navigation.replace('ForgotPassword') }}
      />
    );
  }
  return (
    <PageScroll>
      <AppText color="secondary">{strings.setPasswordIntro}</AppText>
      <form.Field name="password">
        {field => (
          <TextField
            field={field}
            label={strings.newPassword}
            secureTextEntry={!showsTyping}
            autoComplete="new-password"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            onSubmitEditing={() => submit(form)}
          />
        )}
      </form.Field>
      <Chip
        label={strings.showTyping}
        isSelected={showsTyping}
        onPress={() => setShowsTyping(!showsTyping)}
        style={tw`self-start`}
      />
      <ProblemNotice failure={problem} />
      <SubmitButton form={form} label={strings.savePassword} />
    </PageScroll>
  );
}
