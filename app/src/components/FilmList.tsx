import type { Film } from '@foyer/core/feed/schema';
import { useMemo, type ReactNode } from 'react';

import { useStrings } from '@/hooks/useLanguage';
import { programmeStrings } from '@/i18n/programme';
import { tw } from '@/utils/tw';

import { AppText } from './AppText';
import { useCardColumns } from './FilmCard';
import { gridRows, renderGridRow } from './FilmGrid';
import { RowList } from './RowList';

/** Some films as one grid, under their count. */
export function FilmList({ films }: { films: readonly Film[] }): ReactNode {
  const strings = useStrings(programmeStrings);
  const columns = useCardColumns();
  const rows = useMemo(
    () =>
      gridRows(
        films.map(film => ({ film })),
        columns,
      ),
    [films, columns],
  );
  return (
    <>
      <AppText role="status" variant="small" color="secondary" style={tw`px-md py-sm`}>
        {strings.filmCount(films.length)}
      </AppText>
      <RowList rows={rows} renderItem={renderGridRow} />
    </>
  );
}
