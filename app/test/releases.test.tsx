import { readMarker } from '@foyer/core/calendar/marker';
import { screen } from '@testing-library/react-native';

// The app loads it on first use, which on a cold cache outlasts a test's patience.
import '@/gestureCode';

// What a phone held after release 1.0. It is never made anew: migrate instead.
import release from './fixtures/release-1.0.json';
import { disk, launch, row, setAirplaneMode } from './support/app';

test('what release 1.0 saved opens whole, without a network', async () => {
  for (const [key, text] of Object.entries(release.storage)) disk.values.set(key, text);
  await setAirplaneMode(true);
  await launch('/planner');

  await screen.findByTestId('screening-s1');
  for (const text of ['Das stille Jahr', '21:00–22:40', /vorher 19:30/])
    expect(row('screening-s1').getByText(text)).toBeOnTheScreen();
  expect(row('screening-s1').getByRole('button', { name: /im Kalender/i })).toBeOnTheScreen();
  expect(row('screening-s2').getByText('Nicht mehr im Programm')).toBeOnTheScreen();
});

test('a calendar entry of release 1.0 is recognised', () => {
  expect(readMarker(release.entryNotes)).toMatchObject({
    edition: 2027,
    key: 'screening:s1',
    standing: 'on',
  });
});
