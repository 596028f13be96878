import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

// The app loads it on first use, which on a cold cache outlasts a test's patience.
import '@/gestureCode';
import { useShowingName } from '@/hooks/useShowingName';

import { phone } from '../fakes/expoCalendarPhone';
import {
  closeApp,
  disk,
  openApp,
  openTab,
  pause,
  press,
  returnToForeground,
  row,
  server,
  setTime,
  smallFeed,
  syncAgain,
  syncTo,
} from '../support/app';

// Every part of a row calls it as it draws, so its calls tell which rows were redrawn.
jest.mock('@/hooks/useShowingName', () => ({
  useShowingName: jest.fn(jest.requireActual('@/hooks/useShowingName').useShowingName),
}));

const ADD = /^Add to calendar/;
const STAR = /^Favourite/;
const testOn = (os: string) => (Platform.OS === os ? test : () => undefined);

async function openFilm(id = 'quiet', language: 'de' | 'en' = 'en') {
  await openApp({ link: `/film/${id}`, language });
  await screen.findAllByTestId(/^screening-/);
}
const tapAdd = (id = 's1') => press(ADD, row(`screening-${id}`));
async function add(id = 's1') {
  await tapAdd(id);
  await row(`screening-${id}`).findByText('In calendar');
}
const isStarred = (id = 's1') =>
  row(`screening-${id}`).queryByRole('button', { name: STAR, selected: true }) !== null;
const offsets = event => event.alarms.map(alarm => alarm.relativeOffset);
const titles = () => phone.events.map(event => event.title);
const calendarsUsed = () => phone.events.map(event => event.calendar.title);

function feedWith(changes) {
  const feed = smallFeed();
  feed.screenings = feed.screenings
    .filter(({ id }) => changes[id] !== null)
    .map(item => ({ ...item, ...changes[item.id] }));
  return feed;
}
const MOVED = {
  s1: {
    startsAt: '2027-02-12T21:00',
    endsAt: '2027-02-12T22:40',
    venueId: 'babylon',
    hall: undefined,
  },
};
const CANCELLED = { s1: { status: 'cancelled' } };

describe('adding', () => {
  test('acceptance check 7: allowing access puts the screening in the calendar, and a second tap says so', async () => {
    await openFilm();
    await press(STAR, row('screening-s1'));
    expect(phone.prompts).toBe(0);
    await add();

    expect(screen.getByText('Added to calendar “Personal”')).toBeOnTheScreen();
    expect(phone.events).toMatchObject([
      {
        title: 'The Quiet Year',
        location: 'Astor, Uferstraße 1, 10115 Berlin',
        startDate: '2027-02-12T18:30:00.000Z',
        endDate: '2027-02-12T20:10:00.000Z',
        timeZone: 'Europe/Berlin',
        ...(Platform.OS === 'android' && { endTimeZone: 'Europe/Berlin' }),
        alarms: [{ relativeOffset: -30 }],
      },
    ]);
    for (const fact of [
      'Mara Lindberg',
      'Subtitles: English',
      'U2 to Markt',
      'https://tickets.example.org/s1',
      `${server.url}/film/quiet`,
    ]) {
      expect(phone.events[0].notes).toContain(fact);
    }

    await tapAdd();
    await screen.findByText('Already in calendar');
    await press('Open in calendar');
    await waitFor(() => expect(phone.opened).toEqual(phone.events));
    expect([phone.events.length, phone.prompts]).toEqual([1, 1]);
    await waitFor(() =>
      expect(disk.values.get('foyer:calendar')).toContain(
        `"calendarEventId":"${phone.events[0].id}"`,
      ),
    );
  });

  test('acceptance check 8: a refusal is explained, and the favourites are unchanged', async () => {
    phone.answer = 'denied';
    await openFilm();
    await press(STAR, row('screening-s1'));
    for (const id of ['s1', 's2']) {
      await tapAdd(id);
      await screen.findByText('Calendar access needed');
      await press('Not now');
    }
    expect([isStarred('s1'), isStarred('s2')]).toEqual([true, false]);

    phone.permission = 'granted';
    await returnToForeground();
    await pause();
    expect(phone.events).toEqual([]);
  });

  test.each([
    ['is still running', returnToForeground],
    ['was ended meanwhile', () => openFilm()],
  ])('access granted in Settings finishes the add when the app %s', async (_how, comeBack) => {
    phone.permission = Platform.OS === 'ios' ? 'writeOnly' : 'denied';
    phone.answer = 'denied';
    await openFilm();
    await tapAdd();
    await screen.findByText(Platform.OS === 'ios' ? /Full Access/ : /Permissions/);
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect([isStarred(), phone.events]).toEqual([false, []]);

    phone.permission = 'granted';
    await comeBack();
    await screen.findByText('Added to calendar “Personal”');
    expect([isStarred(), titles()]).toEqual([true, ['The Quiet Year']]);
  });

  test('an add stars the screening, and Undo takes back only what the add did', async () => {
    await openFilm();
    await press(STAR, row('screening-s2'));
    for (const id of ['s1', 's2']) {
      await add(id);
      expect(isStarred(id)).toBe(true);
      await press('Undo');
      await screen.findByText('Removed from calendar');
    }
    expect([isStarred('s1'), isStarred('s2'), phone.events]).toEqual([false, true, []]);
  });

  test('the red bar offers several screenings with their fit, and each gets its own entry', async () => {
    await openFilm('amber');
    await press(STAR, row('screening-s3'));
    await openFilm();
    for (const id of ['s1', 's2']) {
      fireEvent.press(screen.getByTestId('calendar-bar'));
      const choice = within(await screen.findByTestId(`choice-${id}`));
      expect(
        choice.getByText(id === 's1' ? /^Overlaps Amber Coast/ : 'Fits your plan'),
      ).toBeOnTheScreen();
      await press(ADD, choice);
      await row(`screening-${id}`).findByText('In calendar');
    }
    expect(screen.getByText('2 screenings · 2 in calendar')).toBeOnTheScreen();
    expect(new Set(phone.events.map(event => event.notes.split('\n').at(-1))).size).toBe(2);
  });

  test('the red bar adds the only possible screening, and goes when that is over', async () => {
    await openFilm('night');
    expect(row('screening-s7').queryByRole('button', { name: /calendar/ })).toBeNull();
    fireEvent.press(screen.getByTestId('calendar-bar'));
    await waitFor(() => expect(titles()).toEqual(['Night Tram']));

    setTime('2027-02-13T01:16+01:00');
    await returnToForeground();
    expect(screen.queryByTestId('calendar-bar')).toBeNull();
  });

  test('starring and adding redraw only their own row', async () => {
    await openFilm('amber');
    await add('s3');
    jest.mocked(useShowingName).mockClear();
    await press(STAR, row('screening-s4'));
    await add('s4');
    const redrawn = jest.mocked(useShowingName).mock.calls.map(([showing]) => showing.id);
    expect(new Set(redrawn)).toEqual(new Set(['s4']));
  });

  test('an event is added from its page', async () => {
    await openApp({ link: '/event/e1' });
    fireEvent.press(await screen.findByTestId('calendar-bar'));
    await screen.findByRole('button', { name: 'In calendar, Fri 12 Feb, 17:00' });
    expect(titles()).toEqual(['Opening Gala']);
  });

  test('a shorts programme is one entry', async () => {
    await openFilm('kite');
    await add('s8');
    await openFilm('moth');
    await tapAdd('s9');
    await screen.findByText('Already in calendar');
    expect(titles()).toEqual(['Kite + Moth']);
  });

  test('when listing the calendar throws, it says so and creates nothing', async () => {
    phone.broken.add('listEvents');
    await openFilm();
    await tapAdd();
    await screen.findByText(/could not be reached/);
    expect([isStarred(), phone.events]).toEqual([false, []]);
  });

  testOn('android')('an entry whose reminder failed to be written still gets it', async () => {
    phone.fault = { step: 'createEvent:addAlarm', after: 0, kind: 'error' };
    await openFilm();
    await add();
    expect(phone.events.map(offsets)).toEqual([[-30]]);
  });
});

describe('which calendar', () => {
  const onlyHolidays = () => {
    phone.calendars = [];
    phone.addCalendar({ title: 'Holidays', access: 'read' });
  };

  testOn('android')('the visible, writable one, though none is primary', async () => {
    onlyHolidays();
    phone.addCalendar({ title: 'Hidden', isHidden: true });
    phone.addCalendar({ title: 'Team', access: 'editor' });
    phone.addCalendar({ title: 'Mine' });
    await openFilm();
    await add();
    expect(calendarsUsed()).toEqual(['Mine']);
  });

  testOn('ios')('the system’s default', async () => {
    phone.calendars[0].isDefault = false;
    phone.addCalendar({ title: 'Home', isDefault: true });
    await openFilm();
    await add();
    expect(calendarsUsed()).toEqual(['Home']);
  });

  test('with none to write to, one local calendar is made', async () => {
    onlyHolidays();
    await openFilm();
    await add('s1');
    await add('s2');
    expect(phone.calendars).toMatchObject([
      { title: 'Holidays' },
      { title: 'Testival', isLocal: true },
    ]);
    expect(calendarsUsed()).toEqual(['Testival', 'Testival']);
  });

  test('Settings choose the calendar and the reminder; the default steps in when it has gone', async () => {
    const films = phone.addCalendar({ title: 'Films' });
    await openApp({ link: '/info' });
    await press('60 min');
    await press('Add entries to: Default calendar');
    fireEvent.press(await screen.findByRole('radio', { name: /^Films/ }));
    await openFilm();
    await add('s1');
    expect([calendarsUsed(), phone.events.map(offsets)]).toEqual([['Films'], [[-60]]]);

    phone.deleteCalendar(films);
    await add('s2');
    expect(
      screen.getByText('“Films” is no longer available. Added to calendar “Personal”'),
    ).toBeOnTheScreen();
    expect(calendarsUsed()).toEqual(['Personal']);
  });

  testOn('android')(
    'an entry in a calendar hidden since is found by id, or else not doubled',
    async () => {
      await openFilm();
      await add();
      phone.calendars[0].isHidden = true;
      await syncTo(feedWith(MOVED));
      await waitFor(() => expect(phone.events[0].startDate).toBe('2027-02-12T20:00:00.000Z'));

      phone.events[0].id = phone.newId();
      await tapAdd();
      await screen.findByText('Calendar is hidden');
      expect(phone.events).toHaveLength(1);
    },
  );
});

describe('never a duplicate', () => {
  test('tapped twice at once, and in two places', async () => {
    await openFilm('night');
    const button = row('screening-s6').getByRole('button', { name: ADD });
    [button, button, screen.getByTestId('calendar-bar')].forEach(target => fireEvent.press(target));
    await screen.findByText('Already in calendar');
    expect([titles(), phone.prompts]).toEqual([['Night Tram'], 1]);
  });

  test('un-starring asks; a kept entry is not added again, a removed one goes', async () => {
    await openFilm();
    await add();
    await press(STAR, row('screening-s1'));
    await screen.findByText('Remove from calendar too?');
    await press('Keep entry');
    await tapAdd();
    await screen.findByText('Already in calendar');
    await press('Close');
    expect([isStarred(), titles()]).toEqual([false, ['The Quiet Year']]);

    await press(STAR, row('screening-s1'));
    await press(STAR, row('screening-s1'));
    await press('Remove entry');
    await row('screening-s1').findByText('Calendar');
    expect(phone.events).toEqual([]);
  });

  test('after a reinstall in the other language, with new ids', async () => {
    await openFilm();
    await add();
    await closeApp();
    disk.reset();
    phone.permission = 'undetermined';
    phone.changeIds();

    await openFilm('quiet', 'de');
    await press(/^Zum Kalender/, row('screening-s1'));
    await screen.findByText('Bereits im Kalender');
    expect(titles()).toEqual(['Das stille Jahr']);
  });

  test('after being killed between writing the entry and saving its id', async () => {
    await openFilm();
    phone.fault = { step: 'createEvent:written', after: 0, kind: 'death' };
    await tapAdd();
    await waitFor(() => expect(phone.fault).toBeUndefined());
    await openFilm();
    await row('screening-s1').findByText('In calendar');
    await tapAdd();
    await screen.findByText('Already in calendar');
    expect(phone.events).toHaveLength(1);
  });
});

describe('staying right', () => {
  async function addAndAnnotate() {
    await openFilm();
    await add();
    const [entry] = phone.events;
    entry.notes += '\nRow 5, with Anna';
    entry.alarms.push({ relativeOffset: -120 });
    return entry;
  }

  test('a move updates the entry, keeps the user’s notes and alarms, and is shown until dismissed', async () => {
    const entry = await addAndAnnotate();
    await syncTo(feedWith(MOVED));
    await waitFor(() => expect(entry.startDate).toBe('2027-02-12T20:00:00.000Z'));
    expect(phone.events).toEqual([entry]);
    expect([entry.location, offsets(entry)]).toEqual([
      'Babylon, Ringweg 9, 10623 Berlin',
      [-30, -120],
    ]);
    expect(entry.notes).toContain('Row 5, with Anna');
    expect(entry.notes).not.toContain('U2');

    await openFilm();
    expect(screen.getByText('Changed: was 19:30, Astor · Saal 1')).toBeOnTheScreen();
    await press('Dismiss change notice');
    await openFilm();
    expect(screen.queryByText(/was 19:30/)).toBeNull();
  });

  test('cancelled or vanished, it is marked and silent; reinstated, it is as before', async () => {
    const entry = await addAndAnnotate();
    for (const [changes, title, alarms] of [
      [CANCELLED, 'Cancelled: The Quiet Year', []],
      [{ s1: null }, 'No longer in programme: The Quiet Year', []],
      [{}, 'The Quiet Year', [-30, -120]],
    ]) {
      await syncTo(feedWith(changes));
      await waitFor(() => expect([entry.title, offsets(entry)]).toEqual([title, alarms]));
    }
    expect(entry.notes).toContain('Row 5, with Anna');
  });

  test('a cancelled row is struck through and offers only removal', async () => {
    await addAndAnnotate();
    await syncTo(feedWith(CANCELLED));
    expect(await row('screening-s1').findByText('19:30–21:10')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expect(row('screening-s1').queryByRole('button', { name: ADD })).toBeNull();
    await press(/^Remove from calendar/, row('screening-s1'));
    await screen.findByText('Removed from calendar');
    expect(phone.events).toEqual([]);
  });

  test('an entry that the user deleted stays deleted until it is added again', async () => {
    phone.deleteEvent(await addAndAnnotate());
    await syncTo(feedWith(MOVED));
    await row('screening-s1').findByText('Calendar');
    expect(phone.events).toEqual([]);
    await add();
    expect(phone.events).toHaveLength(1);
  });

  test('without access a sync does not prompt, shows what is out of date, and retries', async () => {
    const entry = await addAndAnnotate();
    await add('s2');
    phone.permission = 'undetermined';
    await syncTo(feedWith(MOVED));
    await row('screening-s1').findByText('Not updated');
    expect(row('screening-s2').getByText('In calendar')).toBeOnTheScreen();
    expect(phone.prompts).toBe(1);

    phone.permission = 'granted';
    await returnToForeground();
    await row('screening-s1').findByText('In calendar');
    expect(entry.startDate).toBe('2027-02-12T20:00:00.000Z');
  });

  test('an update that failed can be tried again from the row', async () => {
    const entry = await addAndAnnotate();
    phone.broken.add('update');
    await syncTo(feedWith(MOVED));
    await row('screening-s1').findByText('Not updated');
    await tapAdd();
    await screen.findByText('Calendar entry is out of date');
    phone.broken.clear();
    await press('Update now');
    await screen.findByText('Calendar updated');
    expect(entry.startDate).toBe('2027-02-12T20:00:00.000Z');
  });

  test('an entry whose notes were typed over is still kept right', async () => {
    const entry = await addAndAnnotate();
    entry.notes = 'Only mine';
    await syncTo(feedWith(MOVED));
    await waitFor(() => expect(entry.startDate).toBe('2027-02-12T20:00:00.000Z'));
    expect(entry.notes).toMatch(/^Only mine\n\nDirector/);
  });

  test('two screenings joined into one programme keep one entry, with the notes of both', async () => {
    await openFilm();
    await add('s1');
    await add('s2');
    phone.events.forEach((event, index) => (event.notes += `\nNote ${index}`));
    const together = { ...MOVED.s1, slotId: 'double' };
    await syncTo(feedWith({ s1: together, s2: together }));
    await waitFor(() =>
      expect(phone.events).toMatchObject([{ startDate: '2027-02-12T20:00:00.000Z' }]),
    );
    expect(phone.events[0].notes).toMatch(/Note 0\s+Note 1$/);
  });

  test('neither pruning past screenings nor a new edition touches an entry', async () => {
    await addAndAnnotate();
    setTime('2027-02-13T09:00+01:00');
    await syncTo(feedWith({ s1: null }));
    const next = feedWith(MOVED);
    await syncTo({ ...next, meta: { ...next.meta, edition: 2028 } });
    await syncAgain();
    expect([titles(), phone.touched.size]).toEqual([['The Quiet Year'], 0]);
  });

  test('switching to another screening takes the entry along, and Undo takes it back', async () => {
    await openFilm('amber');
    await press(STAR, row('screening-s3'));
    const entry = await addAndAnnotate();
    await press(/^Switch to/, row('screening-s1'));
    await screen.findByText(/Your calendar entry moved with it/);
    expect([phone.events, entry.startDate]).toEqual([[entry], '2027-02-13T14:00:00.000Z']);

    await press('Undo');
    await row('screening-s1').findByText('In calendar');
    expect([phone.events, entry.startDate]).toEqual([[entry], '2027-02-12T18:30:00.000Z']);
    expect(entry.notes).toContain('Row 5, with Anna');
  });
});

describe('the Planner', () => {
  test('removing a favourite that has left the programme asks about its entry too', async () => {
    await openFilm();
    await add();
    await openApp({ link: '/planner' });
    await syncTo(feedWith({ s1: null }));
    await screen.findByText('No longer in programme');
    await press('Remove: The Quiet Year');
    await press('Remove entry');
    await screen.findByText('Removed from calendar');
    expect(phone.events).toEqual([]);
  });

  test('adds all, and counts what was added, already there and failed', async () => {
    await openFilm('amber');
    for (const id of ['s4', 's5']) await press(STAR, row(`screening-${id}`));
    await openFilm();
    await press(STAR, row('screening-s2'));
    await add('s1');
    await openApp();
    await openTab('Planner');
    phone.fault = { step: 'createEvent', after: 1, kind: 'error' };
    await press('Add all to calendar');
    await screen.findByText('2 added, 1 already there, 1 failed');
    await press('Add all to calendar');
    await screen.findByText('1 added, 3 already there, 0 failed');
    expect(phone.events).toHaveLength(4);

    await syncTo(feedWith(MOVED));
    expect(await row('screening-s1').findByText(/was 19:30/)).toBeOnTheScreen();
  });
});
