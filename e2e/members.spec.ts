import type { Page } from '@playwright/test';

import { expect, expectAccessible, openApp, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

async function signIn(page: Page, email: string) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('foyer-demo-pass');
  await field(page, 'Password').press('Enter');
}

async function openAs(page: Page, email: string) {
  await openApp(page, '/members');
  await signIn(page, email);
  await expect(button(page, 'My Profile')).toBeVisible();
}

test('acceptance check 10: only an accredited account reaches Members Home', async ({ page }) => {
  await openApp(page, '/members');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, 'guest@example.org');
  await expect(text(page, 'Your account is not accredited for this year')).toBeVisible();
  await button(page, 'Sign out').click();
  await signIn(page, 'press@example.org');
  await expect(button(page, 'Directory')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(text(page, 'Jonas Öztürk')).toBeVisible();
  const otherTab = await page.context().newPage();
  await otherTab.goto('/members/directory');
  await expect(button(otherTab, 'Sign in')).toBeVisible();
});

test('acceptance check 11: two members meet and write', async ({ page: mara, browser }) => {
  const lea = await browser.newPage();
  await Promise.all([openAs(mara, 'industry@example.org'), openAs(lea, 'lea@example.org')]);

  await button(mara, 'Directory').click();
  await field(mara, 'Search members').fill('brandstatter');
  await expect(button(mara, /^Kenji/)).toBeHidden();
  await button(mara, /^Lea Brandstätter/).click();
  await field(mara, 'Message (optional)').fill('About a score');
  await expectAccessible(mara);
  await button(mara, 'Send contact request').click();
  await expect(text(mara, 'Pending')).toBeVisible();

  await button(lea, /^Contact Requests/).click();
  await expect(text(lea, 'About a score')).toBeVisible();
  await button(lea, 'Accept').click();
  await button(lea, 'Write message').click();
  await field(lea, 'Message').fill('Gern, <b>morgen</b>?');
  await button(lea, 'Send').click();
  await expect(field(lea, 'Message')).toHaveValue('');

  await mara.goto('/members/messages');
  await button(mara, /^Lea Brandstätter, 1 unread message/).click();
  await field(mara, 'Message').fill('Tomorrow it is.');
  await button(mara, 'Send').click();
  for (const page of [mara, lea]) {
    await expect(page.getByRole('log')).toContainText(/Gern, <b>morgen<\/b>\?.*Tomorrow it is\./);
  }
  await expectAccessible(mara);
  await lea.close();
});

test('acceptance check 12: Rights & Sales is on the film page for members only', async ({
  page,
}) => {
  await openAs(page, 'industry@example.org');
  await button(page, 'Rights & Sales').click();
  await button(page, /^The Quiet Year/).click();
  await expect(page).toHaveURL('/film/quiet');
  await expect(text(page, 'Maré Alta Sales')).toBeVisible();
  await expect(text(page, 'Germany, Austria, Switzerland, France')).toBeVisible();

  await page.goto('/members');
  await button(page, 'Sign out').click();
  await page.goto('/film/quiet');
  await expect(page.getByTestId('screening-s1')).toBeVisible();
  await expect(page.getByText('Rights & Sales')).toHaveCount(0);
});

test('acceptance check 9: offline, Members asks for a connection', async ({ page, context }) => {
  await openAs(page, 'industry@example.org');
  await context.setOffline(true);
  await expect(text(page, "Members' area needs a connection")).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Directory')).toBeVisible();
});

test('a profile takes a photo from a file, and is saved', async ({ page }) => {
  await openAs(page, 'industry@example.org');
  await button(page, 'My Profile').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photo').click();
  await (await chooser).setFiles('app/src/assets/images/icon.png');
  await expect(page.locator('img[src^="data:image/jpeg"]').filter({ visible: true })).toBeVisible();
  await field(page, 'Name').fill('Mara L.');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Profile saved')).toBeVisible();
  await button(page, 'Back').click();
  await expect(text(page, 'Mara L.')).toBeVisible();
});
