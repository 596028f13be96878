import { counted, defineStrings } from './strings';

export const programmeStrings = defineStrings({
  en: {
    search: 'Title or director',
    letterIndex: 'Letter index',
    jumpTo: (letter: string) => `Jump to ${letter}`,
    filmCount: (count: number) => counted(count, 'film', 'films'),
    noResultsTitle: 'Nothing found',
    noResultsText: 'Check the spelling, or try fewer words.',
    reset: 'Reset',
  },
  de: {
    search: 'Titel oder Regie',
    letterIndex: 'Buchstabenregister',
    jumpTo: letter => `Zu ${letter} springen`,
    filmCount: count => counted(count, 'Film', 'Filme'),
    noResultsTitle: 'Nichts gefunden',
    noResultsText: 'Prüfen Sie die Schreibweise oder versuchen Sie es mit weniger Wörtern.',
    reset: 'Zurücksetzen',
  },
});
