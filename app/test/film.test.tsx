import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Image } from 'expo-image';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import * as filmHeading from '@/pages/Film/FilmHeading';
import * as iconLine from '@/components/IconLine';
import * as iconButton from '@/components/IconButton';

import {
  closeApp,
  launch,
  openApp,
  press,
  returnToForeground,
  row,
  server,
  setAirplaneMode,
  setTime,
  smallFeed,
  syncTo,
} from './support/app';

const HIDDEN = { includeHiddenElements: true };

async function openFilm(
  id: string,
  change?: (feed: ReturnType<typeof smallFeed>) => void,
  language?: 'de',
) {
  if (change) {
    const feed = smallFeed();
    change(feed);
    await server.publish(feed);
  }
  await openApp({ link: `/film/${id}`, language });
  await screen.findByRole('heading', { name: /Screenings|Vorstellungen/ });
}

const star = (id: string) => press(/^Favourite/, row(`screening-${id}`));
const isStarred = (id: string) =>
  row(`screening-${id}`).getByRole('button', { name: /^Favourite/ }).props.accessibilityState
    .selected;
const expectTexts = (scope, ...texts: (string | RegExp)[]) =>
  texts.forEach(text => expect(scope.getByText(text)).toBeVisible());
const picture = () => screen.UNSAFE_getAllByType(Image).at(-1);

describe('heading and synopsis', () => {
  test('a complete film shows all its facts', async () => {
    await openFilm('quiet');
    expect(screen.getByRole('heading', { name: 'The Quiet Year' })).toBeVisible();
    expectTexts(
      screen,
      'Das stille Jahr',
      '2026 · 100 min',
      'Mara Lindberg',
      'Germany, Sweden',
      'FSK 12',
      /^Competition/,
      'World premiere',
    );
    expect(screen.getByText('The village listens for the first time.').props.selectable).toBe(true);
    expect(screen.queryByText('More')).toBeNull();
  });

  test('in German, a synopsis that exists only in English says so', async () => {
    await openFilm('amber', undefined, 'de');
    expectTexts(screen, 'Amber Coast', 'Polen', 'Regie', 'Nur auf Englisch verfügbar');
    expect(screen.getByText('Two sisters inherit a beach.').props.accessibilityLanguage).toBe('en');
  });

  test('unknown values leave no label, no 0 and no button', async () => {
    await openFilm('zero', ({ films }) =>
      Object.assign(films[5], {
        year: 0,
        runtimeMin: 0,
        countries: ['USSR'],
        websiteUrl: 'javascript:alert(1)',
      }),
    );
    expectTexts(screen, 'USSR', 'No screenings have been announced yet.');
    expect(
      screen.queryByText(/\b0\b|Director|Language|Age rating|Links|Add to calendar/),
    ).toBeNull();
  });

  test('a long synopsis is folded', async () => {
    await openFilm(
      'quiet',
      ({ films }) => (films[0].synopsisEn = `${'The tide comes in. '.repeat(40)}\n\nThe end.`),
    );
    expect(screen.queryByText('The end.')).toBeNull();
    await press('More');
    expectTexts(screen, 'The end.', 'Less');
  });

  test.each([
    ['Mara Lindberg: show films', ['film-quiet']],
    ['Competition: show films', ['film-amber', 'film-night', 'film-quiet']],
  ])('%s', async (button, films) => {
    await openFilm('quiet');
    await press(button);
    await waitFor(() =>
      expect(screen.getAllByTestId(/^film-/).map(card => card.props.testID)).toEqual(films),
    );
  });
});

describe('the still', () => {
  test('opens full screen once it has loaded, and closes again', async () => {
    await openFilm('quiet');
    expect(screen.queryByRole('button', { name: /^Still from/ })).toBeNull();
    await act(async () => picture().props.onLoad());
    expectTexts(screen, '© Uferfilm');

    await press(/^Still from The Quiet Year/);
    await screen.findByRole('button', { name: 'Zoom in' });
    await press('Close');
    expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
  });

  test('gives way to the placeholder when broken, and is tried again when back online', async () => {
    await openFilm('quiet');
    const placeholders = () => screen.queryAllByTestId('still-placeholder', HIDDEN).length;
    await setAirplaneMode(true);
    const before = placeholders();
    await act(async () => picture().props.onError());
    await act(async () => picture().props.onError());
    expect(placeholders()).toBe(before + 1);

    await setAirplaneMode(false);
    await waitFor(() => expect(placeholders()).toBe(before));
  });

  test('is fetched ahead for a favourite', async () => {
    await openFilm('quiet');
    await star('s1');
    expect(jest.mocked(Image.prefetch).mock.calls.map(([url]) => url)).toContain(
      picture().props.source,
    );
  });
});

describe('screenings', () => {
  test('a row says when and where, and opens the ticket shop', async () => {
    await openFilm('quiet', ({ screenings }) => (screenings[0].noteEn = 'Q&A with the director'));
    expectTexts(
      row('screening-s1'),
      'Fri',
      '12',
      'Feb',
      '19:30–21:10',
      /^Astor · Saal 1/,
      'Subtitles: English',
      'Q&A with the director',
    );
    expectTexts(screen, /festival time \(Berlin\)/);

    await press('Tickets: The Quiet Year, Friday 12 February, 19:30, Astor · Saal 1');
    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(
      'https://tickets.example.org/s1',
      expect.anything(),
    );
  });

  test('press, sold out, and no link yet', async () => {
    await openFilm('amber', ({ screenings }) => delete screenings[2].ticketUrl);
    expectTexts(row('screening-s3'), 'No ticket link yet');
    expectTexts(row('screening-s4'), 'Press', 'Accreditation required');
    expectTexts(row('screening-s5'), 'Sold out', 'Tickets');
  });

  test('a cancelled one is struck through, with no ticket or calendar action', async () => {
    await openFilm('night');
    expect(row('screening-s7').getByText('21:00–22:45')).toHaveStyle({
      textDecorationLine: 'line-through',
    });
    expectTexts(row('screening-s7'), 'Cancelled');
    expect(
      row('screening-s7').queryByRole('button', { name: /^(Tickets|Add to calendar)/ }),
    ).toBeNull();
  });

  test('one after midnight shows its true date and its evening', async () => {
    await openFilm('night', ({ screenings }) => (screenings[5].startsAt = '2027-02-13T00:30'));
    expectTexts(row('screening-s6'), 'Sat', '13', 'Friday night, after midnight');
  });

  test('the clock moves a row from running to over, below the others', async () => {
    setTime('2027-02-12T20:00+01:00');
    await openFilm('quiet');
    expectTexts(row('screening-s1'), 'Running now');

    setTime('2027-02-12T21:10+01:00');
    await returnToForeground();
    expectTexts(row('screening-s1'), 'Over');
    expect(row('screening-s1').queryByText('Tickets')).toBeNull();
    expect(screen.getAllByTestId(/^screening-/).map(item => item.props.testID)).toEqual([
      'screening-s2',
      'screening-s1',
    ]);
  });

  test('a shorts programme lists the other films', async () => {
    await openFilm('kite');
    expectTexts(screen, 'Screens with');
    fireEvent.press(screen.getByTestId('film-moth'));
    expect(await screen.findByRole('heading', { name: 'Moth' })).toBeVisible();
  });

  test('the cinema opens a sheet with the way there', async () => {
    await openFilm('quiet');
    await press(/Astor · Saal 1: address and directions$/);
    await press('Directions: Astor');
    // Nothing is laid out here, so the sheet never slides into view; the browser tests see it do so.
    for (const text of [
      'Uferstraße 1, 10115 Berlin',
      'U2 to Markt',
      'Step-free',
      'What’s on here',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.OS === 'ios'
        ? 'https://maps.apple.com/?daddr=52.52,13.405'
        : 'geo:52.52,13.405?q=52.52,13.405(Astor)',
    );
  });
});

describe('the visitor’s plan', () => {
  test('an overlap is named, and one tap switches to a free screening, with undo', async () => {
    await openFilm('amber');
    await star('s3');
    await openFilm('quiet');
    expectTexts(row('screening-s1'), 'Overlaps Amber Coast, 20:00–21:30');
    expect(screen.queryByText(/^Switch/)).toBeNull();

    await star('s1');
    await press('Switch to Sat 13 Feb, 15:00');
    await waitFor(() => expect([isStarred('s1'), isStarred('s2')]).toEqual([false, true]));
    await press('Undo');
    await waitFor(() => expect([isStarred('s1'), isStarred('s2')]).toEqual([true, false]));
  });

  test('a tight change is labelled as an estimate', async () => {
    await openFilm('amber', ({ screenings }) =>
      Object.assign(screenings[2], { startsAt: '2027-02-12T21:25', endsAt: '2027-02-12T23:00' }),
    );
    await star('s3');
    await openFilm('quiet');
    expectTexts(
      row('screening-s1'),
      /^Tight change: 15 min until Amber Coast.*about 36 min \(estimate\)/,
    );
  });

  test('starring redraws only the row it affects', async () => {
    await openFilm('amber');
    const drawn = [
      jest.spyOn(filmHeading, 'FilmHeading'),
      jest.spyOn(iconButton, 'IconButton'),
      jest.spyOn(iconLine, 'IconLine'),
    ];
    await openFilm('amber');
    await star('s4');
    drawn.forEach(spy => spy.mockClear());

    await star('s5');
    expect(drawn.map(spy => spy.mock.calls.length)).toEqual([0, 1, 0]);
    await closeApp();
    drawn.forEach(spy => spy.mockRestore());
  });

  test('the open page follows a new feed, and offers a way out of a cancellation', async () => {
    await openFilm('quiet');
    await star('s1');
    const feed = smallFeed();
    feed.films[0].titleEn = 'The Silent Year';
    feed.screenings[0].status = 'cancelled';
    await syncTo(feed);

    expect(screen.getByRole('heading', { name: 'The Silent Year' })).toBeVisible();
    expectTexts(row('screening-s1'), 'Cancelled', 'Switch to Sat 13 Feb, 15:00');
  });
});

describe('links', () => {
  test('the website and the social page open outside, once for a double tap', async () => {
    await openFilm('quiet');
    await press('Website, quiet.example.org');
    await press('Website, quiet.example.org');
    await press('Instagram, instagram.com');
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      ['https://quiet.example.org'],
      ['https://www.instagram.com/example'],
    ]);
  });

  test('one that cannot open says so and can be copied', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app for this link'));
    await openFilm('quiet', ({ films }) => (films[0].socialUrl = 'instagram.com.example.org/a'));
    await press('Social page, instagram.com.example.org');
    await screen.findByText('The link could not be opened.');
    await press('Copy link');
    await screen.findByText('Link copied');
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('https://instagram.com.example.org/a');
  });

  test('Share sends the film’s address', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openFilm('quiet');
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      title: 'The Quiet Year',
      message: `The Quiet Year\n${server.url}/film/quiet`,
    });
  });

  test.each(['foyer://film/quiet', 'https://festival.example.org/film/quiet'])(
    '%s opens through the language picker, and Back leads to Programme',
    async link => {
      await launch(link);
      await press('English');
      await screen.findByRole('heading', { name: 'The Quiet Year' });
      await press('Back');
      expect(await screen.findByTestId('programme-search')).toBeVisible();
    },
  );

  test('an unknown id gets a friendly page', async () => {
    await openApp({ link: '/film/nothing' });
    await screen.findByText('This page is not in the programme');
    await press('Go to Programme');
    expect(await screen.findByTestId('programme-search')).toBeVisible();
  });

  test('a link to a film that is newer than the cache fetches it', async () => {
    await openApp();
    await openFilm('late', ({ films }) => films.push({ id: 'late', titleOriginal: 'Late Entry' }));
    expect(screen.getByRole('heading', { name: 'Late Entry' })).toBeVisible();
  });
});

test('the page works offline', async () => {
  await openApp();
  await setAirplaneMode(true);
  await openFilm('quiet');
  await star('s1');
  expectTexts(screen, /^Offline/, 'The village listens for the first time.');
  expect(isStarred('s1')).toBe(true);
});

test('a page that crashes offers a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(filmHeading, 'FilmHeading').mockImplementation(() => {
    throw new Error('Broken');
  });
  await launch('/film/quiet');
  await press('English');
  await screen.findByText('Something went wrong');
  await press('Go to Programme');
  expect(await screen.findByTestId('film-quiet')).toBeVisible();
  [quiet, broken].forEach(spy => spy.mockRestore());
});
