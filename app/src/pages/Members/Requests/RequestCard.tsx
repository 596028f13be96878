import type { ContactRequest } from '@foyer/core/members/contacts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

import { CARD, MemberLine } from '../shared/MemberLine';
import { useMembersNavigation } from '../shared/navigation';
import { RequestActions } from '../shared/RequestActions';
import { useMoment } from '../shared/useMoment';

export function RequestCard({ request }: { request: ContactRequest }): ReactNode {
  const strings = useStrings(contactStrings);
  const navigation = useMembersNavigation();
  const moment = useMoment();
  const { other } = request;

  return (
    <View testID={`request-${request.id}`} style={CARD}>
      {other.visible ? (
        <Touchable
          aria-label={joinKnown([other.displayName, other.company], ', ')}
          onPress={() => navigation.navigate('Member', { id: other.userId })}
        >
          <MemberLine member={other} detail={other.company}>
            <Icon name="chevron-forward" size={18} color="secondary" />
          </MemberLine>
        </Touchable>
      ) : (
        <MemberLine member={other} detail={other.company} />
      )}
      {request.message !== '' && <AppText selectable>{request.message}</AppText>}
      <View style={tw`flex-row flex-wrap items-center gap-sm pb-xs`}>
        <Badge label={strings.statuses[request.status]} />
        <AppText variant="caption" color="secondary">
          {moment(request.createdAt)}
        </AppText>
      </View>
      <RequestActions request={request} />
    </View>
  );
}
