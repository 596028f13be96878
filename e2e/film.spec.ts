import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, shown, smallFeed, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

function crowdedFeed() {
  const feed = smallFeed();
  Object.assign(feed.films[0], {
    titleDe: 'Donaudampfschifffahrtsgesellschaftskapitänswitwe und das stille Jahr',
    directors: ['Maximiliane Hohenzollern-Sigmaringen', 'Apichatpong Weerasethakul-Lindberg'],
    countries: ['BA', 'CD', 'GB', 'AE'],
    premiere: 'international',
    synopsisDe: 'Die Flut kommt und geht. '.repeat(40),
  });
  Object.assign(feed.screenings[0], {
    status: 'soldOut',
    isPress: true,
    noteDe: 'Mit Publikumsgespräch',
  });
  return feed;
}

/** What sticks out sideways, and what is too small for a thumb. */
const layoutFaults = (page: Page) =>
  page.getByRole('main').evaluate(main =>
    [...main.querySelectorAll('[dir], button')].flatMap(element => {
      const box = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      if (box.right > innerWidth + 1 || box.left < -1) return `sticks out: ${name}`;
      return element.matches('button') && Math.min(box.width, box.height) < 44
        ? `small: ${name}`
        : [];
    }),
  );

test('every state of a screening shows, and axe finds nothing', async ({ page }) => {
  const states = {
    quiet: { s1: /19:30–21:10.*Astor · Saal.1.*Subtitles: English.*Tickets/ },
    amber: { s4: /Press.*Accreditation required/, s5: /Sold out.*Tickets/ },
    night: { s6: /23:30–01:15/, s7: /^(?!.*Tickets).*Cancelled/ },
    kite: { s8: /12:00–12:45/ },
    zero: {},
  };
  await openApp(page);
  for (const [film, rows] of Object.entries(states)) {
    await page.goto(`/film/${film}`);
    await expect(heading(page, 'Screenings')).toBeVisible();
    for (const [id, text] of Object.entries(rows))
      await expect(shown(page, `screening-${id}`)).toHaveText(text);
    await expectAccessible(page);
  }
  await expect(page.getByText('No screenings have been announced yet.')).toBeVisible();
});

test('rows follow the clock, and a device in another zone is told so', async ({
  browser,
  baseURL,
}) => {
  const page = await browser.newPage({ baseURL, timezoneId: 'Asia/Tokyo' });
  await page.clock.install({ time: '2027-02-12T20:00+01:00' });
  await openApp(page, '/film/quiet');
  await expect(page.getByText(/festival time \(Berlin\)/)).toBeVisible();
  await expect(shown(page, 'screening-s1')).toHaveText(/19:30–21:10.*Running now/);

  await page.clock.fastForward('02:00:00');
  await expect(shown(page, /^screening-/).last()).toHaveText(/19:30–21:10.*Over/);
  await page.close();
});

test('an overlap offers a switch, which can be undone', async ({ page }) => {
  await openApp(page, '/film/amber');
  await shown(page, 'screening-s3')
    .getByRole('button', { name: /^Favourite/ })
    .click();
  await page.goto('/film/quiet');
  await expect(page.getByText(/festival time/)).toHaveCount(0);
  const [first, second] = ['s1', 's2'].map(id =>
    shown(page, `screening-${id}`).getByRole('button', { name: /^Favourite/ }),
  );
  await first.click();
  await expect(shown(page, 'screening-s1')).toContainText('Overlaps Amber Coast, 20:00–21:30');

  await button(page, 'Switch to Sat 13 Feb, 15:00').click();
  await expect(second).toHaveAttribute('aria-pressed', 'true');
  await button(page, 'Undo').click();
  await expect(first).toHaveAttribute('aria-pressed', 'true');
  await expect(second).toHaveAttribute('aria-pressed', 'false');
});

for (const [name, width, textSize] of [
  ['320 px', 320, '100%'],
  ['200% text', 390, '200%'],
  ['a tablet', 1024, '100%'],
] as const) {
  test(`long German names hold at ${name}`, async ({ page, server }) => {
    await server.publish(crowdedFeed());
    await page.setViewportSize({ width, height: 800 });
    await openApp(page, '/film/quiet', 'de');
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await button(page, 'Mehr').click();
    await expect(button(page, 'Weniger')).toBeVisible();
    expect(await layoutFaults(page)).toEqual([]);
  });
}

test('nothing jumps while the still loads, and a broken one gets the placeholder', async ({
  page,
}) => {
  let arrive = () => {};
  const held = new Promise<void>(resolve => (arrive = resolve));
  await page.route('**/stills/**', route => held.then(() => route.continue()));
  await openApp(page, '/film/quiet');
  await page.evaluate(() => document.fonts.ready);
  const before = await heading(page, 'Screenings').boundingBox();
  arrive();
  await expect(button(page, /^Still from/)).toBeVisible();
  expect(await heading(page, 'Screenings').boundingBox()).toEqual(before);

  await page.route('**/stills/**', route => route.abort());
  await page.goto('/film/amber');
  await expect(shown(page, 'still-placeholder')).toHaveCount(1);
  await expect(button(page, /^Still from/)).toHaveCount(0);
});

test('the title moves into the app bar on scroll, without sliding where motion is reduced', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, '/film/quiet');
  const barTitle = page.getByRole('main').locator('[aria-hidden]', { hasText: 'The Quiet Year' });
  await expect(barTitle).toHaveCSS('opacity', '0');
  await expect(barTitle).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  await heading(page, 'Links').scrollIntoViewIfNeeded();
  await expect(barTitle).toHaveCSS('opacity', '1');
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('the still zooms by double tap and by pinch, and closes', async ({ page, context }) => {
    await openApp(page, '/film/quiet');
    await button(page, /^Still from/).tap();
    const zoom = async () =>
      ((await page.getByTestId('zoomed-still').boundingBox())?.width ?? 0) / 390;
    await expect.poll(zoom).toBe(1);
    await expectAccessible(page);

    await page.mouse.dblclick(195, 420, { delay: 30 });
    await expect.poll(zoom).toBe(2.5);
    await button(page, 'Zoom out').tap();
    await expect.poll(zoom).toBe(1);

    const screen = await context.newCDPSession(page);
    const fingers = (apart: number) =>
      [-apart, apart].map((side, id) => ({ id, x: 195 + side, y: 420 }));
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
    for (const apart of [50, 70, 90, 120, 150])
      await screen.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: fingers(apart),
      });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(zoom).toBeGreaterThan(1.5);

    await button(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  });
});

test('the page works by keyboard, and the focus returns to the card', async ({ page }) => {
  const tabTo = async (name: RegExp) => {
    const focusedName = () =>
      page.evaluate(() => document.activeElement?.getAttribute('aria-label') ?? '');
    for (let presses = 0; presses < 20 && !name.test(await focusedName()); presses += 1)
      await page.keyboard.press('Tab');
    expect(await focusedName()).toMatch(name);
  };
  await openApp(page);
  await shown(page, 'film-quiet').press('Enter');
  await expect(page.getByRole('main')).toBeFocused();

  await tabTo(/address and directions$/);
  await page.keyboard.press('Enter');
  await expect(
    page.getByRole('dialog', { name: 'Astor' }).getByText('U2 to Markt'),
  ).toBeInViewport();
  await expectAccessible(page);
  await page.keyboard.press('Escape');

  await tabTo(/^Favourite/);
  await page.keyboard.press('Space');
  await expect(page.locator(':focus')).toHaveAttribute('aria-pressed', 'true');

  await button(page, 'Back').press('Enter');
  await expect(shown(page, 'film-quiet')).toBeFocused();
});

test('links open once in a new tab, and a blocked one can be copied', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await context.route('https://*.example.org/**', route => route.fulfill({ body: 'Elsewhere' }));
  await openApp(page, '/film/quiet');
  const opened = context.waitForEvent('page');
  await button(page, 'Website, quiet.example.org').dblclick();
  await expect(await opened).toHaveURL('https://quiet.example.org/');
  expect(await (await opened).evaluate(() => window.opener)).toBeNull();
  expect(context.pages()).toHaveLength(2);

  await page.bringToFront();
  await page.evaluate(() => (window.open = () => null));
  await button(page, 'Instagram, instagram.com').click();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'https://www.instagram.com/example',
  );
});

test('a shared link with an odd id opens the film, and Back leads to Programme', async ({
  page,
  context,
  server,
}) => {
  const feed = smallFeed();
  feed.films.push({ id: 'ä 1/2?#%', titleOriginal: 'Odd One' });
  await server.publish(feed);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await button(page, 'Odd One').click();
  await button(page, 'Share').click();
  await expect(page.getByText('Link copied')).toBeVisible();

  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(heading(page, 'Odd One')).toBeVisible();
  await expect(page).toHaveTitle('Odd One · Testival');
  await button(page, 'Back').click();
  await expect(page.getByTestId('programme-search')).toBeVisible();
});

test('an unknown address gets a friendly page', async ({ page }) => {
  await openApp(page, '/film/nothing');
  await expect(page.getByText('This page is not in the programme')).toBeVisible();
  await page.goto('/no/such/page');
  await button(page, 'Go to Programme').click();
  await expect(shown(page, 'film-amber')).toBeVisible();
});
