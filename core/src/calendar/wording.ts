import type { Language } from '../language';

const en = {
  cancelled: 'Cancelled: ',
  vanished: 'No longer in programme: ',
  moreFilms: (count: number) => `${count} more films`,
  press: 'Press screening',
  hall: 'Screen',
  director: 'Director',
  films: 'Films',
  subtitles: 'Subtitles',
  transport: 'Getting there',
  tickets: 'Tickets',
  film: 'About the film',
  event: 'About the event',
  keepMarker: 'The festival app keeps this entry up to date by the code below.',
};

const de: typeof en = {
  cancelled: 'Abgesagt: ',
  vanished: 'Nicht mehr im Programm: ',
  moreFilms: count => `${count} weitere Filme`,
  press: 'Pressevorführung',
  hall: 'Saal',
  director: 'Regie',
  films: 'Filme',
  subtitles: 'Untertitel',
  transport: 'Anfahrt',
  tickets: 'Tickets',
  film: 'Zum Film',
  event: 'Zur Veranstaltung',
  keepMarker: 'Über den folgenden Code hält die Festival-App diesen Termin aktuell.',
};

/** The words inside a calendar entry. */
export const WORDING: Record<Language, typeof en> = { de, en };
