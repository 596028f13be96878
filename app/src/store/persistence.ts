import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { persistReducer, REHYDRATE, type PersistedState } from 'redux-persist';

import { smallStore } from '@/services/storage/smallStore';
import type { TextStore } from '@/services/storage/textStore';

import { storageReported, type StorageProblem } from './status';

export interface Format {
  name: string;
  version: number;
  /** By version: turns the state of the version before into this one's. */
  migrations?: Record<number, (older: object) => object>;
  store?: TextStore;
  /** Can be fetched again, so a copy that cannot be read may be written over. */
  isCache?: boolean;
  /** Each browser tab goes its own way until it is reloaded. */
  isPerTab?: boolean;
}

interface Saved {
  version: number;
  state: object;
}

const READ_RETRY_DELAYS_MS = [50, 200, 600];

/**
 * redux-persist with what it lacks: after a failed read it would save the initial state over the
 * user's data, and it would rewrite everything at each start.
 */
export function persisted<State extends object>(
  format: Format,
  reducer: Reducer<State>,
  dispatch: (action: UnknownAction) => void,
): Reducer<State> {
  const { name, version, store = smallStore } = format;
  const key = `foyer:${name}`;
  const report = (problem?: StorageProblem): void => dispatch(storageReported({ name, problem }));

  let onDevice: object | undefined = reducer(undefined, { type: 'initial' });
  let isLocked = false;
  let writes = Promise.resolve();

  const getStoredState = async (): Promise<object | undefined> => {
    try {
      const text = await readPatiently(store, key);
      if (text === null) return undefined;
      const saved = parse(text);
      if (!saved) {
        if (!format.isCache) await store.write(`${key}.damaged`, text);
        return undefined;
      }
      const state = migrate(saved, format);
      onDevice = saved.version === version ? state : undefined;
      return state;
    } catch {
      isLocked = !format.isCache;
      if (isLocked) report('unreadable');
      return undefined;
    }
  };

  const save = async (state: object): Promise<void> => {
    if (isLocked || shallowEqual(state, onDevice)) return;
    try {
      await store.write(key, JSON.stringify({ version, state } satisfies Saved));
      onDevice = state;
      report(undefined);
    } catch {
      report('unsaved');
    }
  };

  if (!format.isPerTab) {
    store.watch?.(key, text => {
      const saved = parse(text);
      isLocked ||= saved?.version !== version;
      if (isLocked) return report('unreadable');
      onDevice = saved?.state;
      dispatch({ type: REHYDRATE, key: name, payload: saved?.state });
    });
  }

  // The cast hides `_persist`, which is redux-persist's own.
  return persistReducer(
    {
      key: name,
      version,
      timeout: 0,
      serialize: false,
      getStoredState: getStoredState as () => Promise<PersistedState>,
      storage: {
        getItem: getStoredState,
        setItem: (_key: string, { _persist, ...state }: { _persist?: unknown }) =>
          (writes = writes.then(() => save(state))),
        removeItem: () => Promise.reject(new Error('Saved data is never purged')),
      },
    },
    reducer,
  ) as unknown as Reducer<State>;
}

async function readPatiently(store: TextStore, key: string): Promise<string | null> {
  for (const delay of READ_RETRY_DELAYS_MS) {
    try {
      return await store.read(key);
    } catch {
      await new Promise(resolve => setTimeout(resolve, delay));
    }
  }
  return store.read(key);
}

function parse(text: string): Saved | undefined {
  try {
    const saved = JSON.parse(text) as Partial<Saved>;
    return typeof saved.version === 'number' && saved.state ? (saved as Saved) : undefined;
  } catch {
    return undefined;
  }
}

function migrate(saved: Saved, { version, migrations }: Format): object {
  if (saved.version > version) throw new Error('Saved by a later release');
  let { state } = saved;
  for (let next = saved.version + 1; next <= version; next += 1) {
    const step = migrations?.[next];
    if (!step) throw new Error(`No migration to version ${next}`);
    state = step(state);
  }
  return state;
}
