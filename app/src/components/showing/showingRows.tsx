import type { Showing } from '@foyer/core/programme/showing';
import type { Day } from '@foyer/core/time/clock';
import { dayToOpen } from '@foyer/core/time/today';
import type { ReactElement } from 'react';

import type { ListPosition } from '@/store/settings';

import { RowHeading } from '../RowList';
import { ShowingRow } from './ShowingRow';

export interface HeadingRow {
  type: 'heading';
  key: string;
  text: string;
}

const headingKey = (id: string): string => `heading:${id}`;

export function headingRow(id: string, text: string): HeadingRow {
  return { type: 'heading', key: headingKey(id), text };
}

/** Where a list that has a heading for each of these days opens. */
export function positionOfToday(days: readonly Day[], today: Day): ListPosition {
  const day = dayToOpen(days, today);
  return { offset: 0, anchor: day && headingKey(day) };
}

/** For a RowList of showings under headings. */
export function renderShowingRow({ item }: { item: HeadingRow | Showing }): ReactElement {
  return 'type' in item ? (
    <RowHeading text={item.text} />
  ) : (
    <ShowingRow showing={item} placement="list" />
  );
}
