import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { tw } from '@/utils/tw';

export function Field({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} style={tw`gap-xs`}>
      <AppText variant="bodyStrong" level={3}>
        {title}
      </AppText>
      {children}
    </View>
  );
}
