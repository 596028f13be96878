import { LIMITS } from '@foyer/core/members/fields';
import { ProfileInput, type Profile } from '@foyer/core/members/profile';
import { useForm, useStore } from '@tanstack/react-form';
import { useEffect, useState, type ReactNode } from 'react';

import { PageScroll } from '@/components/Page';
import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { profileStrings } from '@/i18n/members';
import { useSaveProfileMutation } from '@/store/members/profiles';

import { checkedBy, useDiscardQuestion } from '../shared/forms';
import { useMembersNavigation } from '../shared/navigation';
import { ProblemNotice } from '../shared/problems';
import { SubmitButton } from '../shared/SubmitButton';
import { TextField } from '../shared/TextField';
import { CategoryChoice, VisibilitySwitch } from './choices';
import { DeleteButton } from './DeleteButton';
import { PhotoChoice } from './PhotoChoice';

function valuesOf({ displayName, company, role, bio, categories, visible, phone = '' }: Profile) {
  return { displayName, company, role, bio, categories, visible, phone };
}

export function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const strings = useStrings(profileStrings);
  const navigation = useMembersNavigation();
  const { notify } = useFeedback();
  const [save, saving] = useSaveProfileMutation();
  const [saved, setSaved] = useState(() => valuesOf(profile));
  const [isDeleted, setIsDeleted] = useState(false);

  const form = useForm({
    defaultValues: saved,
    ...checkedBy(ProfileInput),
    // The field at fault may be far above the button.
    onSubmitInvalid: () => notify({ text: strings.checkFields }),
    async onSubmit({ value }) {
      if ((await save(value)).error) return;
      setSaved(value);
      notify({ text: strings.saved });
    },
  });
  const isChanged = useStore(
    form.store,
    ({ values }) => JSON.stringify(values) !== JSON.stringify(saved),
  );
  useDiscardQuestion(isChanged && !isDeleted);
  useEffect(() => {
    if (isDeleted) navigation.popTo('MembersHome');
  }, [isDeleted, navigation]);

  return (
    <PageScroll>
      <PhotoChoice profile={profile} />
      <form.Field name="visible">
        {field => <VisibilitySwitch value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="displayName">
        {field => <TextField field={field} label={strings.name} autoComplete="name" />}
      </form.Field>
      <form.Field name="company">
        {field => <TextField field={field} label={strings.company} autoComplete="organization" />}
      </form.Field>
      <form.Field name="role">
        {field => <TextField field={field} label={strings.role} />}
      </form.Field>
      <form.Field name="bio">
        {field => <TextField field={field} label={strings.bio} multiline limit={LIMITS.bio} />}
      </form.Field>
      <form.Field name="categories">
        {field => <CategoryChoice value={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="phone">
        {field => (
          <TextField
            field={field}
            label={strings.phone}
            hint={strings.phoneHint}
            inputMode="tel"
            autoComplete="tel"
          />
        )}
      </form.Field>
      <ProblemNotice failure={saving.error} />
      <SubmitButton form={form} label={strings.save} />
      <DeleteButton onDeleted={() => setIsDeleted(true)} />
    </PageScroll>
  );
}
