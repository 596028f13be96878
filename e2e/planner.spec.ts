import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, shown, smallFeed, test } from './support/fixtures';
import { button, drag, middleOf, openTab } from './support/visitor';

test.use({ hasTouch: true });

async function plan(page: Page, ...ids: string[]) {
  await openApp(page);
  await button(page, 'Date').click();
  for (const id of ids) await button(shown(page, `screening-${id}`), /^Favourite/).click();
  await openTab(page, 'Planner');
  await expect(shown(page, /^screening-/)).toHaveCount(ids.length);
}

test('acceptance check 6: both sides of a clash warn; a swipe removes one, and can be undone', async ({
  page,
}) => {
  await plan(page, 's1', 's3');
  await expect(shown(page, 'screening-s1')).toContainText('Overlaps Amber Coast');
  await expect(shown(page, 'screening-s3')).toContainText('Overlaps The Quiet Year');
  await expectAccessible(page);

  const swipe = async (by: 'mouse' | 'finger', distance: number) => {
    const { y } = await middleOf(shown(page, 'screening-s3').getByText('Amber Coast'));
    await drag(page, by, { x: 300, y }, { x: 300 - distance, y });
  };
  for (const by of ['mouse', 'finger'] as const) {
    await swipe(by, 30);
    await expect.poll(async () => (await shown(page, 'screening-s3').boundingBox())?.x).toBe(16);
    await expect(page).toHaveURL('/planner');

    await swipe(by, 220);
    await expect(shown(page, 'screening-s3')).toHaveCount(0);
    await expect(shown(page, 'screening-s1')).not.toContainText('Overlaps');
    await expect(page).toHaveURL('/planner');
    await button(page, 'Undo').click();
    await expect(shown(page, 'screening-s1')).toContainText('Overlaps');
  }

  await shown(page, 'screening-s3').getByText('Amber Coast').click();
  await expect(page).toHaveURL('/film/amber');
});

test('a favourite that left the programme is named, and removed without a swipe', async ({
  page,
  server,
}) => {
  await plan(page, 's1');
  const feed = smallFeed();
  feed.screenings.shift();
  await server.publish(feed);
  await openTab(page, 'Info');
  await button(page, 'Refresh now').click();
  await expect(page.getByText('The programme has been updated.')).toBeVisible();

  await openTab(page, 'Planner');
  await expect(shown(page, 'screening-s1')).toContainText(/Quiet Year.*No longer in programme/);
  await button(page, 'Remove: The Quiet Year').click();
  await button(page, 'Go to Programme').click();
  await expect(page.getByTestId('programme-search')).toBeVisible();
});
