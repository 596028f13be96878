import { act, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { phone } from '../fakes/expoCalendarPhone';
import { openApp, openTab, press, row, server, setTime, smallFeed, syncTo } from '../support/app';
import { expectList } from './support';

const [FRIDAY, SATURDAY] = ['Friday 12 February', 'Saturday 13 February'];

async function plan(...ids: string[]) {
  await openApp();
  await press('Date');
  for (const id of ids) {
    await screen.findByTestId(`screening-${id}`);
    await press(/^Favourite/, row(`screening-${id}`));
  }
  await openTab('Planner');
  await screen.findByText('Add all to calendar');
}

const warning = (id: string) => row(`screening-${id}`).queryAllByText(/^Overlaps/);

test('without favourites it says how to get some, and leads to the Programme', async () => {
  await openApp({ link: '/planner' });
  await screen.findByText('No favourites yet – tap the star on any screening');
  await press('Go to Programme');
  expect(await screen.findByTestId('film-quiet')).toBeVisible();
});

test('acceptance check 5: a starred screening is listed under its day, also once it is over', async () => {
  await openApp({ link: '/film/quiet' });
  await screen.findByTestId('screening-s1');
  await press(/^Favourite/, row('screening-s1'));
  await press('Back');
  await openTab('Planner');
  await expectList(FRIDAY, 's1');

  setTime('2027-02-13T12:00:00+01:00');
  await openApp({ link: '/planner' });
  await expectList(FRIDAY, 's1');
  expect(row('screening-s1').getByText('Over')).toBeVisible();
});

test('it catches up with the stars that changed while it was out of view', async () => {
  await plan('s1');
  await openTab('Programme');
  for (const id of ['s1', 's2']) await press(/^Favourite/, row(`screening-${id}`));
  await openTab('Planner');
  await expectList(SATURDAY, 's2');
});

test('acceptance check 6: both of two overlapping favourites warn, naming the other', async () => {
  await plan('s3', 's1', 's8', 's9');
  expect(warning('s1')[0]).toHaveTextContent('Overlaps Amber Coast, 20:00–21:30');
  expect(warning('s3')[0]).toHaveTextContent('Overlaps The Quiet Year, 19:30–21:10');
  expect([...warning('s8'), ...warning('s9')]).toEqual([]);

  await press(/^Favourite/, row('screening-s3'));
  await expectList(FRIDAY, 's1', 'Sunday 14 February', 's8', 's9');
  expect(warning('s1')).toEqual([]);
});

test('touching is no clash, and a show past midnight clashes with one at 00:30', async () => {
  const feed = smallFeed();
  feed.screenings = [
    ['a', '12T10:00', '12T14:00'],
    ['b', '12T11:00', '12T12:00'],
    ['c', '12T13:00', '12T13:30'],
    ['d', '12T14:00', '12T15:00'],
    ['e', '12T23:30', '13T01:15'],
    ['f', '13T00:30', '13T02:00'],
  ].map(([id, start, end]) => ({
    id,
    filmId: 'zero',
    venueId: 'astor',
    startsAt: `2027-02-${start}`,
    endsAt: `2027-02-${end}`,
  }));
  await server.publish(feed);
  await plan(...'abcdef');
  await expectList(FRIDAY, ...'abcdef');
  expect([...'abcdef'].map(id => warning(id).length)).toEqual([2, 1, 1, 0, 1, 1]);
});

test('a moved favourite follows, and a dropped one is named until it is removed', async () => {
  await plan('s1', 's2');
  const feed = smallFeed();
  Object.assign(feed.screenings[0], { startsAt: '2027-02-13T21:00', endsAt: '2027-02-13T22:40' });
  feed.screenings.splice(1, 1);
  await syncTo(feed);
  await expectList(SATURDAY, 's2', 's1');
  expect(row('screening-s2').getByText('No longer in programme')).toBeVisible();

  await press('Remove: The Quiet Year');
  await expectList(SATURDAY, 's1');
  await press('Undo');
  await expectList(SATURDAY, 's2', 's1');
});

test('a new edition that reuses an id does not inherit the favourite', async () => {
  await plan('s1');
  await syncTo({ ...smallFeed(), meta: { edition: 2028 } });
  expect(await screen.findByText(/^No favourites yet/)).toBeVisible();
});

test('a swipe removes the favourite and asks about its calendar entry', async () => {
  await plan('s1');
  await press(/^Add to calendar/, row('screening-s1'));
  await waitFor(() => expect(phone.events).toHaveLength(1));

  // The gesture itself is tested in a browser.
  await act(async () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen('left'));
  await press('Remove entry');
  await waitFor(() => expect(phone.events).toEqual([]));
  expect(await screen.findByText(/^No favourites yet/)).toBeVisible();
});
