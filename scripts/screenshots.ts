// Retakes the README's pictures. Start the demo first; its address is the optional argument.
import { mkdirSync } from 'node:fs';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { launchOptions } from '../e2e/support/chromium';

const FOLDER = 'docs/screenshots';
const SETTLE_MS = 2500;

async function save(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .webp({ quality: 85 })
    .toFile(`${FOLDER}/${name}.webp`);
}

async function retake(baseURL: string): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  const browser = await chromium.launch(launchOptions);
  const visit = async (path: string, language: string): Promise<Page> => {
    const viewport = { width: 390, height: 844 };
    const page = await browser.newPage({
      baseURL,
      viewport,
      deviceScaleFactor: 2,
      timezoneId: 'Europe/Berlin',
    });
    await page.goto(path);
    await page.getByRole('button', { name: language }).click();
    return page;
  };

  const english = await visit('/', 'English');
  await save(english, 'programme');
  await english.getByTestId('film-amber').click();
  await save(english, 'film');
  await english
    .getByRole('button', { name: /^Add to calendar/ })
    .last()
    .click();
  await save(english, 'calendar');

  const german = await visit('/film/amber', 'Deutsch');
  await german
    .getByRole('button', { name: /^Favorit/ })
    .first()
    .click();
  await german.mouse.wheel(0, 620);
  await save(german, 'screenings');
  await browser.close();
}

void retake(process.argv[2] ?? 'http://127.0.0.1:3000');
