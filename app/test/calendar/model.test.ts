import assert from 'node:assert/strict';

import { Feed } from '@foyer/core/feed/schema';
import fc from 'fast-check';

import { addToCalendar, listCalendars, removeFromCalendar } from '@/store/calendar/entries';
import { selectEntryState } from '@/store/calendar/selectors';
import { star, unstar } from '@/store/favourites';
import { programmeReplaced, selectProgramme, syncSucceeded } from '@/store/programme';
import { languageChosen } from '@/store/settings';
import { openStore } from '@/store/store';

import { disk } from '../fakes/asyncStorage';
import { phone } from '../fakes/expoCalendarPhone';

jest.mock('@/services/stills');

// The model knows nothing of markers: it tells entries apart by their titles, as a person would.
const SHOWS = [
  { name: 'Alpha', ids: ['a'] },
  { name: 'Bravo', ids: ['b'] },
  { name: 'Shorts', ids: ['k1', 'k2'] },
];
const MARKS = {
  cancelled: /^(Cancelled|Abgesagt): /,
  dropped: /^(No longer|Nicht mehr) /,
  on: /^(Alpha|Bravo|Shorts)/,
};
const OWN_NOTE = 'Meet Anna at the bar';
const FEEDS = new Map();
const HOUR = 3_600_000;
const FIRST_START = Date.parse('2037-02-12T18:00Z');

const show = fc.nat(SHOWS.length - 1);
const film = fc.nat(1);
const fault = fc.option(fc.record({ after: fc.nat(11), kind: fc.constantFrom('error', 'death') }), {
  freq: 2,
  nil: undefined,
});
const step = (type, fields = {}, weight = 1) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const sequences = fc.array(
  fc.oneof(
    step('add', { show, film, fault, taps: fc.integer({ min: 1, max: 2 }) }, 6),
    step('star', { show, film }),
    step('unstar', { show, film, removes: fc.boolean(), fault }),
    step('publish', { show, change: fc.record({ hours: fc.nat(2), venue: fc.nat(1) }), fault }, 3),
    step(
      'publish',
      {
        show,
        change: fc.record({ status: fc.constantFrom('on', 'on', 'cancelled', 'dropped') }),
        fault,
      },
      4,
    ),
    step('sync', { fault }, 2),
    step('language', { language: fc.constantFrom('de', 'en'), fault }),
    step('userDeletes', { show }),
    step('userAnnotates', { show }, 2),
    step('idsChange'),
    step('permission', { permission: fc.constantFrom('granted', 'granted', 'denied') }),
    step('restart', { isWiped: fc.boolean() }),
  ),
  { minLength: 8, maxLength: 24 },
);

class World {
  shows = SHOWS.map(({ name, ids }) => ({ name, ids, status: 'on', hours: 0, venue: 0 }));
  /** Entries that the user deleted or had removed, and has not asked for since. */
  unwanted = new Set(SHOWS.map(({ name }) => name));
  /** Entries known to exist; they may go only by the user's wish. */
  kept = new Set();
  annotated = new Set();
  strangers;
  app;

  async begin() {
    phone.reset();
    disk.reset();
    const [calendar] = phone.calendars;
    const times = {
      startDate: new Date(FIRST_START).toISOString(),
      endDate: new Date(FIRST_START + HOUR).toISOString(),
    };
    this.strangers = [
      phone.addEvent({ calendar, ...times, title: 'Dentist' }),
      phone.addEvent({ calendar, ...times, title: 'Alpha', notes: 'Typed in by hand' }),
      phone.addEvent({
        calendar,
        ...times,
        title: 'Alpha',
        notes: '[foyer1/other/2037/screening:a//on/abcde/]',
      }),
    ];
    await this.launch();
  }

  async launch() {
    this.app = openStore();
    await this.app.ready;
    this.deliverFeed();
  }

  startOf = index => FIRST_START + (index * 24 + this.shows[index].hours) * HOUR;
  entriesOf = ({ name }) =>
    phone.events.filter(event => !this.strangers.includes(event) && event.title.includes(name));
  keyOf = ({ show, film }) => `screening:${SHOWS[show].ids[film] ?? SHOWS[show].ids[0]}`;
  showingOf = action =>
    selectProgramme(this.app.store.getState()).showingByKey.get(this.keyOf(action));

  deliverFeed() {
    const version = JSON.stringify(this.shows);
    if (!FEEDS.has(version)) FEEDS.set(version, this.feedNow(version));
    const { dispatch, getState } = this.app.store;
    dispatch(programmeReplaced({ feed: FEEDS.get(version), previous: getState().programme.feed }));
  }

  feedNow(version) {
    const screenings = this.shows.flatMap(({ ids, status, venue }, index) =>
      (status === 'dropped' ? [] : ids).map(id => ({
        id,
        filmId: id,
        venueId: `v${venue}`,
        startsAt: new Date(this.startOf(index)).toISOString(),
        endsAt: new Date(this.startOf(index) + HOUR).toISOString(),
        status: status === 'cancelled' ? status : 'scheduled',
        slotId: ids.length > 1 ? 'shorts' : undefined,
      })),
    );
    return Feed.parse({
      meta: { edition: 2037, version },
      films: SHOWS.flatMap(({ name, ids }) => ids.map(id => ({ id, titleOriginal: name }))),
      screenings,
      events: [
        {
          id: 'gala',
          titleEn: 'Gala',
          venueId: 'v0',
          startsAt: '2037-02-11T19:00',
          endsAt: '2037-02-11T22:00',
        },
      ],
      venues: [0, 1].map(venue => ({ id: `v${venue}`, name: `Cinema ${venue}` })),
    });
  }

  /** Runs the app's work to its end or its death. True if nothing went wrong. */
  async run(fault, work) {
    const death = new Promise(
      resolve => (phone.fault = fault && { ...fault, onDeath: () => resolve('dead') }),
    );
    const { dispatch } = this.app.store;
    const result = await Promise.race([death, work(dispatch)]);
    const hasStruck = fault && !phone.fault;
    phone.fault = undefined;
    if (result === 'dead') {
      this.app.persistor.pause();
      await this.app.persistor.flush();
      await this.launch();
    }
    return !hasStruck && phone.permission === 'granted';
  }

  /** Through the store's listener, as in the app; what is queued behind it marks its end. */
  async refreshAfter(action, fault) {
    const { prompts } = phone;
    const hasWorked = await this.run(fault, dispatch => {
      dispatch(action);
      return dispatch(listCalendars('check'));
    });
    assert.equal(phone.prompts, prompts, 'a sync prompted');
    if (hasWorked) this.checkNothingIsStale();
  }

  async act(action) {
    const current = this.shows[action.show];
    const [entry] = current ? this.entriesOf(current) : [];
    const showing = 'film' in action && this.showingOf(action);
    const synced = syncSucceeded({ at: '2037-01-01T00:00:00Z', version: '' });

    switch (action.type) {
      case 'add': {
        if (current.status !== 'on') return;
        this.unwanted.delete(current.name);
        const tap = dispatch => dispatch(addToCalendar([this.keyOf(action)]));
        const hasWorked = await this.run(action.fault, dispatch =>
          Promise.all(Array.from({ length: action.taps }, () => tap(dispatch))),
        );
        if (hasWorked) assert.equal(this.entriesOf(current).length, 1, 'not added once');
        return;
      }
      case 'star':
        return showing && this.app.store.dispatch(star(showing));
      case 'unstar': {
        if (showing) this.app.store.dispatch(unstar(showing));
        if (!showing || !action.removes) return;
        const hasWorked = await this.run(action.fault, dispatch =>
          dispatch(removeFromCalendar(showing.key)),
        );
        if (hasWorked) assert.equal(this.entriesOf(current).length, 0, 'not removed');
        if (this.entriesOf(current).length === 0) this.forget(current, entry);
        return;
      }
      case 'publish':
        Object.assign(current, action.change);
        this.deliverFeed();
        return this.refreshAfter(synced, action.fault);
      case 'sync':
        return this.refreshAfter(synced, action.fault);
      case 'language':
        return this.refreshAfter(languageChosen(action.language), action.fault);
      case 'userDeletes':
        phone.deleteEvent(entry);
        return this.forget(current, entry);
      case 'userAnnotates':
        if (!entry || this.annotated.has(entry)) return;
        entry.notes += `\n${OWN_NOTE}`;
        entry.alarms.push({ relativeOffset: -120, method: 'alert' });
        return this.annotated.add(entry);
      case 'idsChange':
        return phone.changeIds();
      case 'permission':
        phone.permission = phone.answer = action.permission;
        return;
      case 'restart':
        await this.app.persistor.flush();
        this.app.persistor.pause();
        if (action.isWiped) disk.reset();
        return this.launch();
    }
  }

  forget({ name }, entry) {
    this.unwanted.add(name);
    this.kept.delete(entry);
  }

  // With assert, because expect would take a third of the run.
  checkAlways() {
    for (const current of this.shows) {
      const entries = this.entriesOf(current);
      assert(entries.length <= 1, 'a duplicate');
      assert(entries.length === 0 || !this.unwanted.has(current.name), 'an entry came back');
      entries.forEach(entry => this.kept.add(entry));
    }
    assert.equal(phone.events.length, this.strangers.length + this.kept.size, 'an entry was lost');
    assert(!this.strangers.some(event => phone.touched.has(event)), 'a foreign entry was touched');
    assert(
      [...this.annotated].every(entry => entry.notes.includes(OWN_NOTE)),
      'a note was lost',
    );
  }

  checkNothingIsStale() {
    this.shows.forEach((current, index) => {
      const [entry] = this.entriesOf(current);
      const showing = this.showingOf({ show: index, film: 0 });
      if (showing) {
        const state = selectEntryState(this.app.store.getState(), showing);
        assert.equal(state, entry ? 'present' : 'absent');
      }
      if (!entry) return;
      assert.match(entry.title, MARKS[current.status]);
      if (showing) {
        assert.equal(Date.parse(entry.startDate), this.startOf(index));
        assert.equal(entry.location, `Cinema ${current.venue}`);
      }
      const offsets = entry.alarms.map(alarm => alarm.relativeOffset);
      if (current.status !== 'on') assert.equal(offsets.length, 0, 'it still rings');
      else if (this.annotated.has(entry)) assert(offsets.includes(-120), 'an alarm was lost');
    });
  }
}

test('1,000 random sequences leave no duplicate, nothing stale and no foreign entry touched', async () => {
  await fc.assert(
    fc.asyncProperty(sequences, async actions => {
      const world = new World();
      await world.begin();
      for (const action of actions) {
        await world.act(action);
        world.checkAlways();
      }
      await world.act({ type: 'permission', permission: 'granted' });
      await world.act({ type: 'sync' });
      world.checkAlways();
      await world.app.persistor.flush();
      world.app.persistor.pause();
    }),
    { seed: 2027, numRuns: 1000 },
  );
}, 120_000);
