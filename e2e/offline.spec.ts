import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { startStandIn } from '../server/test/standIn';
import { expect, openApp, shown, smallFeed, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const installed = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller);
const starOf = (page: Page, id: string) =>
  shown(page, `screening-${id}`).getByRole('button', { name: /^Favourite/ });

test('acceptance check 9: offline, the app reopens with the programme, a banner and a favourite’s still', async ({
  page,
  context,
  server,
}) => {
  await openApp(page, '/film/quiet');
  await installed(page);
  await starOf(page, 's1').click();
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('stills')).keys()).length))
    .toBeGreaterThan(0);

  await server.behave('offline');
  await context.setOffline(true);
  await page.goto('/');
  await expect(page.getByText('Offline · Last updated Thu 11 Feb, 12:00')).toBeVisible();
  await shown(page, 'film-quiet').click();
  await expect(starOf(page, 's1')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('button', { name: /^Still from/ })).toBeVisible();

  await page.getByRole('button', { name: /Saal 1: address/ }).click();
  await expect(page.getByText('U2 to Markt')).toBeVisible();
});

test('a programme of nearly 20 MB is cached and read back', async ({ page, server }) => {
  const feed = smallFeed();
  for (let id = 0; id < 1900; id += 1)
    feed.films.push({
      id: `f${id}`,
      titleOriginal: `Film ${id}`,
      synopsisEn: 'Long text. '.repeat(900),
    });
  await server.publish(feed);
  await openApp(page);
  await page.waitForFunction(async () => ((await navigator.storage.estimate()).usage ?? 0) > 0);
  await installed(page);

  await server.behave('offline');
  await page.goto('/film/f1899');
  await expect(page.getByRole('heading', { name: 'Film 1899' })).toBeVisible();
});

test('two tabs keep each other’s favourites', async ({ page, context }) => {
  await openApp(page, '/film/quiet');
  const other = await context.newPage();
  await other.goto('/film/quiet');
  await starOf(other, 's2').click();
  await expect(starOf(page, 's2')).toHaveAttribute('aria-pressed', 'true');
  await starOf(page, 's1').click();
  await expect(starOf(other, 's1')).toHaveAttribute('aria-pressed', 'true');

  await other.reload();
  await expect(other.getByRole('button', { name: /^Favourite/, pressed: true })).toHaveCount(2);
});

test('a new release takes over at the next opening', async ({ page }) => {
  const web = mkdtempSync(join(tmpdir(), 'foyer-release-'));
  cpSync(process.env.WEB_DIR ?? join(__dirname, '../app/dist/web'), web, { recursive: true });
  let server = await startStandIn({ web });
  await openApp(page, server.url);
  await installed(page);
  await page.goto('about:blank');
  await server.stop();

  const rewrite = (file: string, from: string | RegExp, to: string) =>
    writeFileSync(join(web, file), readFileSync(join(web, file), 'utf8').replace(from, to));
  rewrite('index.html', '<body>', '<body data-release="next">');
  rewrite('sw.js', /(index\.html",revision:")\w+/, '$1next');
  for (const copy of ['sw.js.br', 'sw.js.gz']) rmSync(join(web, copy));
  server = await startStandIn({ web, port: Number(new URL(server.url).port) });

  await page.goto(server.url);
  await expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean((await navigator.serviceWorker.getRegistration())?.waiting),
      ),
    )
    .toBe(true);
  await page.goto(server.url, { waitUntil: 'commit' });
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(shown(page, 'film-amber')).toBeVisible();

  await server.stop();
  rmSync(web, { recursive: true });
});
