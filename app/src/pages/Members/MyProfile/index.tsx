import type { ReactNode } from 'react';

import { Page } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { profileStrings } from '@/i18n/members';
import { useMyProfileQuery } from '@/store/members/profiles';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { NotLoaded } from '../shared/problems';
import { ProfileForm } from './ProfileForm';

export function MyProfilePage(): ReactNode {
  const query = useMyProfileQuery();
  return (
    <AboveKeyboard>
      <Page title={useStrings(profileStrings).title} hasBack>
        {query.data ? <ProfileForm profile={query.data} /> : <NotLoaded query={query} />}
      </Page>
    </AboveKeyboard>
  );
}
