import { expect, expectAccessible, openApp, smallFeed, test } from './support/fixtures';
import { button, heading } from './support/visitor';

test('the language changes at once, and lasts', async ({ page }) => {
  await openApp(page, '/info');
  await expect(button(page, 'About')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Deutsch').click();
  await expect(button(page, 'Über uns')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Planer' })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await page.reload();
  await expect(heading(page, 'Einstellungen')).toBeVisible();
});

test('an info page fetches no picture, and its links open once, by keyboard too', async ({
  page,
  server,
}) => {
  const feed = smallFeed();
  feed.infoPages[1].bodyEn = [
    '### Tickets',
    'In the [shop](https://tickets.example.org), [not here](javascript:alert(1)).',
    '![The box office](https://pictures.example.org/a.jpg)',
    '- Write to press@example.org',
  ].join('\n\n');
  await server.publish(feed);
  const outside: string[] = [];
  await page.context().route('https://*.example.org/**', route => {
    outside.push(route.request().url());
    return route.fulfill({ body: '' });
  });

  await openApp(page, '/info/faq');
  await expect(page.getByText('The box office')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['shop', 'press@example.org']);
  await expectAccessible(page);

  const opening = page.waitForEvent('popup');
  await page.getByRole('link', { name: 'shop' }).press('Enter');
  await expect(await opening).toHaveURL('https://tickets.example.org/');
  await expect(page).toHaveURL('/info/faq');
  expect(outside).toEqual(['https://tickets.example.org/']);
});
