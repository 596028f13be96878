import { defineStrings } from './strings';

export const eventStrings = defineStrings({
  en: { whenAndWhere: 'When and where' },
  de: { whenAndWhere: 'Wann und wo' },
});
