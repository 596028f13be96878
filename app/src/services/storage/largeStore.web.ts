import { get, set } from 'idb-keyval';

import type { TextStore } from './textStore';

/** IndexedDB, because AsyncStorage on the web is localStorage, which holds about 5 MB. */
export const largeStore: TextStore = {
  read: async key => (await get<string>(key)) ?? null,
  write: (key, text) => set(key, text),
};
