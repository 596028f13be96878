import { truncateSync } from 'node:fs';
import { prepareFeed, publishFeed } from '../../src/publishing/prepare';
import { sourceOf } from '../../src/publishing/source';
import { DATABASES } from '../support/database';
import { freshFestival } from '../support/festival';
import { programmeOf, runOn, served } from '../support/programmes';

describe('a feed', () => {
  const festival = freshFestival();

  test('is refused with every problem, and the published one stays', async () => {
    await festival.publish(programmeOf(1));
    const feed = programmeOf(4, { timeZone: 'Europe/Atlantis' });
    feed.screenings[0].venueId = 'nowhere';
    feed.screenings[1].endsAt = '2027-02-12T09:00';
    feed.screenings[3].id = 's3';
    feed.films[0].stillUrl = 'lost.jpg';
    const { code, output } = await runOn(festival, 'publish', feed);
    expect(code).toBe(1);
    expect(output.split('\n')).toEqual([
      expect.stringMatching(/^screenings "s3" id: is a duplicate/),
      expect.stringMatching(/^screenings "s1" venueId: .*"nowhere"/),
      expect.stringMatching(/^meta timeZone: unknown time zone/),
      expect.stringMatching(/^screenings "s2" endsAt: .* is before the start/),
      expect.stringMatching(/^films "f1" stillUrl: no file "lost.jpg"/),
      '5 problems. Nothing was changed.',
    ]);
    expect((await served(festival)).films).toHaveLength(1);
  });

  test('is published as plain text, with safe links and times in festival time', async () => {
    const feed = programmeOf(2);
    Object.assign(feed.films[0], {
      titleOriginal: 'Salt &amp; <i>Sand</i>',
      synopsisEn: '&nbsp;',
      websiteUrl: 'javascript:alert(1)',
      socialUrl: 'www.example.org',
      year: 0,
    });
    feed.screenings[0].startsAt = '2027-02-12T08:30:00Z';
    feed.infoPages = [{ id: 'faq', titleEn: 'FAQ', bodyEn: '- a\n    - <b> &amp;' }];
    const { output } = await runOn(festival, 'publish', feed);
    expect(output).toContain(
      'Note: films "f1" websiteUrl: "javascript:alert(1)" is no web address',
    );
    const { films, screenings, infoPages } = await served(festival);
    expect(films[0]).toEqual({
      id: 'f1',
      titleOriginal: 'Salt & Sand',
      socialUrl: 'https://www.example.org',
      directors: [],
      countries: [],
      premiere: 'none',
    });
    expect(screenings[0].startsAt).toBe('2027-02-12T09:30:00');
    expect(infoPages[0].bodyEn).toBe(feed.infoPages[0].bodyEn);
  });

  test('is refused when a title is nothing but markup', async () => {
    const feed = programmeOf(1);
    feed.films[0].titleOriginal = '<p>&nbsp;</p>';
    expect((await runOn(festival, 'check', feed)).output).toContain(
      'films "f1" titleOriginal: is missing',
    );
  });

  test('has a version that follows its content, not what the editor wrote', async () => {
    await runOn(festival, 'publish', programmeOf(2, { version: 'one' }));
    const { meta } = await served(festival);
    festival.passTime(60_000);
    expect((await runOn(festival, 'publish', programmeOf(2, { version: 'two' }))).output).toContain(
      'No changes',
    );
    expect((await served(festival)).meta).toEqual(meta);
    await runOn(festival, 'publish', programmeOf(3, { version: 'one' }));
    expect((await served(festival)).meta.version).not.toBe(meta.version);
  });

  test.each([
    ['{\n"meta": {},\n}', /feed\.json, line 3: this is not valid JSON/],
    ['null', /^feed: is missing/],
    [Buffer.from('{"films":"Ü"}', 'latin1'), /not UTF-8/],
    [JSON.stringify(programmeOf(5_001)), /5001 records are more than the limit of 5000/],
  ])('that cannot be used is refused with the cause (%#)', async (content, cause) => {
    expect(await festival.run('check', festival.file('feed.json', content))).toEqual({
      code: 1,
      output: expect.stringMatching(cause),
    });
  });

  test('is refused unread when it is too large or not there', async () => {
    const path = festival.file('feed.json', '');
    truncateSync(path, 21 * 1024 * 1024);
    expect((await festival.run('check', path)).output).toContain(
      '21.0 MB is more than the limit of 20 MB',
    );
    expect((await festival.run('check', `${path}x`)).output).toContain('there is no such file');
  });
});

describe('the changes', () => {
  const festival = freshFestival();
  beforeEach(() => festival.publish(programmeOf(30)));

  test.each(['check', 'publish'])('are listed by %s', async command => {
    const feed = programmeOf(30);
    Object.assign(feed.screenings[0], { startsAt: '2027-02-12T10:30', venueId: 'babylon' });
    feed.screenings[1].status = 'cancelled';
    feed.screenings[2].status = 'soldOut';
    feed.screenings[3].id = 'extra';
    const { code, output } = await runOn(festival, command, feed);
    expect(code).toBe(0);
    expect(output.split('\n').slice(0, -1)).toEqual([
      'Screenings: 1 added, 1 moved, 1 cancelled, 1 removed, 1 changed',
      '  added     extra "Film 4", 2027-02-12 10:00–11:30, Astor',
      '  moved     s1 "Film 1", 2027-02-12 10:00–11:30, Astor → 2027-02-12 10:30–11:30, Babylon',
      '  cancelled s2 "Film 2", 2027-02-12 10:00–11:30, Astor',
      '  removed   s4 "Film 4", 2027-02-12 10:00–11:30, Astor',
      '  changed   s3 "Film 3", 2027-02-12 10:00–11:30, Astor: now soldOut',
    ]);
    expect((await served(festival)).screenings[1].status).toBe(
      command === 'check' ? 'scheduled' : 'cancelled',
    );
  });

  const withScreenings = change => {
    const feed = programmeOf(30);
    return { ...feed, screenings: feed.screenings.map(change) };
  };

  test.each([
    ['new ids', withScreenings(s => ({ ...s, id: `new-${s.id}` })), 'removes 30 of 30 screenings'],
    [
      'ids that went to other films',
      withScreenings((s, i) => ({ ...s, id: `s${i + 2}` })),
      'removes 30 of 30 screenings',
    ],
    ['a tenth of the screenings gone', programmeOf(27), 'removes 3 of 30 screenings'],
    ['another edition', programmeOf(30, { edition: 2028 }), 'ends all accreditations for 2027'],
  ])('need confirmation with %s', async (_, feed, warning) => {
    const before = await served(festival);
    expect(await runOn(festival, 'check', feed)).toEqual({
      code: 0,
      output: expect.stringContaining(warning),
    });
    expect(await runOn(festival, 'publish', feed)).toEqual({
      code: 1,
      output: expect.stringContaining(warning),
    });
    expect(await served(festival)).toEqual(before);
    expect((await runOn(festival, 'publish', feed, '--yes')).code).toBe(0);
    expect(await served(festival)).not.toEqual(before);
  });

  test('are cut short unless --all is given', async () => {
    expect((await runOn(festival, 'check', programmeOf(1))).output).toContain('… and 9 more');
    expect((await runOn(festival, 'check', programmeOf(1), '--all')).output).toContain(
      's30 "Film 30"',
    );
  });
});

describe.each(DATABASES)('publishing on %s', kind => {
  const festival = freshFestival(kind);

  test('is undone by rollback, one step at a time', async () => {
    const history = [];
    for (const size of [1, 2, 30]) {
      await runOn(festival, 'publish', programmeOf(size));
      history.push(await served(festival));
    }
    expect((await festival.run('rollback')).output).toContain('Screenings: 28 removed');
    expect(await served(festival)).toEqual(history[1]);
    await festival.run('rollback');
    expect(await festival.run('rollback')).toEqual({
      code: 1,
      output: 'There is no earlier programme to go back to.',
    });
    expect(await served(festival)).toEqual(history[0]);
  });

  test('is rolled back into another edition only when confirmed', async () => {
    await festival.publish(programmeOf(1, { edition: 2026 }));
    await festival.publish(programmeOf(1));
    expect((await festival.run('rollback')).code).toBe(1);
    await festival.run('rollback', '--yes');
    expect((await served(festival)).meta.edition).toBe(2026);
  });

  test('lets one of several editors at once through, and tells the others', async () => {
    const { services } = festival;
    const drafts = await Promise.all(
      [1, 2, 3, 4].map(size => prepareFeed(services, sourceOf(programmeOf(size)))),
    );
    const results = await Promise.allSettled(
      drafts.map(({ feed }) => publishFeed(services, feed, undefined)),
    );
    expect(results.flatMap(result => result.reason?.message ?? [])).toEqual(
      Array(3).fill(expect.stringContaining('Someone else published')),
    );
  });
});
