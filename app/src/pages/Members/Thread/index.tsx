import { lastWithoutGap } from '@foyer/core/members/conversation';
import type { Message, Thread } from '@foyer/core/members/messages';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { isInBackground } from '@/services/foreground';
import { useMarkReadMutation, useMessagesQuery, useThreadQuery } from '@/store/members/messages';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { useMembersNavigation, type MembersPageProps } from '../shared/navigation';
import { NotLoaded } from '../shared/problems';
import { useAnswer } from '../shared/useAnswer';
import { useKeptFresh } from '../shared/useKeptFresh';
import { Composer } from './Composer';
import { Conversation } from './Conversation';

const NEW_MESSAGES_MS = 2_500;

export function ThreadPage({ route: { params } }: MembersPageProps<'Thread'>): ReactNode {
  const strings = useStrings(contactStrings);
  const threadQuery = useThreadQuery(params.id);
  const messagesQuery = useMessagesQuery(params.id);
  const thread = threadQuery.currentData;
  const messages = messagesQuery.currentData;
  useKeptFresh(messagesQuery, NEW_MESSAGES_MS);
  useReadMarks(thread, messages, messagesQuery.fulfilledTimeStamp);

  const loading = {
    error: threadQuery.error ?? messagesQuery.error,
    refetch: () => Promise.all([threadQuery.refetch(), messagesQuery.refetch()]),
  };
  return (
    <AboveKeyboard hasFixedFoot>
      <Page
        title={thread?.other.displayName ?? strings.messages}
        hasBack
        actions={thread && <ThreadActions thread={thread} />}
      >
        {thread && messages ? (
          <>
            <Conversation thread={thread} messages={messages} />
            <Composer key={thread.id} threadId={thread.id} failure={messagesQuery.error} />
          </>
        ) : (
          <NotLoaded query={loading} />
        )}
      </Page>
    </AboveKeyboard>
  );
}

/** Tells the server what has been on screen. A mark that is lost is sent with the next fetch. */
function useReadMarks(thread?: Thread, messages?: Message[], fetchedAt?: number): void {
  const [markRead] = useMarkReadMutation();
  const isFocused = useIsFocused();
  const marked = useRef<Record<string, number>>({});

  useEffect(() => {
    if (!thread || !messages || !isFocused || isInBackground()) return;
    const [threadId, upTo] = [thread.id, lastWithoutGap(messages)];
    if (upTo <= (marked.current[threadId] ?? 0)) return;
    void markRead({ threadId, upTo }).then(({ error }) => {
      if (!error) marked.current[threadId] = upTo;
    });
  }, [thread, messages, fetchedAt, isFocused, markRead]);
}

function ThreadActions({ thread }: { thread: Thread }): ReactNode {
  const strings = useStrings(contactStrings);
  const navigation = useMembersNavigation();
  const { answer } = useAnswer(thread);
  const { userId, visible } = thread.other;
  return (
    <>
      {visible && (
        <IconButton
          icon="person-circle-outline"
          label={strings.viewProfile}
          onPress={() => navigation.navigate('Member', { id: userId }, { pop: true })}
        />
      )}
      <IconButton
        icon="ban-outline"
        color="secondary"
        label={strings.endContact}
        onPress={() => void answer('decline').then(isDone => isDone && navigation.goBack())}
      />
    </>
  );
}
