import { defineStrings } from './strings';

export const welcomeStrings = defineStrings({
  en: {
    ownName: 'English',
    title: 'Welcome to the festival',
    text: 'Choose your language. You can change it later under Info.',
  },
  de: {
    ownName: 'Deutsch',
    title: 'Willkommen beim Festival',
    text: 'Wählen Sie Ihre Sprache. Unter Info können Sie sie später ändern.',
  },
});
