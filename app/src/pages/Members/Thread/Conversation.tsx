import type { Message, Thread } from '@foyer/core/members/messages';
import { memo, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type NativeScrollEvent } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { colors, radius, space } from '@/constants/theme';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { useLoadEarlierMutation } from '@/store/members/messages';
import { tw } from '@/utils/tw';

import { ProblemNotice } from '../shared/problems';
import { useMoment } from '../shared/useMoment';

const NEAR_THE_END = 80;

/** Stays at the newest message, unless the reader has scrolled up to older ones. */
export function Conversation({
  thread,
  messages,
}: {
  thread: Thread;
  messages: Message[];
}): ReactNode {
  const strings = useStrings(contactStrings);
  const scroller = useRef<ScrollView>(null);
  const place = useRef({ top: 0, isAtEnd: true, height: 0, oldest: 0, newest: '' });
  const [loadEarlier, earlier] = useLoadEarlierMutation();
  const oldest = messages[0]?.position ?? 1;
  const newest = messages[messages.length - 1];

  function noteScrolling({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) {
    const below = contentSize.height - layoutMeasurement.height - contentOffset.y;
    // Content that grows moves the end away, too, without the reader having left it.
    if (below < NEAR_THE_END) place.current.isAtEnd = true;
    else if (contentOffset.y < place.current.top) place.current.isAtEnd = false;
    place.current.top = contentOffset.y;
  }

  function keepPlace(height = place.current.height): void {
    const before = place.current;
    place.current = { ...before, height, oldest, newest: newest?.id ?? '' };
    const hasJustWritten = newest?.id !== before.newest && newest?.senderId !== thread.other.userId;
    if (oldest < before.oldest) {
      scroller.current?.scrollTo({ y: before.top + height - before.height, animated: false });
    } else if (before.isAtEnd || hasJustWritten) scroller.current?.scrollToEnd({ animated: false });
  }

  const bubble = (key: string, senderId: string, body: string, sentAt?: string): ReactNode =>
    body !== '' && (
      <Bubble
        key={key}
        body={body}
        sentAt={sentAt}
        sender={senderId === thread.other.userId ? thread.other.displayName : undefined}
      />
    );

  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      onScroll={event => noteScrolling(event.nativeEvent)}
      scrollEventThrottle={16}
      onContentSizeChange={(_width, height) => keepPlace(height)}
      onLayout={() => keepPlace()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow justify-end gap-sm px-md py-sm`}
    >
      {oldest > 1 ? (
        <>
          <ProblemNotice failure={earlier.error} />
          <Button
            label={strings.earlier}
            isBusy={earlier.isLoading}
            onPress={() => void loadEarlier({ threadId: thread.id, before: oldest })}
          />
        </>
      ) : (
        <>
          {bubble('request', thread.fromUserId, thread.message, thread.createdAt)}
          {bubble('reply', thread.toUserId, thread.reply)}
          <AppText variant="caption" color="secondary" style={tw`text-center py-xs`}>
            {strings.nowContacts}
          </AppText>
        </>
      )}
      {messages.map(({ id, senderId, body, sentAt }) => bubble(id, senderId, body, sentAt))}
    </ScrollView>
  );
}

interface BubbleProps {
  body: string;
  sentAt?: string;
  /** Left out for the member's own message. */
  sender?: string;
}

const Bubble = memo(function Bubble({ body, sentAt, sender }: BubbleProps): ReactNode {
  const { you } = useStrings(contactStrings);
  const moment = useMoment();
  return (
    <View
      accessible
      role="group"
      aria-label={`${sender ?? you}: ${body}`}
      style={[styles.bubble, sender === undefined ? styles.own : styles.other]}
    >
      <AppText selectable>{body}</AppText>
      {sentAt !== undefined && (
        <AppText variant="caption" color="secondary">
          {moment(sentAt)}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '85%',
    gap: space.xs,
    paddingHorizontal: space.md - space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radius.sm, backgroundColor: colors.well },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.card,
  },
});
