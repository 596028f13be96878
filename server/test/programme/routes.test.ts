import { setTimeout as sleep } from 'node:timers/promises';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { DATABASES } from '../support/database';
import { freshFestival } from '../support/festival';
import { programmeOf, served } from '../support/programmes';

describe.each(DATABASES)('the programme on %s', kind => {
  const festival = freshFestival(kind);
  const get = (url, headers) => festival.app.inject({ url, headers });

  test.each(['/programme', '/programme/meta'])('%s says that none is published yet', async url => {
    const response = await get(url);
    expect([response.statusCode, response.json().code]).toEqual([404, 'noProgramme']);
  });

  test('is the same in every encoding, and agrees with its meta', async () => {
    await festival.publish(programmeOf(3));
    const plain = await get('/programme');
    const brotli = await get('/programme', { 'accept-encoding': 'gzip, deflate, br' });
    const gzip = await get('/programme', { 'accept-encoding': 'br;q=0, gzip;q=0.5' });
    expect([plain, brotli, gzip].map(r => r.headers['content-encoding'])).toEqual([
      undefined,
      'br',
      'gzip',
    ]);
    expect(brotliDecompressSync(brotli.rawPayload).toString()).toBe(plain.body);
    expect(gunzipSync(gzip.rawPayload).toString()).toBe(plain.body);
    expect(gzip.headers.vary).toBe('accept-encoding');
    expect((await get('/programme/meta')).json()).toEqual(plain.json().meta);
  });

  test('is answered over a socket as the route answers it', async () => {
    await festival.publish(programmeOf(3));
    const url = await festival.app.listen({ host: '127.0.0.1', port: 0 });
    const headers = { 'accept-encoding': 'gzip' };
    await festival.app.programme.refresh();
    const response = await fetch(`${url}/programme`, { headers });
    const { date, connection, ...routed } = (await get('/programme', headers)).headers;
    expect(Object.fromEntries(response.headers)).toMatchObject(routed);
    expect(await response.json()).toEqual(await served(festival));
  });

  test('is not sent again while the ETag holds', async () => {
    await festival.publish(programmeOf(1));
    const known = { 'if-none-match': (await get('/programme')).headers.etag };
    expect((await get('/programme', known)).statusCode).toBe(304);
    await festival.publish(programmeOf(2));
    expect((await get('/programme', known)).statusCode).toBe(200);
  });

  test('is still served when the database fails, which the health check reports', async () => {
    await festival.publish(programmeOf(2));
    expect((await get('/health')).json()).toEqual({
      status: 'ok',
      programme: (await served(festival)).meta.version,
    });
    await festival.db.schema.dropTable('programmes').execute();
    await sleep(300);
    expect((await served(festival)).films).toHaveLength(2);
    expect((await get('/health')).statusCode).toBe(503);
  });
});
