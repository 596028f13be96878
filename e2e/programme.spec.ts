import type { Locator, Page } from '@playwright/test';

import { expect, expectAccessible, openApp, shown, test } from './support/fixtures';
import { largeFeed } from './support/largeFeed';
import { button, drag, heading, middleOf, openTab } from './support/visitor';

const LIST_TOP = 144;

const topOf = async (locator: Locator) => Math.round((await locator.boundingBox())?.y ?? NaN);
const expectAtTop = (locator: Locator) =>
  expect.poll(async () => Math.abs((await topOf(locator)) - LIST_TOP)).toBeLessThan(8);
const mountedRows = (page: Page) => page.getByTestId(/^(film|screening)-/).count();
const savedPlace = (page: Page) =>
  page.evaluate(() => JSON.parse(localStorage['foyer:settings']).state.listState);

test.describe('a large programme', () => {
  test.beforeEach(({ server }) => server.publish(largeFeed()));

  test('acceptance check 2: A to Z stays at Q through a film, a tab change and a restart', async ({
    page,
  }) => {
    await openApp(page);
    await button(page, 'Jump to Q').click();
    await expectAtTop(heading(page, 'Q'));

    await shown(page, 'film-f116').click();
    await expect(heading(page, 'Qfilm 116')).toBeVisible();
    await button(page, 'Back').click();
    await expectAtTop(heading(page, 'Q'));
    expect(await mountedRows(page)).toBeLessThan(100);

    await openTab(page, 'Venues');
    await expect(shown(page, 'venue-v0')).toBeVisible();
    expect(await mountedRows(page)).toBeLessThan(100);
    await openTab(page, 'Programme');
    await expectAtTop(heading(page, 'Q'));
    expect(await mountedRows(page)).toBeLessThan(100);

    await expect.poll(() => savedPlace(page)).toMatchObject({ anchor: 'letter:Q' });
    await page.reload();
    await expectAtTop(heading(page, 'Q'));
  });

  test.describe('on a touch screen', () => {
    test.use({ hasTouch: true });

    test('the letter index follows taps and drags, to the very last film', async ({ page }) => {
      await openApp(page);
      const letter = (name: string) => middleOf(button(page, `Jump to ${name}`));
      await drag(page, 'mouse', await letter('R'), await letter('F'));
      await expectAtTop(heading(page, 'F'));
      await button(page, 'Jump to M').tap();
      await expectAtTop(heading(page, 'M'));
      await drag(page, 'finger', await letter('C'), await letter('T'));
      await expectAtTop(heading(page, 'T'));

      await button(page, 'Jump to #').tap();
      const tabBar = await topOf(page.getByRole('tablist'));
      await expect
        .poll(() => topOf(shown(page, 'film-f0').getByText('Director 0')))
        .toBeLessThan(tabBar - 16);
    });
  });

  test('Date opens at today, and each view keeps its place, also through a restart', async ({
    page,
  }) => {
    // Still the evening of the 20th.
    await page.clock.setSystemTime('2027-02-21T00:30:00+01:00');
    await openApp(page);
    await button(page, 'Date').click();
    const today = heading(page, 'Today · Saturday 20 February');
    await expectAtTop(today);

    await button(page, 'Cinema').click();
    await expectAtTop(heading(page, 'Kino 1'));
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 6000);
    await expect.poll(async () => (await savedPlace(page)).offset).toBeGreaterThan(5000);
    const row = shown(page, (await savedPlace(page)).anchor.replace(':', '-'));
    await expect(row).toBeInViewport();

    await button(page, 'Date').click();
    await expectAtTop(today);
    await button(page, 'Cinema').click();
    await expectAtTop(row);

    await page.getByTestId('programme-search').fill('zfilm');
    await expect(shown(page, /^screening-/)).toHaveCount(3);
    await button(page, 'Clear search').click();
    await expectAtTop(row);

    await page.reload();
    await expect(button(page, 'Cinema')).toHaveAttribute('aria-pressed', 'true');
    await expectAtTop(row);
    expect(await mountedRows(page)).toBeLessThan(100);
  });

  for (const [query, count, last] of [
    ['two lines', 58, 'film-f0'],
    ['film 2', 111, 'film-f299'],
  ] as const) {
    test(`${count} found films scroll to the last one, which is still there after Back`, async ({
      page,
    }) => {
      await openApp(page);
      await page.getByTestId('programme-search').fill(query);
      await expect(page.getByText(`${count} films`)).toBeVisible();
      const tabBar = await topOf(page.getByRole('tablist'));
      const card = shown(page, last);
      await page.mouse.move(200, 500);
      await expect(async () => {
        await page.mouse.wheel(0, 1500);
        const box = await card.boundingBox({ timeout: 200 });
        expect(box && box.y + box.height).toBeLessThan(tabBar);
      }).toPass({ intervals: [50] });

      const top = await topOf(card);
      // `card.click()` scrolls the list when it finds the card still settling.
      const { x, y } = await middleOf(card);
      await page.mouse.click(x, y);
      await button(page, 'Back').click();
      await expect.poll(() => topOf(card)).toBe(top);
      expect(await mountedRows(page)).toBeLessThan(100);
    });
  }

  test('Detail Search stays usable with 33 days, 40 cinemas and 80 countries on a small phone', async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page);
    await button(page, 'Filters').click();
    const sheet = page.getByRole('dialog');
    await button(sheet, 'Show all 40: Cinema').click();
    await button(sheet, 'Kino 40').click();
    await button(sheet, 'Show all 80: Country').click();
    await button(sheet, 'Show all 20: Section').click();
    await button(sheet, 'Strand 20').click();
    await expect(button(sheet, 'Close')).toBeInViewport({ ratio: 1 });
    await expect(button(sheet, 'Apply (2)')).toBeInViewport({ ratio: 1 });
    await button(sheet, 'Apply (2)').click();
    await expect(shown(page, /^screening-/).first()).toContainText('Kino 40');
  });
});

test('acceptance check 4: a day and two cinemas leave their screenings, and a count of 2', async ({
  page,
}) => {
  await openApp(page);
  await expectAccessible(page);
  await button(page, 'Filters').click();
  const sheet = page.getByRole('dialog');
  for (const name of ['Sat 13 Feb', 'Astor', 'Babylon']) await button(sheet, name).click();
  await expectAccessible(page);
  await button(sheet, 'Apply (2)').click();

  await expect(shown(page, /^screening-/)).toHaveText([/Amber Coast.*09:00/, /Quiet Year.*15:00/]);
  await expect(button(page, 'Filters, 2 active')).toContainText('2');
  await expectAccessible(page);

  await button(page, 'Filters, 2 active').click();
  await sheet.getByLabel('From', { exact: true }).selectOption('12:00');
  await button(sheet, 'Apply (3)').click();
  await expect(shown(page, /^screening-/)).toHaveText([/Quiet Year.*15:00/]);
});

test('a short list that opens at today still draws the days before', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2200 });
  await page.clock.setSystemTime('2027-02-14T10:00:00+01:00');
  await openApp(page);
  await button(page, 'Date').click();
  await expect(heading(page, 'Today · Sunday 14 February')).toBeInViewport();
  await expect(shown(page, 'screening-s1')).toBeInViewport();
});

test('Events leads to an event’s page, which has an address of its own', async ({ page }) => {
  await openApp(page, '/', 'de');
  await button(page, 'Events').click();
  await shown(page, 'event-e1').getByText('Eröffnungsgala').click();
  await expect(page.getByText('Das Festival beginnt.')).toBeVisible();
  await expect(page).toHaveURL('/event/e1');
  await expect(page).toHaveTitle('Eröffnungsgala · Testival');
  await expectAccessible(page);
});
