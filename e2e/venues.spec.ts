import { expect, expectAccessible, openApp, shown, test } from './support/fixtures';
import { button, heading } from './support/visitor';

test('a venue gives directions, today’s showings and a way to other days', async ({ page }) => {
  await page.clock.setSystemTime('2027-02-13T08:00:00+01:00');
  await openApp(page, '/venues');
  await expect(shown(page, 'venue-astor')).toContainText(/Uferstraße 1.*U2 to Markt.*Step-free/);
  await expectAccessible(page);

  await page.context().route('https://www.google.com/**', route => route.fulfill({ body: '' }));
  const opening = page.waitForEvent('popup');
  await button(page, 'Directions: Astor').click();
  const map = await opening;
  await expect(map).toHaveURL(/destination=52\.52,13\.405$/);
  await map.close();

  await button(page, /^Astor/).click();
  await expect(heading(page, 'Today · Saturday 13 February')).toBeVisible();
  await expect(shown(page, /^(screening|event)-/)).toHaveText([/Amber Coast/]);
  await button(page, 'Fri 12 Feb').click();
  await expect(shown(page, /^(screening|event)-/)).toHaveText([/Opening Gala/, /The Quiet Year/]);
  await expectAccessible(page);
});
