import type { MemberCard } from '@foyer/core/members/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { tw } from '@/utils/tw';

import { Avatar } from './Avatar';

export const CARD = tw`gap-sm p-md rounded-lg bg-card`;

interface Props {
  member: Pick<MemberCard, 'displayName' | 'photoUrl'>;
  detail: string;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

/** A member's picture and name, with a grey line beneath. */
export function MemberLine({ member, detail, children }: Props): ReactNode {
  return (
    <View style={tw`flex-row items-center gap-md`}>
      <Avatar member={member} />
      <View style={tw`flex-1`}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {member.displayName}
        </AppText>
        {detail !== '' && (
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
