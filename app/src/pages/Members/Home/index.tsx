import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Skeleton } from '@/components/Skeleton';
import { useStrings } from '@/hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { commonStrings } from '@/i18n/common';
import { accountStrings, problemStrings } from '@/i18n/members';
import { accreditationRetried } from '@/store/members/signIn';
import { signOut } from '@/store/members/account';
import { useMeQuery } from '@/store/members/profiles';
import { tw } from '@/utils/tw';

import { AboveKeyboard } from '../shared/AboveKeyboard';
import { NotLoaded } from '../shared/problems';
import { LIST_REFRESH_MS, useKeptFresh } from '../shared/useKeptFresh';
import { SignIn } from '../SignIn';
import { Tiles } from './Tiles';

export function HomePage(): ReactNode {
  const { token, isNotAccredited } = useAppSelector(state => state.members);
  if (isNotAccredited) return <NotAccredited />;
  if (token) return <SignedInHome key={token} />;
  return (
    <AboveKeyboard>
      <Frame>
        <SignIn />
      </Frame>
    </AboveKeyboard>
  );
}

function SignedInHome(): ReactNode {
  const isConnected = useAppSelector(state => state.status.isConnected);
  const query = useMeQuery();
  useKeptFresh(query, LIST_REFRESH_MS);

  const error = isConnected ? query.error : 'connection';
  if (error) {
    return (
      <Frame offersSignOut>
        <NotLoaded query={{ error, refetch: query.refetch }} />
      </Frame>
    );
  }
  return <Frame>{query.data ? <Tiles me={query.data} /> : <Skeleton />}</Frame>;
}

function NotAccredited(): ReactNode {
  const dispatch = useAppDispatch();
  const { retry } = useStrings(commonStrings);
  return (
    <Frame offersSignOut>
      <EmptyState
        icon="id-card-outline"
        title={useStrings(problemStrings).notAccredited}
        text={useStrings(accountStrings).notAccreditedText}
        action={{ label: retry, onPress: () => dispatch(accreditationRetried()) }}
      />
    </Frame>
  );
}

function Frame({
  offersSignOut = false,
  children,
}: {
  offersSignOut?: boolean;
  children: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  const strings = useStrings(accountStrings);
  return (
    <Page
      title={useStrings(commonStrings).tabs.members}
      actions={
        offersSignOut && (
          <Button
            kind="text"
            label={strings.signOut}
            onPress={() => dispatch(signOut())}
            style={tw`mr-md`}
          />
        )
      }
    >
      {children}
    </Page>
  );
}
