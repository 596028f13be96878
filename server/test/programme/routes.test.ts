import { DATABASES } from '../support/database';
import { openFestival } from '../support/festival';

describe.each(DATABASES)('the programme on %s', kind => {
  test('has no meta until one is published', async () => {
    const festival = await openFestival(kind);
    expect((await festival.app.inject('/programme/meta')).json().code).toBe('noProgramme');
    await festival.publish({ meta: { edition: 2027 }, films: [] });
    expect((await festival.app.inject('/programme/meta')).json().edition).toBe(2027);
    await festival.close();
  });
});
