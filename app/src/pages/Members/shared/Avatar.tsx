import type { MemberCard } from '@foyer/core/members/profile';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { colors, radius, space } from '@/constants/theme';
import { usePhotoQuery } from '@/store/members/profiles';

interface Props {
  member: Pick<MemberCard, 'displayName' | 'photoUrl'>;
  isLarge?: boolean;
}

function initialsOf(name: string): string {
  const letters = name.split(' ').map(word => [...word][0] ?? '');
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function Avatar({ member, isLarge = false }: Props): ReactNode {
  const { currentData: photo } = usePhotoQuery(member.photoUrl ?? skipToken);
  return (
    <View aria-hidden style={[styles.circle, isLarge && styles.large]}>
      {member.photoUrl && photo ? (
        <Image
          testID="member-photo"
          source={photo}
          recyclingKey={member.photoUrl}
          cachePolicy="none"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText variant={isLarge ? 'title' : 'bodyStrong'} allowFontScaling={false}>
          {initialsOf(member.displayName)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  large: { width: 88, height: 88 },
});
