import type { ReactNode } from 'react';
import { View } from 'react-native';

import { tw } from '@/utils/tw';

import { AppText } from './AppText';

/** A headed part of a detail page. */
export function SectionBlock({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={tw`gap-sm`}>
      <AppText variant="heading" level={2} style={tw`pb-xs`}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
