import type { SerializedError } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconLine } from '@/components/IconLine';
import { Skeleton } from '@/components/Skeleton';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { problemStrings } from '@/i18n/members';
import type { Problem } from '@/services/members/calls';
import { tw } from '@/utils/tw';

export type Failure = Problem | SerializedError | undefined;

export const problemOf = (failure: Failure): Problem | undefined =>
  typeof failure === 'object' ? 'server' : failure;

/** Asking again will not help: the record is gone, or closed to this member. */
export const isFinal = (failure: Failure): boolean =>
  failure === 'notFound' || failure === 'blocked' || failure === 'notContacts';

const iconOf = (problem: Problem) =>
  problem === 'connection' ? 'cloud-offline-outline' : 'alert-circle-outline';

/** A failure, beside content that stays. */
export function ProblemNotice({
  failure,
  style,
}: {
  failure: Failure;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const strings = useStrings(problemStrings);
  const problem = problemOf(failure);
  if (!problem) return null;
  return (
    <View role="alert" style={[tw`px-md py-sm rounded-md bg-card`, style]}>
      <IconLine icon={iconOf(problem)} color="redText" text={strings[problem]} />
    </View>
  );
}

/** In place of content that has not come: its outline, or the reason and a way to try again. */
export function NotLoaded({
  query,
}: {
  query: { error?: Failure; refetch(): PromiseLike<unknown> };
}): ReactNode {
  const strings = useStrings(problemStrings);
  const { retry } = useStrings(commonStrings);
  const problem = problemOf(query.error);
  const [isRetrying, setIsRetrying] = useState(false);
  if (!problem || isRetrying) return <Skeleton />;

  const tryAgain = (): void => {
    setIsRetrying(true);
    void query.refetch().then(() => setIsRetrying(false));
  };
  return (
    <EmptyState
      icon={iconOf(problem)}
      title={strings[problem]}
      action={isFinal(problem) ? undefined : { label: retry, onPress: tryAgain }}
    />
  );
}
