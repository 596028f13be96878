import { filmsAToZ } from '@foyer/core/programme/alphabet';
import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardColumns } from '@/components/FilmCard';
import { letteredRows, letterKey, renderGridRow } from '@/components/FilmGrid';
import { RowList, type RowListHandle } from '@/components/RowList';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { tw } from '@/utils/tw';

import { INDEX_WIDTH, LetterIndex } from './LetterIndex';
import type { ListPlace } from './useListPlace';

interface Props {
  place: ListPlace;
  whenEmpty: ReactNode;
}

export function AlphabetList({ place, whenEmpty }: Props): ReactNode {
  const programme = useProgramme();
  const language = useLanguage();
  const columns = useCardColumns();
  const list = useRef<RowListHandle>(null);
  const rows = useMemo(
    () => letteredRows(filmsAToZ(programme, language), columns),
    [programme, language, columns],
  );
  const letters = useMemo(
    () => rows.map(row => (row.type === 'letter' ? row.letter : '')).join(''),
    [rows],
  );
  const jump = useCallback((letter: string) => list.current?.jumpTo(letterKey(letter)), []);
  if (rows.length === 0) return whenEmpty;

  return (
    <View style={tw`flex-1`}>
      <RowList
        ref={list}
        rows={rows}
        renderItem={renderGridRow}
        paddingRight={INDEX_WIDTH}
        {...place}
      />
      <LetterIndex present={letters} onJump={jump} />
    </View>
  );
}
