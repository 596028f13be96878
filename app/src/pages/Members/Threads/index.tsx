import type { Thread } from '@foyer/core/members/messages';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { useThreadsInfiniteQuery } from '@/store/members/messages';
import { joinKnown } from '@/utils/joinKnown';

import { CARD, MemberLine } from '../shared/MemberLine';
import { useMembersNavigation, type MembersPageProps } from '../shared/navigation';
import { PagedList } from '../shared/PagedList';
import { LIST_REFRESH_MS, useKeptFresh } from '../shared/useKeptFresh';

const keyOf = (thread: Thread): string => thread.id;

export function ThreadsPage({ navigation }: MembersPageProps<'Threads'>): ReactNode {
  const strings = useStrings(contactStrings);
  const query = useThreadsInfiniteQuery();
  useKeptFresh(query, LIST_REFRESH_MS);

  return (
    <Page title={strings.messages} hasBack>
      <PagedList
        query={query}
        keyOf={keyOf}
        draw={thread => <ThreadCard thread={thread} />}
        empty={
          <EmptyState
            icon="chatbubbles-outline"
            title={strings.noThreads}
            text={strings.noThreadsText}
            action={{ label: strings.toDirectory, onPress: () => navigation.navigate('Directory') }}
          />
        }
      />
    </Page>
  );
}

function ThreadCard({ thread: { id, other, lastMessage, unread } }: { thread: Thread }): ReactNode {
  const strings = useStrings(contactStrings);
  const navigation = useMembersNavigation();
  const preview = lastMessage
    ? joinKnown([lastMessage.senderId !== other.userId && strings.you, lastMessage.body], ': ')
    : strings.nowContacts;

  return (
    <Touchable
      aria-label={joinKnown(
        [other.displayName, unread > 0 && strings.unread(unread), preview],
        ', ',
      )}
      onPress={() => navigation.navigate('Thread', { id })}
      style={CARD}
    >
      <MemberLine member={other} detail={preview}>
        {unread > 0 && (
          <View>
            <Badge tone="red" label={String(unread)} />
          </View>
        )}
      </MemberLine>
    </Touchable>
  );
}
