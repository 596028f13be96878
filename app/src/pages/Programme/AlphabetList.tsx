import { nearestLetter } from '@foyer/core/programme/alphabet';
import { listFilms, type Criteria } from '@foyer/core/programme/views';
import { useCallback, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { useCardColumns } from '@/components/FilmCard';
import { gridRows, letterKey, renderGridRow } from '@/components/FilmGrid';
import { RowList, type RowListHandle } from '@/components/RowList';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { tw } from '@/utils/tw';

import { INDEX_WIDTH, LetterIndex } from './LetterIndex';
import type { ListPlace } from './useListPlace';

interface Props {
  criteria: Criteria;
  place: ListPlace;
  whenEmpty: ReactNode;
}

export function AlphabetList({ criteria, place, whenEmpty }: Props): ReactNode {
  const programme = useProgramme();
  const language = useLanguage();
  const columns = useCardColumns();
  const list = useRef<RowListHandle>(null);
  const rows = useMemo(
    () => gridRows(listFilms(programme, language, criteria), columns),
    [programme, language, criteria, columns],
  );
  const letters = useMemo(
    () => rows.map(row => (row.type === 'letter' ? row.letter : '')).join(''),
    [rows],
  );
  const shownLetters = useRef(letters);
  useEffect(() => void (shownLetters.current = letters), [letters]);
  const jump = useCallback(
    (letter: string) =>
      list.current?.jumpTo(letterKey(nearestLetter(letter, shownLetters.current))),
    [],
  );
  if (rows.length === 0) return whenEmpty;

  return (
    <View style={tw`flex-1`}>
      <RowList
        key={place.listKey}
        ref={list}
        rows={rows}
        renderItem={renderGridRow}
        paddingRight={INDEX_WIDTH}
        startAt={place.startAt}
        onMoved={place.onMoved}
      />
      <LetterIndex present={letters} onJump={jump} />
    </View>
  );
}
