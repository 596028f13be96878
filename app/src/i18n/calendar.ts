import { counted, defineStrings } from './strings';

export const calendarStrings = defineStrings({
  en: {
    add: 'Add to calendar',
    button: {
      absent: 'Calendar',
      present: 'In calendar',
      behind: 'Not updated',
      downloaded: 'Downloaded',
      downloadOutdated: 'Download again',
    },
    spoken: {
      absent: '',
      present: 'Already in calendar',
      behind: 'In calendar, but not updated',
      downloaded: 'Calendar file downloaded',
      downloadOutdated: 'Changed since your download',
    },
    chooseScreening: 'Choose a screening',
    screeningCount: (count: number) => counted(count, 'screening', 'screenings'),
    inCalendarCount: (count: number) => `${count} in calendar`,

    added: (calendar: string) => `Added to calendar “${calendar}”`,
    calendarGone: (gone: string) => `“${gone}” is no longer available.`,
    addFailed: 'Your calendar could not be reached. Please try again.',
    notOn: 'This is no longer on, so it was not added.',
    already: 'Already in calendar',
    alreadyText: (name: string, calendar: string) => `${name} is in your calendar “${calendar}”.`,
    open: 'Open in calendar',
    openFailed: 'The entry could not be opened.',
    remove: 'Remove from calendar',
    removed: 'Removed from calendar',
    removeFailed: 'The entry could not be removed.',
    hiddenTitle: 'Calendar is hidden',
    hiddenText: (calendar: string) =>
      `This entry was put in “${calendar}”. Show that calendar in your calendar app, then try again.`,
    behindTitle: 'Calendar entry is out of date',
    behindText: (name: string) =>
      `${name} has changed, and its entry could not be updated. We keep trying each time you open the app.`,
    updateNow: 'Update now',
    updated: 'Calendar updated',
    updateFailed: 'The entry still could not be updated.',
    alsoRemoveTitle: 'Remove from calendar too?',
    alsoRemoveText: (calendar: string) =>
      `It is no longer a favourite, but still has an entry in your calendar “${calendar}”.`,
    removeEntry: 'Remove entry',
    keepEntry: 'Keep entry',

    deniedTitle: 'Calendar access needed',
    deniedWhy:
      'With access, the app adds your screenings, avoids duplicates and updates them when the programme changes. Your other appointments are never changed or sent anywhere.',
    deniedHow: {
      ios: 'In Settings, choose Calendars, then Full Access.',
      android: 'In Settings, choose Permissions, then allow Calendar.',
    },
    openSettings: 'Open settings',
    notNow: 'Not now',
    settingsFailed: 'Settings could not be opened.',

    addAll: 'Add all to calendar',
    addedCount: (count: number) => `${count} added`,
    alreadyCount: (count: number) => `${count} already there`,
    failedCount: (count: number) => `${count} failed`,
    downloaded: (count: number) =>
      count === 1
        ? 'Calendar file downloaded. Open it to add the entry.'
        : `Calendar file with ${count} entries downloaded. Open it to add them.`,

    moved: 'Your calendar entry moved with it.',
    moveFailed: 'Your calendar still has the other screening.',
    fileNotMoved: 'Your calendar file is for the other screening.',
    was: (former: string) => `Changed: was ${former}`,
    dismissChange: 'Dismiss change notice',
    cancelledAfterDownload: 'If you imported its calendar file, delete that entry.',

    settings: {
      heading: 'Calendar',
      reminder: 'Reminder',
      reminderChoice: (minutes: number) => (minutes ? `${minutes} min` : 'None'),
      reminderHint: 'Before the start, for entries that you add from now on.',
      target: 'Add entries to',
      automatic: 'Default calendar',
      listFailed: 'Your calendars could not be read.',
      deviceHint: 'Entries follow programme changes whenever the app refreshes the programme.',
      fileHint:
        'In the browser, entries come as calendar files, which do not update by themselves.',
    },
  },
  de: {
    add: 'Zum Kalender hinzufügen',
    button: {
      absent: 'Kalender',
      present: 'Im Kalender',
      behind: 'Nicht aktuell',
      downloaded: 'Datei geladen',
      downloadOutdated: 'Erneut laden',
    },
    spoken: {
      absent: '',
      present: 'Bereits im Kalender',
      behind: 'Im Kalender, aber nicht aktuell',
      downloaded: 'Kalenderdatei geladen',
      downloadOutdated: 'Seit dem Download geändert',
    },
    chooseScreening: 'Vorstellung wählen',
    screeningCount: count => counted(count, 'Vorstellung', 'Vorstellungen'),
    inCalendarCount: count => `${count} im Kalender`,

    added: calendar => `Im Kalender „${calendar}“ eingetragen`,
    calendarGone: gone => `„${gone}“ ist nicht mehr verfügbar.`,
    addFailed: 'Ihr Kalender war nicht erreichbar. Bitte versuchen Sie es erneut.',
    notOn: 'Das findet nicht mehr statt und wurde daher nicht eingetragen.',
    already: 'Bereits im Kalender',
    alreadyText: (name, calendar) => `${name} steht in Ihrem Kalender „${calendar}“.`,
    open: 'Im Kalender öffnen',
    openFailed: 'Der Termin konnte nicht geöffnet werden.',
    remove: 'Aus dem Kalender entfernen',
    removed: 'Aus dem Kalender entfernt',
    removeFailed: 'Der Termin konnte nicht entfernt werden.',
    hiddenTitle: 'Kalender ist ausgeblendet',
    hiddenText: calendar =>
      `Dieser Termin wurde in „${calendar}“ eingetragen. Blenden Sie den Kalender in Ihrer Kalender-App ein und versuchen Sie es erneut.`,
    behindTitle: 'Termin ist nicht aktuell',
    behindText: name =>
      `${name} hat sich geändert, der Termin ließ sich aber nicht anpassen. Die App versucht es bei jedem Öffnen erneut.`,
    updateNow: 'Jetzt aktualisieren',
    updated: 'Kalender aktualisiert',
    updateFailed: 'Der Termin ließ sich weiterhin nicht aktualisieren.',
    alsoRemoveTitle: 'Auch aus dem Kalender entfernen?',
    alsoRemoveText: calendar =>
      `Der Favorit ist entfernt. Der Termin steht noch in Ihrem Kalender „${calendar}“.`,
    removeEntry: 'Termin entfernen',
    keepEntry: 'Termin behalten',

    deniedTitle: 'Kalenderzugriff nötig',
    deniedWhy:
      'Mit dem Zugriff trägt die App Ihre Vorstellungen ein, vermeidet doppelte Termine und passt sie bei Programmänderungen an. Ihre übrigen Termine werden nie verändert oder übertragen.',
    deniedHow: {
      ios: 'Wählen Sie in den Einstellungen „Kalender“ und dann „Voller Zugriff“.',
      android: 'Wählen Sie in den Einstellungen „Berechtigungen“ und lassen Sie „Kalender“ zu.',
    },
    openSettings: 'Einstellungen öffnen',
    notNow: 'Jetzt nicht',
    settingsFailed: 'Die Einstellungen konnten nicht geöffnet werden.',

    addAll: 'Alle in den Kalender',
    addedCount: count => `${count} eingetragen`,
    alreadyCount: count => `${count} schon vorhanden`,
    failedCount: count => `${count} fehlgeschlagen`,
    downloaded: count =>
      count === 1
        ? 'Kalenderdatei geladen. Öffnen Sie sie, um den Termin einzutragen.'
        : `Kalenderdatei mit ${count} Terminen geladen. Öffnen Sie sie, um die Termine einzutragen.`,

    moved: 'Der Kalendertermin wurde mit verschoben.',
    moveFailed: 'Im Kalender steht noch die andere Vorstellung.',
    fileNotMoved: 'Ihre Kalenderdatei gilt für die andere Vorstellung.',
    was: former => `Geändert: vorher ${former}`,
    dismissChange: 'Änderungshinweis ausblenden',
    cancelledAfterDownload: 'Falls Sie die Kalenderdatei importiert haben, löschen Sie den Termin.',

    settings: {
      heading: 'Kalender',
      reminder: 'Erinnerung',
      reminderChoice: minutes => (minutes ? `${minutes} Min.` : 'Keine'),
      reminderHint: 'Vor Beginn, für Termine, die Sie ab jetzt eintragen.',
      target: 'Termine eintragen in',
      automatic: 'Standardkalender',
      listFailed: 'Ihre Kalender konnten nicht gelesen werden.',
      deviceHint: 'Termine folgen Programmänderungen, sobald die App das Programm aktualisiert.',
      fileHint: 'Im Browser erhalten Sie Kalenderdateien. Sie aktualisieren sich nicht von selbst.',
    },
  },
});
