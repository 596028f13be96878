import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';
import ICAL from 'ical.js';

import { expect, expectAccessible, openApp, shown, smallFeed, test } from './support/fixtures';

test.use({ timezoneId: 'America/Los_Angeles' });

const addButton = (scope: Locator) => scope.getByRole('button', { name: /^Add to calendar/ });

/** Clicks, and reads the downloaded file with an independent parser. */
async function download(page: Page, button: Locator) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  const calendar = new ICAL.Component(ICAL.parse(readFileSync(await file.path(), 'utf8')));
  const events = calendar.getAllSubcomponents('vevent').map(component => {
    const { uid, sequence, summary, location, description, startDate } = new ICAL.Event(component);
    const trigger = component.getFirstSubcomponent('valarm')?.getFirstPropertyValue('trigger');
    return {
      uid,
      sequence,
      summary,
      location,
      description,
      start: String(startDate),
      alarm: trigger?.toString(),
    };
  });
  return { name: file.suggestedFilename(), events };
}

test('a row downloads its entry offline, stars it, and claims no more than a download', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, '/film/quiet');
  const row = shown(page, 'screening-s1');
  await expect(row).toBeVisible();
  await context.setOffline(true);

  expect(await download(page, addButton(row))).toMatchObject({
    name: 'the-quiet-year-2027-02-12.ics',
    events: [
      {
        summary: 'The Quiet Year',
        location: 'Astor, Uferstraße 1, 10115 Berlin',
        description: expect.stringContaining(`${server.url}/film/quiet`),
        start: '2027-02-12T18:30:00Z',
        alarm: '-PT30M',
      },
    ],
  });
  await expect(page.getByText('Calendar file downloaded. Open it to add the entry.')).toBeVisible();
  await expect(row.getByRole('button', { name: /^Favourite/, pressed: true })).toBeVisible();
  await expect(page.getByText(/in calendar|added to/i)).toHaveCount(0);
});

test('after a move the row says what changed, and the next file replaces the entry', async ({
  page,
  server,
}) => {
  await openApp(page, '/film/quiet');
  const row = shown(page, 'screening-s1');
  const [before] = (await download(page, addButton(row))).events;

  const feed = smallFeed();
  feed.screenings[0].startsAt = '2027-02-12T19:45';
  await server.publish(feed);
  await page.clock.setSystemTime('2027-02-11T13:00:00+01:00');
  await page.reload();
  await expect(row.getByText('Changed: was 19:30')).toBeVisible();
  await expect(row.getByText('Download again')).toBeVisible();
  await expectAccessible(page);

  const [after] = (await download(page, addButton(row))).events;
  expect(after).toMatchObject({ uid: before.uid, start: '2027-02-12T18:45:00Z' });
  expect(after.sequence).toBeGreaterThan(before.sequence);
  await row.getByRole('button', { name: 'Dismiss change notice' }).click();
  await expect(row.getByText(/was 19:30/)).toHaveCount(0);
});

test('the red bar’s sheet works in German on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/film/amber', 'de');
  await shown(page, 'calendar-bar').click();
  const choice = shown(page, 'choice-s5');
  await expect(choice.getByText('Passt in Ihren Plan')).toBeVisible();
  await expectAccessible(page);

  const { events } = await download(page, choice.getByRole('button'));
  expect(events).toMatchObject([
    { summary: 'Bernsteinküste', description: expect.stringContaining('Regie: Ola Żuraw') },
  ]);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the Planner downloads one file for all, with the chosen reminder', async ({ page }) => {
  await openApp(page, '/info');
  await page.getByRole('button', { name: '15 min' }).click();
  await page.waitForFunction(() => localStorage['foyer:calendar']?.includes('"reminder":15'));
  for (const [path, testId] of [
    ['/event/e1', 'event-e1'],
    ['/film/kite', 'screening-s8'],
    ['/film/moth', 'screening-s9'],
  ]) {
    await page.goto(path);
    await shown(page, testId)
      .getByRole('button', { name: /^Favourite/ })
      .click();
    await page.waitForFunction(
      id => localStorage['foyer:favourites']?.includes(id),
      testId.replace('-', ':'),
    );
  }
  await page.goto('/planner');

  expect(
    await download(page, page.getByRole('button', { name: 'Add all to calendar' })),
  ).toMatchObject({
    name: 'testival-2027.ics',
    events: [
      { summary: 'Opening Gala', alarm: '-PT15M' },
      { summary: 'Kite + Moth', alarm: '-PT15M' },
    ],
  });
});
