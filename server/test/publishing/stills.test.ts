import { DAY } from '@foyer/core/time/clock';
import sharp from 'sharp';
import { heldStillNames } from '../../src/stills/store';
import { DATABASES } from '../support/database';
import { freshFestival } from '../support/festival';
import { programmeOf, runOn, served, STILL } from '../support/programmes';

function withStills(...stills) {
  const feed = programmeOf(stills.length);
  stills.forEach((stillUrl, index) => Object.assign(feed.films[index], { stillUrl }));
  return feed;
}

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

describe.each(DATABASES)('a still on %s', kind => {
  const festival = freshFestival(kind);
  const fetchStill = url => festival.app.inject(url);

  test('is served for cards and for the film page, to be kept for a year', async () => {
    festival.file('stills/ebbe.jpg', STILL);
    await runOn(festival, 'publish', withStills('ebbe.jpg', 'stills\\ebbe.jpg'));
    const [film, other] = (await served(festival)).films;
    expect(other.stillUrl).toBe(film.stillUrl);
    for (const [url, width, format] of [
      [film.stillUrl, 1600, 'jpeg'],
      [film.stillCardUrl, 480, 'webp'],
    ]) {
      const { headers, rawPayload } = await fetchStill(url);
      expect(headers).toMatchObject({
        'content-type': `image/${format}`,
        'cache-control': 'public, max-age=31536000, immutable',
      });
      expect(await sharp(rawPayload).metadata()).toMatchObject({ width, format });
    }
    expect((await fetchStill('/stills/none%00.jpeg')).statusCode).toBe(404);
  });

  test('gets a new address when its file changes, and keeps the old one for rollback', async () => {
    const publishWith = async bytes => {
      festival.file('a.png', await bytes.png().toBuffer());
      await runOn(festival, 'publish', withStills('a.png'));
      return (await served(festival)).films[0].stillUrl;
    };
    const first = await publishWith(picture(40, 20));
    const second = await publishWith(picture(50, 20));
    expect(second).not.toBe(first);
    await festival.run('rollback');
    festival.passTime(2 * DAY);
    await publishWith(picture(60, 20));
    expect((await fetchStill(first)).statusCode).toBe(200);
    expect((await fetchStill(second)).statusCode).toBe(404);
  });
});

describe('a still', () => {
  const festival = freshFestival();

  test('is turned upright and loses its metadata', async () => {
    festival.file(
      'phone.jpg',
      await picture(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );
    await festival.publish(withStills('phone.jpg'));
    const { rawPayload } = await festival.app.inject((await served(festival)).films[0].stillUrl);
    const { width, height, exif } = await sharp(rawPayload).metadata();
    expect([width, height, exif]).toEqual([20, 40, undefined]);
  });

  test('on another host is linked', async () => {
    await festival.publish(
      withStills('https://example.org/a b.jpg', 'cdn.example.org/b.jpg', 'javascript:x'),
    );
    expect((await served(festival)).films.map(film => film.stillUrl)).toEqual([
      'https://example.org/a%20b.jpg',
      'https://cdn.example.org/b.jpg',
      undefined,
    ]);
  });

  test('that is missing, broken or outside the folder stops the programme', async () => {
    festival.file('cut.jpg', STILL.subarray(0, 2_000));
    const { code, output } = await runOn(
      festival,
      'check',
      withStills('lost.jpg', 'cut.jpg', '../private.jpg'),
    );
    expect(code).toBe(1);
    expect(output).toMatch(
      /"f1".*no file.*\n.*"f2".*cannot be read as a picture.*\n.*"f3".*lies outside/,
    );
  });

  test('is not stored by check', async () => {
    festival.file('ebbe.jpg', STILL);
    expect((await runOn(festival, 'check', withStills('ebbe.jpg'))).code).toBe(0);
    expect((await heldStillNames(festival.db)).size).toBe(0);
  });

  test('survives publishing the feed as the server sends it', async () => {
    festival.file('ebbe.jpg', STILL);
    await festival.publish(withStills('ebbe.jpg'));
    expect((await runOn(festival, 'publish', await served(festival))).output).toContain(
      'No changes',
    );
  });
});
