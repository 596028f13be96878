import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useFeedback } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { profileStrings } from '@/i18n/members';
import { useDeleteProfileMutation } from '@/store/members/profiles';

import { ProblemNotice } from '../shared/problems';

export function DeleteButton({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const strings = useStrings(profileStrings);
  const { cancel } = useStrings(commonStrings);
  const { ask, notify } = useFeedback();
  const [deleteProfile, { error, isLoading }] = useDeleteProfileMutation();

  async function confirm(): Promise<void> {
    const answer = await ask({
      title: strings.deleteTitle,
      text: strings.deleteText,
      choices: [
        { answer: 'delete', label: strings.deleteConfirm },
        { answer: 'cancel', label: cancel },
      ],
    });
    if (answer !== 'delete' || (await deleteProfile()).error) return;
    notify({ text: strings.deleted });
    onDeleted();
  }

  return (
    <>
      <ProblemNotice failure={error} />
      <Button
        kind="text"
        label={strings.delete}
        isBusy={isLoading}
        onPress={() => void confirm()}
      />
    </>
  );
}
