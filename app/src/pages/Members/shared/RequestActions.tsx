import type { ContactRequest, RequestAction } from '@foyer/core/members/contacts';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { tw } from '@/utils/tw';

import { useMembersNavigation } from './navigation';
import { useAnswer } from './useAnswer';

/** What the member can do about a request in its present state. */
export function RequestActions({ request }: { request: ContactRequest }): ReactNode {
  const strings = useStrings(contactStrings);
  const navigation = useMembersNavigation();
  const { answer, running } = useAnswer(request);

  if (request.status === 'accepted') {
    return (
      <Button
        icon="chatbubble-outline"
        label={strings.write}
        onPress={() => navigation.navigate('Thread', { id: request.id }, { pop: true })}
      />
    );
  }
  if (request.status !== 'pending') return null;

  const isIncoming = request.fromUserId === request.other.userId;
  const actions: RequestAction[] = isIncoming ? ['accept', 'decline'] : ['withdraw'];
  return (
    <View style={tw`flex-row flex-wrap gap-sm`}>
      {actions.map(action => (
        <Button
          key={action}
          kind={action === 'accept' ? 'primary' : 'secondary'}
          label={strings.actions[action]}
          isBusy={running === action}
          onPress={() => void answer(action)}
          style={tw`grow`}
        />
      ))}
    </View>
  );
}
