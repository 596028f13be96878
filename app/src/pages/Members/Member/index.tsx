import type { ProfileView } from '@foyer/core/members/contacts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { FactRow } from '@/components/FactRow';
import { Page, PageScroll } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { accountStrings, contactStrings, profileStrings } from '@/i18n/members';
import { useMemberQuery } from '@/store/members/profiles';
import { tw } from '@/utils/tw';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { Avatar } from '../shared/Avatar';
import { CARD } from '../shared/MemberLine';
import type { MembersPageProps } from '../shared/navigation';
import { isFinal, NotLoaded } from '../shared/problems';
import { RequestActions } from '../shared/RequestActions';
import { LIST_REFRESH_MS, useKeptFresh } from '../shared/useKeptFresh';
import { RequestForm } from './RequestForm';

export function MemberPage({ route }: MembersPageProps<'Member'>): ReactNode {
  const query = useMemberQuery(route.params.id);
  const profile = isFinal(query.error) ? undefined : query.currentData;
  useKeptFresh(query, profile?.request?.status === 'pending' ? LIST_REFRESH_MS : undefined);
  return (
    <AboveKeyboard>
      <Page title={useStrings(profileStrings).profile} hasBack>
        {profile ? (
          <MemberDetail key={profile.userId} profile={profile} />
        ) : (
          <NotLoaded query={query} />
        )}
      </Page>
    </AboveKeyboard>
  );
}

function MemberDetail({ profile }: { profile: ProfileView }): ReactNode {
  const strings = useStrings(profileStrings);
  const { accreditation } = useStrings(accountStrings);
  const { statuses } = useStrings(contactStrings);
  const { request } = profile;

  return (
    <PageScroll>
      <View style={tw`flex-row items-center gap-md`}>
        <Avatar member={profile} isLarge />
        <View style={tw`flex-1 gap-sm`}>
          <AppText variant="heading" level={2}>
            {profile.displayName}
          </AppText>
          <Badge label={accreditation[profile.accreditationType]} />
        </View>
      </View>
      <View>
        <FactRow label={strings.company} value={profile.company} />
        <FactRow label={strings.role} value={profile.role} />
        <FactRow
          label={strings.categoriesLabel}
          value={profile.categories.map(category => strings.categories[category]).join(', ')}
        />
        <FactRow label={strings.phone} value={profile.phone} />
      </View>
      {profile.bio !== '' && <AppText selectable>{profile.bio}</AppText>}
      {request ? (
        <View style={CARD}>
          <Badge label={statuses[request.status]} />
          {request.message !== '' && <AppText variant="small">{request.message}</AppText>}
          <RequestActions request={request} />
        </View>
      ) : (
        <RequestForm toUserId={profile.userId} />
      )}
    </PageScroll>
  );
}
