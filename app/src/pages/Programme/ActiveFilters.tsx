import {
  countFilters,
  toggleValue,
  type Filters,
  type ListField,
} from '@foyer/core/programme/filters';
import { formatMinuteOfDay } from '@foyer/core/time/format';
import type { ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { ChipStrip } from '@/components/ChipStrip';
import { useStrings } from '@/hooks/useLanguage';
import { filterStrings } from '@/i18n/filters';

import { useFilterChoices } from './useFilterChoices';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** The chosen values above the list. A tap takes one off. */
export function ActiveFilters({ filters, onChange }: Props): ReactNode {
  const strings = useStrings(filterStrings);
  const choices = useFilterChoices();

  const chip = (key: string, label: string, without: Filters): ReactNode => (
    <Chip
      key={key}
      label={label}
      aria-label={strings.remove(label)}
      trailingIcon="close"
      onPress={() => onChange(without)}
    />
  );
  const chipsOf = (field: ListField): ReactNode =>
    choices[field]
      .filter(({ value }) => filters[field].includes(value))
      .map(({ value, label }) => chip(value, label, toggleValue(filters, field, value)));
  const times = describeTimes(filters, strings);

  return (
    <ChipStrip label={strings.active(countFilters(filters))}>
      {chipsOf('days')}
      {times && chip('time', times, { ...filters, from: undefined, to: undefined })}
      {chipsOf('venueIds')}
      {chipsOf('countries')}
      {chipsOf('sectionIds')}
    </ChipStrip>
  );
}

function describeTimes(filters: Filters, strings: typeof filterStrings.en): string | undefined {
  const [from, to] = [filters.from, filters.to].map(minute =>
    minute === undefined ? undefined : formatMinuteOfDay(minute),
  );
  if (from && to) return `${from}–${to}`;
  return from ? strings.fromTime(from) : to && strings.toTime(to);
}
