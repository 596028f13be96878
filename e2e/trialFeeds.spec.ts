import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, openApp, test } from './support/fixtures';

// Optional: set TRIAL_FEEDS to a folder of JSON feeds to open every film of each.
const folder = process.env.TRIAL_FEEDS;
const files = folder ? readdirSync(folder).filter(file => file.endsWith('.json')) : [];

const RAW_OR_STRAY = /<\/?[a-z]+[ >/]|&#?\w+;|^0$|^0 |undefined|NaN|^ ?· | ·$/m;

for (const file of files) {
  test(`every film of ${file} is listed and opens cleanly`, async ({ page, server }) => {
    test.setTimeout(600_000);
    const feed = await server.publish(JSON.parse(readFileSync(join(folder!, file), 'utf8')));
    await page.clock.setSystemTime(`${feed.screenings[0].startsAt.slice(0, 10)}T00:00Z`);
    await openApp(page);

    const listed = new Set<string>();
    await page.mouse.move(150, 400);
    for (let turns = 0; turns < 400 && listed.size < feed.films.length; turns += 1) {
      const cards = await page
        .getByTestId(/^film-/)
        .evaluateAll(all => all.map(card => card.dataset.testid!));
      cards.forEach(card => listed.add(card));
      await page.mouse.wheel(0, 400);
      await page.waitForTimeout(60);
    }
    expect(listed.size).toBe(feed.films.length);

    for (const { id } of feed.films) {
      await page.evaluate(
        path => {
          history.pushState(null, '', path);
          dispatchEvent(new PopStateEvent('popstate'));
        },
        `/film/${encodeURIComponent(id)}`,
      );
      const main = page.getByRole('main');
      await expect(main.getByRole('heading', { name: 'Screenings', exact: true })).toBeVisible();
      expect(await main.innerText(), id).not.toMatch(RAW_OR_STRAY);
      await main.getByRole('button', { name: 'Back', exact: true }).click();
      await expect(page.getByTestId('programme-search')).toBeVisible();
    }
  });
}
