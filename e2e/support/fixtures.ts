import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { smallFeed, startStandIn } from '../../server/test/standIn';

export { expect, smallFeed };

const EVE_OF_FESTIVAL = '2027-02-11T12:00:00+01:00';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/** `server` is the stand-in with the web build, fresh for each test. An uncaught error fails the test. */
export const test = base.extend<{ server: StandIn }, { standIn: StandIn }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const standIn = await startStandIn({ web: true });
      await provide(standIn);
      await standIn.stop();
    },
    { scope: 'worker' },
  ],
  server: [
    async ({ standIn }, provide) => {
      await standIn.reset();
      await provide(standIn);
    },
    { auto: true },
  ],
  baseURL: ({ standIn }, provide) => provide(standIn.url),
  page: async ({ page }, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await page.clock.setSystemTime(EVE_OF_FESTIVAL);
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** A first visit to a page, through the language picker. */
export async function openApp(page: Page, path = '/', language: 'de' | 'en' = 'en') {
  await page.goto(path);
  await page.getByRole('button', { name: language === 'de' ? 'Deutsch' : 'English' }).click();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** A row or card of the page in front; covered pages stay in the document. */
export const shown = (page: Page, testId: string | RegExp) =>
  page.getByTestId(testId).filter({ visible: true });

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(
    violations.map(({ id, nodes }) => `${id}: ${nodes.map(node => node.html).join('\n')}`),
  ).toEqual([]);
}
