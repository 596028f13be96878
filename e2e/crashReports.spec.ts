import { expect, test } from '@playwright/test';

import { startStandIn } from '../server/test/standIn';
import { openApp, shown } from './support/fixtures';

test.skip(!process.env.EXPO_PUBLIC_SENTRY_DSN, 'Needs a build with a Sentry DSN');

// Not the shared fixture, which fails a test on any uncaught error.
test('a build with a DSN works, and reports a crash without its text or the page’s token', async ({
  page,
}) => {
  const server = await startStandIn({ web: true });
  const reports: string[] = [];
  await page.route('**/envelope/**', route => {
    reports.push(route.request().postData() ?? '');
    return route.fulfill({ json: {} });
  });

  await openApp(page, `${server.url}/members/set-password?token=SECRET`);
  await expect(page.getByLabel('New password')).toBeVisible();
  expect(await page.evaluate(() => '__SENTRY__' in window)).toBe(false);
  let body = `Promise.reject(new RangeError('SECRET text')); throw new TypeError('SECRET text');`;
  await page.route('**/faulty.js', route =>
    route.fulfill({ body, contentType: 'text/javascript' }),
  );
  await page.addScriptTag({ url: '/faulty.js' });
  await expect.poll(() => reports.join()).toMatch(/"type":"TypeError".*"lineno":\d+/);
  await expect.poll(() => reports.join()).toContain('"type":"RangeError"');

  // Now Sentry's own handlers listen too, and still each error is sent once.
  body = `throw new SyntaxError('SECRET text');`;
  await page.addScriptTag({ url: '/faulty.js' });
  await expect.poll(() => reports.join()).toContain('"type":"SyntaxError"');

  await page.getByLabel('Venues').click();
  await expect(shown(page, 'venue-astor')).toBeVisible();
  expect(reports).toHaveLength(3);
  expect(reports.join()).not.toContain('SECRET');
  await server.stop();
});
