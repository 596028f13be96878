import { setTimeout as sleep } from 'node:timers/promises';
import { DATABASES } from '../support/database';
import { client, freshInstallation } from '../support/processes';
import { programmeOf } from '../support/programmes';

// SQLite runs inside the processes that are killed, so it has the most to show.
const ROUNDS = { SQLite: 20, PostgreSQL: 5 };
const FILMS = 300;

/** Every record tells its round, so that a mixture of two programmes would show. */
function programmeOfRound(round) {
  const feed = programmeOf(FILMS, { festivalName: `${round}` });
  for (const film of feed.films) film.ageRating = `${round}`;
  for (const screening of feed.screenings) screening.hall = `${round}`;
  return feed;
}

function roundOf({ meta, films, screenings }) {
  const marks = [...films.map(film => film.ageRating), ...screenings.map(({ hall }) => hall)];
  expect(marks.filter(mark => mark === meta.festivalName)).toHaveLength(2 * FILMS);
  return Number(meta.festivalName);
}

/** Repeats a call until the server is gone, and returns the answers. */
async function untilKilled(call) {
  const answers = [];
  for (;;) {
    const answer = await call(answers.length).catch(() => undefined);
    if (!answer) return answers;
    answers.push(answer);
    await sleep(10);
  }
}

describe.each(DATABASES)('on %s', kind => {
  const site = freshInstallation(kind);

  test(`${ROUNDS[kind]} rounds of killing lose nothing acknowledged and serve no half programme`, async () => {
    await site.run(['publish', site.file('feed.json', programmeOfRound(0))]);
    let server = await site.serve();
    const [ada, ben] = await site.members(server.url, ['ada', 'ben']);
    const messages = await site.thread(server.url, ada, ben);
    const acknowledged = [];
    let published = 0;

    for (let round = 1; round <= ROUNDS[kind]; round++) {
      const publisher = site.start(['publish', site.file('feed.json', programmeOfRound(round))]);
      const sending = [ada, ben].map(({ token, email }) =>
        untilKilled(count =>
          client(server.url, token)('POST', messages, { body: `${email} ${round}.${count}` }),
        ),
      );
      const reading = untilKilled(() => server.call('GET', '/programme'));

      // The publisher lists the changes just before it writes; the kills sweep the time after.
      await publisher.says(/Films:/);
      await (round % 5 === 0 ? publisher.says(/Published/) : sleep(2 * (round - 1)));
      const [{ output }] = await Promise.all([publisher.stop('SIGKILL'), server.stop('SIGKILL')]);

      const sent = (await Promise.all(sending)).flat();
      expect(sent.filter(({ status }) => status >= 300)).toEqual([]);
      acknowledged.push(...sent.map(({ body }) => body.body));
      for (const { body } of await reading) expect([published, round]).toContain(roundOf(body));

      server = await site.serve();
      const allowed = output.includes('Published') ? [round] : [published, round];
      published = roundOf((await server.call('GET', '/programme')).body);
      expect(allowed).toContain(published);
    }

    const stored = new Set();
    for (let before = -1; before < stored.size;) {
      before = stored.size;
      const page = await client(server.url, ada.token)('GET', `${messages}?after=${stored.size}`);
      for (const { body } of page.body) stored.add(body);
    }
    expect(acknowledged.length).toBeGreaterThan(ROUNDS[kind]);
    expect(acknowledged.filter(body => !stored.has(body))).toEqual([]);
  }, 180_000);
});
