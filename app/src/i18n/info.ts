import { defineStrings } from './strings';

export const infoStrings = defineStrings({
  en: {
    settings: 'Settings',
    language: 'Language',
    programme: 'Programme data',
    neverRefreshed: 'Not loaded yet',
    refresh: 'Refresh now',
    refreshed: {
      updated: 'The programme has been updated.',
      unchanged: 'The programme is up to date.',
      failed: 'The programme could not be refreshed. Check your connection and try again.',
    },
  },
  de: {
    settings: 'Einstellungen',
    language: 'Sprache',
    programme: 'Programmdaten',
    neverRefreshed: 'Noch nicht geladen',
    refresh: 'Jetzt aktualisieren',
    refreshed: {
      updated: 'Das Programm wurde aktualisiert.',
      unchanged: 'Das Programm ist auf dem neuesten Stand.',
      failed:
        'Das Programm konnte nicht aktualisiert werden. Prüfen Sie Ihre Verbindung und versuchen Sie es erneut.',
    },
  },
});
