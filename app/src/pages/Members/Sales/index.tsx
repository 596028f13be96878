import type { SalesListing } from '@foyer/core/members/sales';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { SearchField } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { useLanguage, useStrings } from '@/hooks/useLanguage';
import { useOpenPage } from '@/hooks/useOpenPage';
import { profileStrings, salesStrings } from '@/i18n/members';
import { useSalesInfiniteQuery } from '@/store/members/sales';
import { tw } from '@/utils/tw';

import { CARD } from '../shared/MemberLine';
import { PagedList } from '../shared/PagedList';
import { SalesFacts } from './SalesFacts';

const keyOf = (listing: SalesListing): string => listing.filmId;

export function SalesPage(): ReactNode {
  const strings = useStrings(salesStrings);
  const { reset } = useStrings(profileStrings);
  const [q, setQ] = useState('');
  const query = useSalesInfiniteQuery({ q, language: useLanguage() });

  const empty = q ? (
    <EmptyState
      icon="search-outline"
      title={strings.noMatch}
      action={{ label: reset, onPress: () => setQ('') }}
    />
  ) : (
    <EmptyState icon="briefcase-outline" title={strings.nothingTitle} text={strings.nothingText} />
  );

  return (
    <Page title={strings.title} hasBack>
      <View style={tw`px-md pb-sm`}>
        <SearchField label={strings.search} query={q} onSearch={setQ} />
      </View>
      <PagedList
        query={query}
        keyOf={keyOf}
        draw={listing => <SalesCard listing={listing} />}
        empty={empty}
      />
    </Page>
  );
}

function SalesCard({ listing }: { listing: SalesListing }): ReactNode {
  const openPage = useOpenPage();
  return (
    <Touchable onPress={() => openPage('Film', { id: listing.filmId })} style={CARD}>
      <View style={tw`flex-row items-center gap-sm`}>
        <AppText variant="subheading" style={tw`flex-1`}>
          {listing.title}
        </AppText>
        <Icon name="chevron-forward" size={18} color="redText" />
      </View>
      {/* Text that can be selected would swallow the tap on Android. */}
      <View style={{ pointerEvents: 'none' }}>
        <SalesFacts sales={listing} />
      </View>
    </Touchable>
  );
}
