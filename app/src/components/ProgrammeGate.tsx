import type { ReactNode } from 'react';

import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { syncProgramme } from '@/store/sync';

import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { Skeleton } from './Skeleton';

interface Props {
  skeleton?: 'cards' | 'rows';
  /** For a page whose own frame depends on the programme: waits inside a plain frame instead. */
  isWholePage?: boolean;
  children: ReactNode;
}

/** Draws its children once there is a programme; until then a skeleton, or the way to retry. */
export function ProgrammeGate({ skeleton, isWholePage = false, children }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(commonStrings);
  const state = useAppSelector(({ programme, status }) => (programme.feed ? 'ready' : status.sync));
  if (state === 'ready') return children;

  const waiting =
    state === 'failed' ? (
      <EmptyState
        icon="cloud-offline-outline"
        title={strings.noProgrammeTitle}
        text={strings.noProgrammeText}
        action={{ label: strings.retry, onPress: () => void dispatch(syncProgramme()) }}
      />
    ) : (
      <Skeleton shape={skeleton} />
    );
  return isWholePage ? (
    <Page title="" hasBack>
      {waiting}
    </Page>
  ) : (
    waiting
  );
}
