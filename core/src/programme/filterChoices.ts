import { inLanguage, type Language } from '../language';
import { countryName } from '../names/names';
import { formatDay } from '../time/format';
import { countFilters, LIST_FIELDS, type Filters, type ListField } from './filters';
import { sortByName, venuesByName } from './nameOrder';
import type { Programme } from './programme';

export interface Choice {
  value: string;
  label: string;
}

export type FilterChoices = Record<ListField, Choice[]>;

/** What Detail Search offers: only values that occur in the programme. */
export function filterChoices(programme: Programme, language: Language): FilterChoices {
  const countries = new Set(programme.films.flatMap(film => film.countries));
  const sectionIds = new Set(programme.films.map(film => film.sectionId));
  return {
    days: programme.days.map(day => ({ value: day, label: formatDay(day, language, 'short') })),
    venueIds: venuesByName(programme)
      .filter(({ id }) => programme.showingsByVenue.has(id))
      .map(({ id, name }) => ({ value: id, label: name })),
    countries: sortByName(
      [...countries].map(code => ({ value: code, label: countryName(code, language) })),
      choice => choice.label,
    ),
    sectionIds: programme.sections
      .filter(({ id }) => sectionIds.has(id))
      .map(({ id, nameDe, nameEn }) => ({
        value: id,
        label: inLanguage(language, nameDe, nameEn),
      })),
  };
}

/** Without the values that a new programme has dropped, which nobody could see or take off. */
export function stillOffered(filters: Filters, programme: Programme): Filters {
  if (countFilters(filters) === 0) return filters;
  // The values are the same in both languages.
  const choices = filterChoices(programme, 'en');
  const kept = { ...filters };
  for (const field of LIST_FIELDS)
    kept[field] = filters[field].filter(value => choices[field].some(one => one.value === value));
  return kept;
}
