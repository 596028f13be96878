import { inLanguage } from '@foyer/core/language';
import {
  listShowings,
  type Criteria,
  type GroupTopic,
  type ShowingView,
} from '@foyer/core/programme/views';
import { useMemo, type ReactNode } from 'react';

import { RowList } from '@/components/RowList';
import {
  headingRow,
  positionOfToday,
  renderShowingRow,
  type HeadingRow,
} from '@/components/showing/showingRows';
import { useDayTitle, useToday } from '@/hooks/useFestivalDay';
import { useLanguage } from '@/hooks/useLanguage';
import { useProgramme } from '@/hooks/useProgramme';
import { programmeStrings } from '@/i18n/programme';

import type { ListPlace } from './useListPlace';

interface Props {
  view: ShowingView;
  criteria: Criteria;
  place: ListPlace;
  whenEmpty: ReactNode;
}

/** Every view but A to Z: showings under the heading of their day, cinema or section. */
export function GroupedList({ view, criteria, place, whenEmpty }: Props): ReactNode {
  const programme = useProgramme();
  const language = useLanguage();
  const today = useToday();
  const dayTitle = useDayTitle();
  const groups = useMemo(
    () => listShowings(programme, view, criteria),
    [programme, view, criteria],
  );
  const rows = useMemo(() => {
    const headingOf = (topic: GroupTopic): HeadingRow => {
      if (topic.by === 'day') return headingRow(topic.day, dayTitle(topic.day));
      if (topic.by === 'venue') return headingRow(topic.venue.id, topic.venue.name);
      const { id = '', nameDe, nameEn } = topic.section ?? {};
      const name = inLanguage(language, nameDe, nameEn);
      return headingRow(id, name || programmeStrings[language].withoutSection);
    };
    return groups.flatMap(({ topic, showings }) => [headingOf(topic), ...showings]);
  }, [groups, language, dayTitle]);
  if (rows.length === 0) return whenEmpty;

  // Whoever looks for a title or picks days wants to see every result, past ones too.
  const startsAtTop = criteria.term !== '' || criteria.filters.days.length > 0;
  const days = groups.flatMap(({ topic }) => (topic.by === 'day' ? topic.day : []));
  return (
    <RowList
      rows={rows}
      renderItem={renderShowingRow}
      startAt={place.startAt ?? (startsAtTop ? undefined : positionOfToday(days, today))}
      onMoved={place.onMoved}
    />
  );
}
