import { DIRECTIONS, type ContactRequest, type Direction } from '@foyer/core/members/contacts';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipSwitch } from '@/components/ChipStrip';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { useStrings } from '@/hooks/useLanguage';
import { contactStrings } from '@/i18n/members';
import { useRequestsInfiniteQuery } from '@/store/members/contacts';
import { tw } from '@/utils/tw';

import type { MembersPageProps } from '../shared/navigation';
import { PagedList } from '../shared/PagedList';
import { LIST_REFRESH_MS, useKeptFresh } from '../shared/useKeptFresh';
import { RequestCard } from './RequestCard';

const keyOf = (request: ContactRequest): string => request.id;

export function RequestsPage({ navigation }: MembersPageProps<'Requests'>): ReactNode {
  const strings = useStrings(contactStrings);
  const [direction, setDirection] = useState<Direction>('incoming');
  const query = useRequestsInfiniteQuery({ direction });
  useKeptFresh(query, LIST_REFRESH_MS);

  return (
    <Page title={strings.requests} hasBack>
      <View style={tw`pb-sm`}>
        <ChipSwitch
          label={strings.requests}
          choices={DIRECTIONS.map(value => ({ value, label: strings.directions[value] }))}
          chosen={direction}
          onChoose={setDirection}
        />
      </View>
      <PagedList
        query={query}
        keyOf={keyOf}
        draw={request => <RequestCard request={request} />}
        empty={
          <EmptyState
            icon="person-add-outline"
            title={strings.noRequests[direction]}
            text={strings.noRequestsText[direction]}
            action={{ label: strings.toDirectory, onPress: () => navigation.navigate('Directory') }}
          />
        }
      />
    </Page>
  );
}
