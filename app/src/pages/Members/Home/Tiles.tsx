import type { Me } from '@foyer/core/members/account';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Icon, type IconName } from '@/components/Icon';
import { PageScroll } from '@/components/Page';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch } from '@/hooks/useStore';
import { accountStrings, contactStrings, profileStrings, salesStrings } from '@/i18n/members';
import { signOut } from '@/store/members/account';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

import { MemberLine } from '../shared/MemberLine';
import { useMembersNavigation } from '../shared/navigation';

export function Tiles({ me }: { me: Me }): ReactNode {
  const dispatch = useAppDispatch();
  const { navigate } = useMembersNavigation();
  const account = useStrings(accountStrings);
  const profile = useStrings(profileStrings);
  const contacts = useStrings(contactStrings);
  const sales = useStrings(salesStrings);
  const accreditation = `${account.accreditation[me.accreditationType]} ${me.edition}`;

  return (
    <PageScroll>
      <MemberLine member={me} detail={joinKnown([me.company, accreditation])} />
      <View style={tw`flex-row flex-wrap gap-sm`}>
        <Tile icon="person-outline" label={profile.title} onPress={() => navigate('MyProfile')} />
        <Tile
          icon="people-outline"
          label={profile.directory}
          onPress={() => navigate('Directory')}
        />
        <Tile
          icon="person-add-outline"
          label={contacts.requests}
          waiting={me.incomingRequests}
          onPress={() => navigate('Requests')}
        />
        <Tile
          icon="chatbubbles-outline"
          label={contacts.messages}
          waiting={me.unreadMessages}
          onPress={() => navigate('Threads')}
        />
        <Tile icon="briefcase-outline" label={sales.title} onPress={() => navigate('Sales')} />
        <Tile icon="log-out-outline" label={account.signOut} onPress={() => dispatch(signOut())} />
      </View>
    </PageScroll>
  );
}

interface TileProps {
  icon: IconName;
  label: string;
  waiting?: number;
  onPress: () => void;
}

function Tile({ icon, label, waiting = 0, onPress }: TileProps): ReactNode {
  const strings = useStrings(accountStrings);
  const news = waiting > 0 && strings.waiting(waiting);
  return (
    <Touchable aria-label={joinKnown([label, news], ', ')} onPress={onPress} style={styles.tile}>
      <View style={tw`flex-row flex-wrap justify-between gap-xs`}>
        <Icon name={icon} size={28} />
        {news && <Badge tone="red" label={news} />}
      </View>
      <AppText variant="smallStrong">{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: 104,
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.md - space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
});
