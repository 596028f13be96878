import { CATEGORIES, type Profile } from '@foyer/core/members/profile';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ChipSwitch } from '@/components/ChipStrip';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { Page } from '@/components/Page';
import { SearchField } from '@/components/SearchField';
import { Touchable } from '@/components/Touchable';
import { useStrings } from '@/hooks/useLanguage';
import { profileStrings } from '@/i18n/members';
import { useDirectoryInfiniteQuery, type DirectoryFilter } from '@/store/members/profiles';
import { joinKnown } from '@/utils/joinKnown';
import { tw } from '@/utils/tw';

import { CARD, MemberLine } from '../shared/MemberLine';
import type { MembersPageProps } from '../shared/navigation';
import { PagedList } from '../shared/PagedList';

const keyOf = (profile: Profile): string => profile.userId;

export function DirectoryPage({ navigation }: MembersPageProps<'Directory'>): ReactNode {
  const strings = useStrings(profileStrings);
  const [q, setQ] = useState('');
  const [company, setCompany] = useState('');
  const [category, setCategory] = useState<DirectoryFilter['category']>('');
  const query = useDirectoryInfiniteQuery({ q, company, category });

  const reset = (): void => [setQ, setCompany, setCategory].forEach(set => set(''));
  const empty =
    q || company || category ? (
      <EmptyState
        icon="search-outline"
        title={strings.noMatch}
        action={{ label: strings.reset, onPress: reset }}
      />
    ) : (
      <EmptyState icon="people-outline" title={strings.nobodyTitle} text={strings.nobodyText} />
    );

  return (
    <Page title={strings.directory} hasBack>
      <View style={tw`gap-sm px-md`}>
        <SearchField label={strings.search} query={q} onSearch={setQ} />
        <SearchField label={strings.company} query={company} onSearch={setCompany} />
      </View>
      <View style={tw`py-xs`}>
        <ChipSwitch
          label={strings.categoriesLabel}
          choices={[
            { value: '', label: strings.allCategories },
            ...CATEGORIES.map(value => ({ value, label: strings.categories[value] })),
          ]}
          chosen={category}
          onChoose={setCategory}
        />
      </View>
      <PagedList
        query={query}
        keyOf={keyOf}
        empty={empty}
        draw={profile => {
          const detail = joinKnown([profile.role, profile.company]);
          return (
            <Touchable
              aria-label={joinKnown([profile.displayName, detail], ', ')}
              onPress={() => navigation.navigate('Member', { id: profile.userId })}
              style={CARD}
            >
              <MemberLine member={profile} detail={detail}>
                <Icon name="chevron-forward" size={18} color="secondary" />
              </MemberLine>
            </Touchable>
          );
        }}
      />
    </Page>
  );
}
