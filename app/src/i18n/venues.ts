import { counted, defineStrings } from './strings';

export const venueStrings = defineStrings({
  en: {
    emptyTitle: 'No venues yet',
    screenings: (count: number) => counted(count, 'screening', 'screenings'),
    events: (count: number) => counted(count, 'event', 'events'),
    daySwitch: 'Day',
    nothingToday: 'Nothing is on here today.',
    nothingAtAll: 'Nothing has been announced here yet.',
  },
  de: {
    emptyTitle: 'Noch keine Spielorte',
    screenings: count => counted(count, 'Vorstellung', 'Vorstellungen'),
    events: count => counted(count, 'Event', 'Events'),
    daySwitch: 'Tag',
    nothingToday: 'Heute läuft hier nichts.',
    nothingAtAll: 'Für diesen Ort ist noch nichts angekündigt.',
  },
});
