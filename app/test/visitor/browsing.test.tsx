import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import {
  launch,
  openApp,
  openTab,
  press,
  row,
  server,
  setTime,
  smallFeed,
  syncTo,
} from '../support/app';
import { expectList } from './support';

const [FRIDAY, SATURDAY, SUNDAY] = ['Friday 12', 'Saturday 13', 'Sunday 14'].map(
  day => `${day} February`,
);

async function filterBy(...names: string[]) {
  // By label, because a query by role is slow with the sheet open.
  for (const name of [/^Filters/, ...names]) fireEvent.press(await screen.findByLabelText(name));
}

describe('Programme', () => {
  test('each view groups in its own way, and the chosen one outlasts a restart', async () => {
    await openApp();
    await press('Section');
    await expectList('Competition', 's1', 's3', 's6', 's4', 's2', 's5', 's7', 'Shorts', 's8', 's9');
    await press('Date');
    await expectList(
      FRIDAY,
      's1',
      's3',
      's6',
      SATURDAY,
      's4',
      's2',
      's5',
      SUNDAY,
      's8',
      's9',
      's7',
    );
    expect(row('screening-s4').getByText('Press')).toBeVisible();
    await press('Cinema');
    await expectList(
      'Astor',
      's1',
      's4',
      's7',
      'Babylon',
      's3',
      's2',
      's8',
      's9',
      'Capitol',
      's6',
      's5',
    );
    await press('Events');
    await expectList(FRIDAY, 'e1');
    await press('Press');
    await expectList(SATURDAY, 's4');

    await openApp();
    await expectList(SATURDAY, 's4');
  });

  test('acceptance check 4: a day and two cinemas leave their screenings, and a count of 2', async () => {
    await openApp();
    await filterBy('Sat 13 Feb', 'Astor', 'Babylon', 'Apply (2)');
    await expectList(SATURDAY, 's4', 's2');
    expect(within(screen.getByLabelText('Filters, 2 active')).getByText('2')).toBeVisible();

    await press('Remove filter: Astor');
    await expectList(SATURDAY, 's2');
    await press('A–Z');
    await expectList('quiet');
  });

  test('closing Detail Search changes nothing; Reset and Apply clear it', async () => {
    await openApp();
    await filterBy('Poland', 'Apply (1)');
    await expectList('amber');
    await filterBy('Reset', 'France', 'Close');
    await expectList('amber');
    await filterBy('Reset', 'Apply');
    expect(await screen.findByTestId('film-zero')).toBeVisible();
  });

  test('times are festival time, and a filter from 22:00 to 02:00 wraps', async () => {
    const feed = smallFeed();
    feed.screenings = [
      ['early', '2027-02-12T08:00', '2027-02-12T09:00'],
      ['utc', '2027-02-12T18:30:00Z', '2027-02-12T19:30:00Z'],
      ['late', '2027-02-12T23:59', '2027-02-13T01:00'],
      ['night', '2027-02-13T00:30', '2027-02-13T02:00'],
    ].map(([id, startsAt, endsAt]) => ({ id, startsAt, endsAt, filmId: 'zero', venueId: 'astor' }));
    await server.publish(feed);
    await openApp();
    await press('Date');
    await expectList(FRIDAY, 'early', 'utc', 'late', 'night');
    expect(row('screening-utc').getByText('19:30–20:30')).toBeVisible();
    expect(row('screening-night').getByText('13')).toBeVisible();

    await press('Filters');
    await screen.findByText('Start time');
    fireEvent(screen.UNSAFE_getAllByType(Picker)[0], 'valueChange', '22:00');
    fireEvent(screen.UNSAFE_getAllByType(Picker)[1], 'valueChange', '02:00');
    fireEvent.press(screen.getByLabelText('Apply (1)'));
    await expectList(FRIDAY, 'late', 'night');
    expect(screen.getByLabelText('Remove filter: 22:00–02:00')).toBeVisible();
  });

  test('an empty view says why, and offers a reset where one helps', async () => {
    await openApp();
    await press('Events');
    await filterBy('Shorts', 'Apply (1)');
    await screen.findByText(/Events have no country or section/);
    fireEvent.changeText(screen.getByTestId('programme-search'), 'kite');
    await press('Date');
    await expectList(SUNDAY, 's8');
    await press('Events');
    await press('Reset');
    await expectList(FRIDAY, 'e1');

    await syncTo({ ...smallFeed(), events: [] });
    await screen.findByText('No events');
    expect(screen.queryByText('Reset')).toBeNull();
  });

  test('an event’s page has its facts and a screening’s actions', async () => {
    await openApp({ link: '/event/e1' });
    await screen.findByRole('heading', { name: 'Opening Gala' });
    for (const text of ['Gala', 'The festival begins.', '17:00–19:00', /^Astor/])
      expect(screen.getByText(text)).toBeVisible();
    await press(/^Tickets/);
    expect(jest.mocked(WebBrowser.openBrowserAsync).mock.calls[0][0]).toMatch(/\/e1$/);
    expect(row('event-e1').getByLabelText(/^Add to calendar/)).toBeVisible();
    await press(/^Favourite/);

    await press('Back');
    await openTab('Planner');
    await expectList(FRIDAY, 'e1');
  });
});

describe('Venues', () => {
  test('Directions hands over the coordinates, else the address', async () => {
    await openApp({ link: '/venues' });
    await press('Directions: Astor');
    await press('Directions: Capitol');
    const address = 'Am%20Park%203%2C%2012043%20Berlin';
    expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual(
      Platform.OS === 'ios'
        ? ['52.52,13.405', address].map(to => `https://maps.apple.com/?daddr=${to}`)
        : ['geo:52.52,13.405?q=52.52,13.405(Astor)', `geo:0,0?q=${address}`],
    );
    expect(row('venue-astor').getByText('U2 to Markt')).toBeVisible();
    expect(row('venue-capitol').queryByText('Public transport')).toBeNull();
  });

  test('without an address, Directions says that it goes by the name', async () => {
    const feed = smallFeed();
    delete feed.venues[2].addressText;
    await server.publish(feed);
    await openApp({ link: '/venue/capitol' });
    await press('Directions: Capitol');
    expect(screen.getByText(/^No address yet/)).toBeVisible();
    expect(jest.mocked(Linking.openURL).mock.calls[0][0]).toMatch(/=Capitol$/);
  });

  test('at 00:30 a venue’s page still shows the evening before', async () => {
    setTime('2027-02-13T00:30:00+01:00');
    await openApp({ link: '/venue/capitol' });
    await expectList(`Today · ${FRIDAY}`, 's6');
    expect(screen.getByText('Running now')).toBeVisible();
    await press('Sat 13 Feb');
    await expectList(SATURDAY, 's5');
  });

  test('a venue says so when it has nothing today', async () => {
    setTime('2027-02-14T10:00:00+01:00');
    await openApp({ link: '/venue/capitol' });
    expect(await screen.findByText('Nothing is on here today.')).toBeVisible();
  });
});

describe('Info', () => {
  test('the language changes at once, in the feed’s pages too', async () => {
    await openApp({ link: '/info' });
    await press('Deutsch');
    await press('Über uns');
    expect(await screen.findByText('Drei Tage Kino.')).toBeVisible();
  });

  test('only safe links are links, and each opens once', async () => {
    const feed = smallFeed();
    feed.infoPages[0].bodyEn =
      '[Shop](www.example.org), [trap](javascript:alert(1)), press@example.org, [call](tel:+4930123)';
    await server.publish(feed);
    await openApp({ link: '/info/about' });
    for (const link of await screen.findAllByRole('link')) fireEvent.press(link);
    expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
      'https://www.example.org',
      'mailto:press@example.org',
      'tel:+4930123',
    ]);
    expect(screen.getByText('trap')).toBeVisible();
  });

  test('the refresh button reports each result, also before there is a programme', async () => {
    await server.behave('fail');
    await launch('/info');
    await press('English');
    await screen.findByText('Not loaded yet');
    await press('Refresh now');
    await screen.findByText(/could not be refreshed/);

    await server.behave('normal');
    await press('Refresh now');
    await screen.findByText('The programme has been updated.');
    setTime('2027-02-11T12:10:00+01:00');
    await press('Refresh now');
    await screen.findByText('The programme is up to date.');
    await waitFor(() => expect(screen.getByText('Last updated Thu 11 Feb, 12:10')).toBeVisible());
  });
});
