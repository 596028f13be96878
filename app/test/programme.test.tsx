import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'react-native-localize';

import {
  closeApp,
  disk,
  launch,
  openApp,
  openTab,
  pause,
  press,
  returnToForeground,
  server,
  setAirplaneMode,
  setTime,
  smallFeed,
  syncAgain,
  syncTo,
} from './support/app';

const listedFilms = () => screen.queryAllByTestId(/^film-/).map(card => card.props.testID.slice(5));
const search = (text: string) => fireEvent.changeText(screen.getByTestId('programme-search'), text);

describe('first launch', () => {
  test('acceptance check 1: choosing English shows the films from A to Z in English', async () => {
    await launch();
    await press('English');

    await screen.findByText('The Quiet Year');
    expect(listedFilms()).toEqual(['amber', 'kite', 'moth', 'night', 'quiet', 'zero']);
    expect(screen.getByRole('heading', { name: 'Programme' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Q' })).toBeVisible();
    for (const tab of ['Planner', 'Venues', 'Info', 'Members'])
      expect(screen.getByLabelText(tab)).toBeVisible();
  });

  test('suggests the device’s language, and asks only once', async () => {
    jest
      .mocked(getLocales)
      .mockReturnValue([{ languageCode: 'fr' }, { languageCode: 'de' }] as never);
    await launch();
    expect((await screen.findAllByRole('button'))[0]).toHaveAccessibleName('Deutsch');
    await press('Deutsch');

    await launch();
    await screen.findByText('Das stille Jahr');
    expect(listedFilms()).toEqual(['amber', 'kite', 'moth', 'night', 'quiet', 'zero']);
    expect(screen.getByRole('heading', { name: 'S' })).toBeVisible();
  });

  test('without a network it offers to try again', async () => {
    await server.behave('offline');
    await launch();
    await press('English');
    await screen.findByText('The programme could not be loaded');

    await server.behave('normal');
    await press('Try again');
    expect(await screen.findByText('The Quiet Year')).toBeVisible();
  });
});

describe('search', () => {
  test('acceptance check 3: "ber" lists only films whose title or director contains it', async () => {
    await openApp();
    search('ber');
    await waitFor(() => expect(listedFilms().sort()).toEqual(['amber', 'quiet']));
    expect(screen.getByText('2 films')).toBeVisible();
  });

  test('starts from two characters, after a pause, and offers a reset', async () => {
    await openApp();
    search('q');
    await pause(300);
    expect(listedFilms()).toHaveLength(6);

    search('qq');
    expect(listedFilms()).toHaveLength(6);
    await screen.findByText('Nothing found');
    await press('Reset');
    await waitFor(() => expect(listedFilms()).toHaveLength(6));
    expect(screen.getByTestId('programme-search')).toHaveDisplayValue('');
  });
});

describe('sync', () => {
  test('acceptance check 9: in airplane mode the cached programme opens with a banner', async () => {
    await openApp();
    await closeApp();
    await setAirplaneMode(true);
    await openApp();

    expect(await screen.findByText('Offline · Last updated Thu 11 Feb, 12:00')).toBeVisible();
    expect(listedFilms()).toHaveLength(6);

    await setAirplaneMode(false);
    await waitFor(() => expect(screen.queryByText(/Offline/)).toBeNull());
  });

  test('asks nothing for 30 minutes, and then only for the version', async () => {
    await openApp();
    setTime('2027-02-11T12:29:00+01:00');
    await openApp();
    await returnToForeground();
    await pause(100);
    expect(await server.requests()).toEqual(['GET /programme']);

    disk.writes = [];
    await syncAgain();
    expect(await server.requests()).toEqual(['GET /programme', 'GET /programme/meta']);
    expect(disk.writes).toEqual(['foyer:settings']);
  });

  test('a new version replaces the programme while it is open', async () => {
    await openApp();
    const feed = smallFeed();
    feed.films.push({ id: 'late', titleOriginal: 'Late Entry' });
    await syncTo(feed);
    expect(await screen.findByText('Late Entry')).toBeVisible();
  });

  test('a failing server leaves the cache, and pulling down tries again', async () => {
    await openApp();
    await server.behave('fail');
    setTime('2027-02-11T13:00:00+01:00');
    await openApp();
    await screen.findByText(/^Offline/);
    expect(listedFilms()).toHaveLength(6);

    await server.behave('normal');
    screen.UNSAFE_getAllByType(require('react-native').RefreshControl)[0].props.onRefresh();
    await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  });
});

test('the tabs keep the search', async () => {
  await openApp();
  search('kite');
  await waitFor(() => expect(listedFilms()).toEqual(['kite']));
  await openTab('Venues');
  await openTab('Programme');
  expect(listedFilms()).toEqual(['kite']);
});
