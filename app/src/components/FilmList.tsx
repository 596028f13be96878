import type { Film } from '@foyer/core/feed/schema';
import { useMemo, type ReactNode } from 'react';
import { FlatList, useWindowDimensions } from 'react-native';

import { useStrings } from '@/hooks/useLanguage';
import { useListFrame } from '@/hooks/useListFrame';
import { programmeStrings } from '@/i18n/programme';
import { tw } from '@/utils/tw';

import { AppText } from './AppText';
import { useCardColumns } from './FilmCard';
import { gridRows, renderGridRow, type GridRow } from './FilmGrid';
import { RowList } from './RowList';

const FEW_FILMS = 60;
const SCREEN_HEIGHT_PER_ROW = 200;

/** Some films as one grid, under their count. */
export function FilmList({ films }: { films: readonly Film[] }): ReactNode {
  const strings = useStrings(programmeStrings);
  const columns = useCardColumns();
  const rows = useMemo(() => gridRows(films, columns), [films, columns]);
  return (
    <>
      <AppText role="status" variant="small" color="secondary" style={tw`px-md py-sm`}>
        {strings.filmCount(films.length)}
      </AppText>
      {films.length <= FEW_FILMS ? (
        <ShortGrid rows={rows} />
      ) : (
        <RowList rows={rows} renderItem={renderGridRow} />
      )}
    </>
  );
}

/** A few rows gain nothing from recycling, and appear sooner without being measured for it. */
function ShortGrid({ rows }: { rows: GridRow[] }): ReactNode {
  const screenful = Math.ceil(useWindowDimensions().height / SCREEN_HEIGHT_PER_ROW);
  return (
    <FlatList
      data={rows}
      renderItem={renderGridRow}
      initialNumToRender={screenful}
      windowSize={3}
      {...useListFrame()}
    />
  );
}
