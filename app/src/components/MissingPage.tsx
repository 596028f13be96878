import { useEffect, type ReactNode } from 'react';

import { useStrings } from '@/hooks/useLanguage';
import { useGoToProgramme } from '@/hooks/useOpenPage';
import { useAppDispatch } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { syncProgramme } from '@/store/sync';

import { EmptyState } from './EmptyState';
import { Page } from './Page';

/** For a link to something that the programme does not have. */
export function MissingPage(): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(commonStrings);
  const goToProgramme = useGoToProgramme();
  // The link may be newer than the saved programme.
  useEffect(() => void dispatch(syncProgramme()), [dispatch]);

  return (
    <Page title="" hasBack>
      <EmptyState
        icon="film-outline"
        title={strings.missingTitle}
        text={strings.missingText}
        action={{ label: strings.toProgramme, onPress: goToProgramme }}
      />
    </Page>
  );
}
