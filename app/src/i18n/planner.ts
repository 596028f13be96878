import { defineStrings } from './strings';

export const plannerStrings = defineStrings({
  en: {
    empty: 'No favourites yet – tap the star on any screening',
    vanished: 'No longer in programme',
    remove: 'Remove',
    removed: (title: string) => `${title} removed from your plan`,
  },
  de: {
    empty: 'Noch keine Favoriten – tippen Sie bei einer Vorstellung auf den Stern',
    vanished: 'Nicht mehr im Programm',
    remove: 'Entfernen',
    removed: title => `${title} aus Ihrem Plan entfernt`,
  },
});
