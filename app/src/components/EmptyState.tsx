import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { space } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { tw } from '@/utils/tw';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  text?: string;
  action?: { label: string; onPress: () => void };
}

/** Fills a page that has nothing to show, and says what to do next. */
export function EmptyState({ icon, title, text, action }: Props): ReactNode {
  const paddingBottom = useBottomInset() + space.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`grow items-center justify-center gap-md p-xl`, { paddingBottom }]}
    >
      <Icon name={icon} size={space.xxl} color="secondary" />
      <AppText variant="subheading" level={2} style={tw`text-center max-w-full`}>
        {title}
      </AppText>
      {text !== undefined && (
        <AppText color="secondary" style={tw`text-center max-w-full`}>
          {text}
        </AppText>
      )}
      {action && <Button kind="primary" {...action} style={tw`mt-sm`} />}
    </ScrollView>
  );
}
