import { useStore, type AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

import { submit } from './forms';

export function SubmitButton({ form, label }: { form: AnyFormApi; label: string }): ReactNode {
  const isSubmitting = useStore(form.store, state => state.isSubmitting);
  return <Button kind="primary" label={label} isBusy={isSubmitting} onPress={() => submit(form)} />;
}
