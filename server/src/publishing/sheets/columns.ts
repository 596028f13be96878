import {
  choice,
  decimal,
  identifier,
  minutes,
  names,
  text,
  wholeNumber,
  yesNo,
} from '../../tables/cells';
import { moment } from '../../tables/moments';
import { countries, language, languages } from '../../tables/places';
import { optional, required, type Column } from '../../tables/table';

/** `titleDe` and `titleEn`, also headed "Titel (deutsch)", "English title" and the like. */
function inBothLanguages<Key extends string>(key: Key, ...otherWords: string[]) {
  const column = (...tags: string[]) =>
    optional(
      text,
      ...[key, ...otherWords].flatMap(word => tags.flatMap(tag => [word + tag, tag + word])),
    );
  return {
    [`${key}De`]: column('de', 'deutsch', 'deutscher', 'german'),
    [`${key}En`]: column('en', 'englisch', 'englischer', 'english'),
  } as Record<`${Key}${'De' | 'En'}`, Column<string | undefined>>;
}

const id = required(identifier);
const order = optional(wholeNumber, 'Reihenfolge');
const titles = inBothLanguages('title', 'Titel');

export const TIMES = {
  date: optional(moment, 'day', 'Datum', 'Tag'),
  startsAt: required(moment, 'start', 'starts', 'start time', 'time', 'Beginn', 'Uhrzeit'),
  endsAt: optional(moment, 'end', 'ends', 'end time', 'Ende'),
};

const scheduling = {
  venueId: required(identifier, 'venue', 'cinema', 'Spielstätte', 'Kino', 'Ort'),
  ...TIMES,
  ticketUrl: optional(text, 'tickets', 'ticket link'),
  status: optional(
    choice({
      scheduled: ['geplant'],
      soldOut: ['ausverkauft'],
      cancelled: ['canceled', 'abgesagt', 'entfällt', 'fällt aus'],
    }),
  ),
};

/** Each table's columns, under the feed's names, and what its sheet may be called. */
export const SHEETS = {
  meta: {
    names: ['festival', 'meta'],
    columns: {
      edition: required(wholeNumber, 'Ausgabe', 'Jahrgang'),
      festivalName: optional(text, 'name'),
      timeZone: optional(text, 'Zeitzone'),
    },
  },
  films: {
    names: ['films', 'Filme'],
    columns: {
      id,
      titleOriginal: required(text, 'original title', 'title', 'Originaltitel', 'Titel'),
      ...titles,
      sortTitle: optional(text, 'Sortiertitel'),
      originalLanguage: optional(language, 'language', 'Originalsprache', 'Sprache'),
      directors: optional(names, 'director', 'Regie'),
      countries: optional(countries, 'country', 'Länder', 'Land'),
      year: optional(wholeNumber, 'Jahr'),
      runtimeMin: optional(minutes, 'runtime', 'minutes', 'Länge', 'Laufzeit', 'Minuten'),
      sectionId: optional(identifier, 'section', 'Sektion'),
      premiere: optional(
        choice({
          world: ['world premiere', 'Welt', 'Weltpremiere'],
          international: ['international premiere', 'internationale Premiere'],
          european: ['European premiere', 'Europa', 'Europapremiere', 'europäische Premiere'],
          german: ['German premiere', 'Deutschland', 'Deutschlandpremiere', 'deutsche Premiere'],
          none: ['no', 'keine', 'nein', '-'],
        }),
      ),
      ageRating: optional(text, 'FSK', 'Altersfreigabe'),
      ...inBothLanguages('synopsis', 'Inhalt'),
      stillUrl: optional(text, 'still', 'Bild'),
      stillCredit: optional(text, 'Bildnachweis'),
      websiteUrl: optional(text, 'website', 'Webseite'),
      socialUrl: optional(text, 'social', 'social media'),
    },
  },
  screenings: {
    names: ['screenings', 'Vorstellungen', 'Vorführungen'],
    columns: {
      id,
      filmId: required(identifier, 'film'),
      ...scheduling,
      isPress: optional(yesNo, 'press', 'Presse'),
      hall: optional(text, 'Saal'),
      subtitles: optional(languages, 'Untertitel'),
      ...inBothLanguages('note', 'Hinweis'),
      slotId: optional(identifier, 'slot', 'Block'),
    },
  },
  events: {
    names: ['events', 'Veranstaltungen'],
    columns: {
      id,
      type: optional(
        choice({ panel: ['Podium'], party: [], gala: [], other: ['Sonstiges'] }),
        'Typ',
        'Art',
      ),
      ...titles,
      ...inBothLanguages('description', 'Beschreibung'),
      ...scheduling,
    },
  },
  sections: {
    names: ['sections', 'Sektionen'],
    columns: { id, ...inBothLanguages('name'), order },
  },
  venues: {
    names: ['venues', 'Spielstätten', 'Kinos'],
    columns: {
      id,
      name: required(text),
      addressText: optional(text, 'address', 'Adresse'),
      lat: optional(decimal, 'latitude', 'Breitengrad'),
      lng: optional(decimal, 'lon', 'longitude', 'Längengrad'),
      transitText: optional(text, 'transit', 'transit DE', 'Anfahrt', 'Anfahrt DE'),
      transitTextEn: optional(text, 'transit EN', 'Anfahrt EN'),
      accessText: optional(text, 'access', 'access DE', 'Zugang', 'Zugang DE'),
      accessTextEn: optional(text, 'access EN', 'Zugang EN'),
    },
  },
  infoPages: {
    names: ['info pages', 'info', 'Infoseiten'],
    columns: { id, ...titles, ...inBothLanguages('body', 'Text'), order },
  },
};

export type SheetKey = keyof typeof SHEETS;
export const SHEET_KEYS = Object.keys(SHEETS) as SheetKey[];
