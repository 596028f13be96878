import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowList } from '@/components/RowList';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { tw } from '@/utils/tw';

import { NotLoaded, ProblemNotice, type Failure } from './problems';

interface Props<Item> {
  query: {
    currentData?: { pages: Item[][] };
    error?: Failure;
    hasNextPage: boolean;
    isFetching: boolean;
    fetchNextPage(): unknown;
    refetch(): PromiseLike<unknown>;
  };
  /** Must be the same function on each render. */
  keyOf: (item: Item) => string;
  draw: (item: Item) => ReactElement;
  empty: ReactNode;
}

/** A list from the server, with its loading, empty and failed states. */
export function PagedList<Item>({ query, keyOf, draw, empty }: Props<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch);
  const pages = query.currentData?.pages;
  const rows = useMemo(() => {
    // An item can slip from one page to the next while the pages load.
    const items = new Map(pages?.flat().map(item => [keyOf(item), item]));
    return [...items].map(([key, item]) => ({ key, type: 'item', item }));
  }, [pages, keyOf]);

  if (!pages || (rows.length === 0 && query.error)) return <NotLoaded query={query} />;
  if (rows.length === 0) return empty;

  return (
    <>
      <ProblemNotice failure={query.error} style={tw`mx-md mb-sm`} />
      <RowList
        rows={rows}
        renderItem={({ item: row }) => <View style={tw`pb-sm`}>{draw(row.item)}</View>}
        onEndReached={() => void (query.hasNextPage && loadMore(query))}
        refreshControl={refreshControl}
      />
    </>
  );
}

/** The next page is not asked for while the list is being refreshed, so this waits its turn. */
async function loadMore<Item>(query: Props<Item>['query']): Promise<void> {
  if (query.isFetching) await query.refetch();
  query.fetchNextPage();
}
