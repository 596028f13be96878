import type { ReactNode } from 'react';

import { lazily } from '@/utils/lazily';

import { useSignIn } from './shared/useSignIn';

// A film's page must open even when this part of the app cannot be fetched.
const SalesBlock = lazily<{ filmId: string }>(() =>
  import('.').then(
    members => members.SalesBlock,
    () => () => null,
  ),
);

/** The place of Rights & Sales on a film's page. Only a member loads the code behind it. */
export function SalesSlot({ filmId }: { filmId: string }): ReactNode {
  const { token } = useSignIn();
  return token !== undefined && <SalesBlock key={token} filmId={filmId} />;
}
