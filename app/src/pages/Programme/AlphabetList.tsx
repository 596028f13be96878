import type { FiledFilm } from '@foyer/core/programme/alphabet';
import { useCallback, useMemo, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { useCardColumns } from '@/components/FilmCard';
import { gridRows, letterKey, renderGridRow } from '@/components/FilmGrid';
import { RowList, type RowListHandle } from '@/components/RowList';
import type { ListPosition } from '@/store/settings';
import { tw } from '@/utils/tw';

import { INDEX_WIDTH, LetterIndex } from './LetterIndex';

interface Props {
  films: readonly FiledFilm[];
  list: RefObject<RowListHandle | null>;
  startAt?: ListPosition;
  onMoved?: (position: ListPosition) => void;
}

export function AlphabetList({ films, list, ...position }: Props): ReactNode {
  const columns = useCardColumns();
  const rows = useMemo(() => gridRows(films, columns), [films, columns]);
  const letters = useMemo(
    () => rows.map(row => (row.type === 'letter' ? row.letter : '')).join(''),
    [rows],
  );
  const jump = useCallback((letter: string) => list.current?.jumpTo(letterKey(letter)), [list]);

  return (
    <View style={tw`flex-1`}>
      <RowList
        ref={list}
        rows={rows}
        renderItem={renderGridRow}
        paddingRight={INDEX_WIDTH}
        {...position}
      />
      <LetterIndex present={letters} onJump={jump} />
    </View>
  );
}
