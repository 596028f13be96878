import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { freshFestival } from '../support/festival';
import { programmeOf, STILL } from '../support/programmes';

const SHELL = '<html><head><title>Foyer</title><script>start()</script></head></html>';
const SCRIPT = '/index-0123456789abcdef0123456789abcdef.js';
const FINGERPRINT = Array(32).fill('AB').join(':');

const folder = mkdtempSync(join(tmpdir(), 'foyer-test-'));
const web = join(folder, 'web');
mkdirSync(web);
writeFileSync(join(folder, 'secret.txt'), 'secret');
writeFileSync(join(web, 'index.html'), SHELL);
writeFileSync(join(web, 'sw.js'), 'worker()');
writeFileSync(join(web, SCRIPT), 'app()');
writeFileSync(join(web, `${SCRIPT}.br`), brotliCompressSync('app()'));
afterAll(() => rmSync(folder, { recursive: true }));

const festival = freshFestival('SQLite', {
  env: {
    WEB_DIR: web,
    PUBLIC_URL: 'https://festival.example.org/',
    APPLE_APP_ID: 'ABCDE12345.org.example.festival',
    ANDROID_PACKAGE: 'org.example.festival',
    ANDROID_CERT_SHA256: FINGERPRINT,
  },
});
const get = (url, headers) => festival.app.inject({ url, headers });

describe('the web build', () => {
  test.each(['/', '/index.html', '/planner', '/film/unknown', '/members/set-password?token=x'])(
    'opens at %s',
    async url => {
      const { statusCode, body, headers } = await get(url);
      expect([statusCode, body, headers['cache-control']]).toEqual([200, SHELL, 'no-cache']);
    },
  );

  test('opens at any other address only for a browser that asks for a page', async () => {
    expect((await get('/elsewhere', { accept: 'text/html' })).body).toBe(SHELL);
    expect((await get('/elsewhere')).json().code).toBe('notFound');
    expect((await get(SCRIPT.replace('0', '1'), { accept: 'text/html' })).statusCode).toBe(404);
  });

  test('is sent precompressed, and only hashed files are kept without asking', async () => {
    const accepts = { 'accept-encoding': 'gzip, br' };
    expect((await get(SCRIPT, accepts)).headers).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect((await get(SCRIPT)).body).toBe('app()');
    const worker = await get('/sw.js', accepts);
    expect([worker.body, worker.headers['cache-control']]).toEqual(['worker()', 'no-cache']);
  });

  test.each(['/..%2fsecret.txt', '/%2e%2e/secret.txt', '/%00'])(
    'gives nothing away at %s',
    async url => {
      expect((await get(url)).statusCode).toBe(404);
    },
  );

  test('may run its own scripts and no others', async () => {
    const { headers } = await get('/');
    const hash = createHash('sha256').update('start()').digest('base64');
    expect(headers['content-security-policy']).toContain(`script-src 'self' 'sha256-${hash}';`);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'strict-transport-security': 'max-age=31536000',
    });
  });

  test("names the festival's phone apps", async () => {
    expect(
      (await get('/.well-known/apple-app-site-association')).json().applinks.details[0].appIDs,
    ).toEqual(['ABCDE12345.org.example.festival']);
    expect((await get('/.well-known/assetlinks.json')).json()[0].target).toMatchObject({
      package_name: 'org.example.festival',
      sha256_cert_fingerprints: [FINGERPRINT],
    });
  });
});

describe('a link preview', () => {
  const tag = (html, name) => new RegExp(`<meta \\w+="${name}" content="([^"]*)">`).exec(html)?.[1];
  const pageOf = async (film, url, headers) => {
    const feed = programmeOf(1, { festivalName: 'Filmtage' });
    festival.file('still.jpg', STILL);
    feed.films.push({ id: 'a/b ü', titleOriginal: 'Quiet', ...film });
    await festival.publish(feed);
    return (await get(url ?? '/film/a%2Fb%20%C3%BC?from=chat', headers)).body;
  };

  test("has the film's title, synopsis and still", async () => {
    const html = await pageOf({
      synopsisEn: `One.\n\n${'Long word '.repeat(40)}`,
      stillUrl: 'still.jpg',
    });
    expect(html).toContain('<title>Quiet · Filmtage</title>');
    expect(tag(html, 'og:description')).toMatch(
      /^One\. (Long word ){19}Long…$|^One\. (Long word )+(Long )?\w+…$/,
    );
    expect(tag(html, 'og:url')).toBe('https://festival.example.org/film/a%2Fb%20%C3%BC');
    const image = new URL(tag(html, 'og:image'));
    expect(image.origin).toBe('https://festival.example.org');
    expect((await get(image.pathname)).headers['content-type']).toBe('image/jpeg');
  });

  test("is in the reader's language", async () => {
    const html = await pageOf({ titleDe: 'Still', titleEn: 'Quiet' }, undefined, {
      'accept-language': 'fr, de-AT;q=0.8, en;q=0.5',
    });
    expect([tag(html, 'og:title'), tag(html, 'og:image')]).toEqual(['Still', undefined]);
  });

  test("keeps the feed's text as text", async () => {
    const html = await pageOf({
      titleOriginal: '"&gt;&lt;/title&gt;&lt;script&gt;$& $`',
      stillUrl: 'https://example.org/"><b>.jpg',
    });
    expect(tag(html, 'og:title')).toBe('&quot;&gt;&lt;/title&gt;&lt;script&gt;$&amp; $`');
    expect(html.match(/<script|<b>/g)).toEqual(['<script']);
  });

  test('is there for a venue too', async () => {
    expect(tag(await pageOf({}, '/venue/astor'), 'og:title')).toBe('Astor');
  });
});
