import { checkFeed } from '@foyer/core/feed/check';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { api } from '@/services/api';
import { selectFavourites, selectPlan, star } from '@/store/favourites';
import { persisted } from '@/store/persistence';
import { programmeReplaced, selectProgramme } from '@/store/programme';
import { listMoved } from '@/store/settings';
import { selectStorageProblem } from '@/store/status';
import { openStore } from '@/store/store';
import { keepInSync, syncProgramme } from '@/store/sync';

import { smallFeed } from '../../server/test/standIn';
import { disk } from './fakes/asyncStorage';

const FAVOURITES = 'foyer:favourites';

function feedVersion(
  version: string,
  change: (feed: ReturnType<typeof smallFeed>) => void = () => {},
) {
  const input = smallFeed();
  input.meta.version = version;
  change(input);
  return checkFeed(input).feed;
}

/** About this many MB, in letters of every UTF-8 length. */
const largeFeed = (version: string, megabytes: number) =>
  feedVersion(version, ({ films }) => (films[0].synopsisEn = 'aüワ🎬'.repeat(megabytes * 100_000)));

async function start() {
  const { store, persistor, ready } = openStore();
  await ready;
  const programme = () => selectProgramme(store.getState());
  const app = {
    store,
    programme,
    starred: () => selectFavourites(store.getState()).map(favourite => favourite.itemId),
    problem: () => selectStorageProblem(store.getState()),
    async dispatch(action) {
      const result = await store.dispatch(action);
      await persistor.flush();
      return result;
    },
    receive: feed =>
      app.dispatch(programmeReplaced({ feed, previous: store.getState().programme.feed })),
    star: id => app.dispatch(star(programme().showingByKey.get(`screening:${id}`))),
  };
  await persistor.flush();
  return app;
}

function failing(call: string, key: string, times = Infinity) {
  disk.beforeCall = (thisCall, thisKey) => {
    if (thisCall === call && thisKey?.startsWith(key) && times-- > 0)
      throw new Error('Storage failed');
  };
}

const serve = feed =>
  jest
    .spyOn(api, 'get')
    .mockImplementation(async path => ({ data: path === '/programme' ? feed : feed.meta }));

let app: Awaited<ReturnType<typeof start>>;
beforeEach(async () => {
  disk.reset();
  app = await start();
  await app.receive(feedVersion('one'));
  await app.star('s1');
});
afterEach(() => jest.restoreAllMocks());

describe('favourites', () => {
  test('survive a restart with one failed read, and the restart after it', async () => {
    failing('getItem', FAVOURITES, 1);
    expect((await start()).starred()).toEqual(['s1']);
    expect((await start()).starred()).toEqual(['s1']);
  });

  test('survive a slow read', async () => {
    jest.useFakeTimers();
    disk.beforeCall = (_call, key) =>
      key === FAVOURITES && new Promise(resolve => setTimeout(resolve, 20_000));
    const starting = start();
    await jest.advanceTimersByTimeAsync(21_000);
    jest.useRealTimers();
    expect((await starting).starred()).toEqual(['s1']);
  });

  test('are not written over while they cannot be read, and the app says so', async () => {
    failing('getItem', FAVOURITES);
    app = await start();
    await app.star('s2');
    expect(app.problem()).toBe('unreadable');

    disk.beforeCall = undefined;
    expect((await start()).starred()).toEqual(['s1']);
  });

  test('are not written over by an earlier release', async () => {
    const later = JSON.stringify({ version: 99, state: { other: 'shape' } });
    disk.values.set(FAVOURITES, later);
    await (await start()).star('s2');
    expect(disk.values.get(FAVOURITES)).toBe(later);
  });

  test('that are damaged are set aside, so that new ones can be saved', async () => {
    disk.values.set(FAVOURITES, '{"version":1,"sta');
    await (await start()).star('s2');
    expect((await start()).starred()).toEqual(['s2']);
    expect(disk.values.get(`${FAVOURITES}.damaged`)).toBe('{"version":1,"sta');
  });

  test('on a full disk say so, and are saved once there is room', async () => {
    failing('setItem', FAVOURITES);
    await app.star('s2');
    expect(app.problem()).toBe('unsaved');

    disk.beforeCall = undefined;
    await app.star('s3');
    expect(app.problem()).toBeUndefined();
    expect((await start()).starred()).toEqual(['s1', 's2', 's3']);
  });

  test('do not attach to a new edition that reuses an id, and return with the old one', async () => {
    await app.receive(feedVersion('next', ({ meta }) => (meta.edition = 2028)));
    expect(selectPlan(app.store.getState())).toEqual([]);
    await app.receive(feedVersion('one'));
    expect(app.starred()).toEqual(['s1']);
  });
});

describe('the programme', () => {
  test('is not rewritten by starting, starring or scrolling', async () => {
    disk.writes = [];
    app = await start();
    await app.star('s2');
    await app.dispatch(listMoved({ view: 'az', offset: 400 }));
    expect(disk.writes).toEqual([FAVOURITES, 'foyer:settings']);
  });

  test('of 20 MB is read back whole, and leaves nothing of the one before', async () => {
    const feed = largeFeed('large', 20);
    await app.receive(feed);
    expect((await start()).programme().films[0].synopsisEn === feed.films[0].synopsisEn).toBe(true);

    await app.receive(feedVersion('small'));
    expect([...disk.values.values()].join('').length).toBeLessThan(20_000);
  });

  test('is the old or the new one, wherever a write is cut short', async () => {
    const before = new Map(disk.values);
    const versions = new Set<string>();
    for (let calls = 0; calls < 10; calls += 1) {
      disk.reset();
      before.forEach((value, key) => disk.values.set(key, value));
      app = await start();
      let left = calls;
      disk.beforeCall = () => {
        if (left-- <= 0) throw new Error('Killed');
      };
      await app.receive(largeFeed('two', 2));

      disk.beforeCall = undefined;
      app = await start();
      versions.add(app.programme().meta.version);
      expect(app.starred()).toEqual(['s1']);
    }
    expect([...versions]).toEqual(['one', 'two']);
  });

  test('is kept when it cannot be read once', async () => {
    failing('getItem', 'foyer:programme');
    expect((await start()).programme()).toBeUndefined();
    disk.beforeCall = undefined;
    expect((await start()).programme().meta.version).toBe('one');
  });

  test.each([
    ['a dangling reference', { ...feedVersion('bad'), venues: [] }],
    ['a hotel’s sign-in page', Object.assign('<html>', { meta: '<html>' })],
  ])('is not replaced by %s', async (_what, answer) => {
    serve(answer);
    expect(await app.dispatch(syncProgramme())).toBe('failed');
    expect((await start()).programme().meta.version).toBe('one');
  });

  test('that could not be saved is fetched again at the next start', async () => {
    serve(feedVersion('two'));
    failing('setItem', 'foyer:programme');
    await app.dispatch(syncProgramme());

    disk.beforeCall = undefined;
    app = await start();
    expect(app.programme().meta.version).toBe('one');
    app.store.dispatch(keepInSync())();
    expect(app.store.getState().status.sync).toBe('running');
    await app.dispatch(syncProgramme());
  });
});

describe('an older format', () => {
  async function open(migrations) {
    disk.values.set('foyer:notes', JSON.stringify({ version: 1, state: { text: 'a' } }));
    const { reducer, actions } = createSlice({
      name: 'notes',
      initialState: { texts: [] },
      reducers: { added: ({ texts }) => void texts.push('new') },
    });
    const store = configureStore({
      reducer: persisted({ name: 'notes', version: 3, migrations }, reducer, () => {}),
      middleware: () => [],
    });
    const persistor = await new Promise(resolve => {
      const opened = persistStore(store, null, () => resolve(opened));
    });
    store.dispatch(actions.added());
    await persistor.flush();
    return JSON.parse(disk.values.get('foyer:notes'));
  }

  test('goes through each migration in turn', async () => {
    const saved = await open({
      2: ({ text }) => ({ texts: [text] }),
      3: ({ texts }) => ({ texts: [...texts, 'b'] }),
    });
    expect(saved).toEqual({ version: 3, state: { texts: ['a', 'b', 'new'] } });
  });

  test('stays as it is when a migration fails', async () => {
    expect(await open({ 2: ({ missing }) => missing.field })).toEqual({
      version: 1,
      state: { text: 'a' },
    });
  });
});
