import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { SectionBlock } from '@/components/SectionBlock';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';
import { salesStrings } from '@/i18n/members';
import { useFilmSalesQuery } from '@/store/members/sales';

import { CARD } from '../shared/MemberLine';
import { MembersData } from '../shared/MembersData';
import { isFinal, ProblemNotice } from '../shared/problems';
import { SalesFacts } from './SalesFacts';

export function SalesBlock({ filmId }: { filmId: string }): ReactNode {
  return (
    <MembersData>
      <FilmSales filmId={filmId} />
    </MembersData>
  );
}

/** Nothing is drawn for a film without sales data, nor while that is still unknown. */
function FilmSales({ filmId }: { filmId: string }): ReactNode {
  const { title } = useStrings(salesStrings);
  const { retry } = useStrings(commonStrings);
  const { currentData: sales, error, isFetching, refetch } = useFilmSalesQuery(filmId);
  if (isFinal(error) || (!sales && !error)) return null;

  return (
    <SectionBlock title={title}>
      {sales ? (
        <View style={CARD}>
          <SalesFacts sales={sales} />
        </View>
      ) : (
        <>
          <ProblemNotice failure={error} />
          <Button label={retry} isBusy={isFetching} onPress={() => void refetch()} />
        </>
      )}
    </SectionBlock>
  );
}
