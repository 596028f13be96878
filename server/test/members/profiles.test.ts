import { fold } from '@foyer/core/text/fold';
import fc from 'fast-check';
import sharp from 'sharp';
import { DATABASES } from '../support/database';
import { outcome, picture, sharedMembersArea, times } from './support';

describe.each(DATABASES)('profiles on %s', kind => {
  const area = sharedMembersArea(kind);

  test('a profile begins with the accreditation, hidden until it is turned on', async () => {
    const [member, reader] = [await area.member('Hedda Hidden', null), await area.member()];
    const draft = (await member.get('/profile')).body;
    expect(draft).toMatchObject({
      userId: member.id,
      displayName: 'Hedda Hidden',
      company: 'Listed Ltd',
      visible: false,
    });
    await member.put('/profile', { displayName: 'Hedda Hidden' });
    expect(await reader.finds({ q: 'hedda' })).toEqual([]);
    expect(await reader.finds({})).not.toContain('Hedda Hidden');
    expect(outcome(await reader.get(`/profiles/${member.id}`))).toBe('404 notFound');
    expect(outcome(await reader.ask(member))).toBe('404 notFound');

    const saved = await member.put('/profile', {
      ...draft,
      visible: true,
      accreditationType: 'press',
    });
    expect(saved.body).toMatchObject({ visible: true, accreditationType: 'industry' });
    expect(await reader.finds({ q: 'hedda' })).toEqual(['Hedda Hidden']);
    expect(await member.finds({ q: 'hedda' })).toEqual([]);
  });

  test.each([
    ['displayName', 80],
    ['company', 100],
    ['role', 80],
    ['bio', 500],
    ['phone', 40],
  ])('%s takes %i characters and no more', async (field, limit) => {
    const member = await area.member();
    const save = text => member.put('/profile', { displayName: 'Al', [field]: text });
    expect((await save('🎬'.repeat(limit))).body[field]).toBe('🎬'.repeat(limit));
    const refused = await save('x'.repeat(limit + 1));
    expect(outcome(refused)).toBe('400 invalid');
    expect(refused.body.message).toContain(`${field} must have at most ${limit} characters`);
  });

  test('bad input is refused, and odd text is kept as text', async () => {
    const member = await area.member();
    for (const input of [{ displayName: ' x ' }, { categories: ['agent'] }, { visible: 'yes' }]) {
      const response = await member.put('/profile', { displayName: 'Al', ...input });
      expect(outcome(response)).toBe('400 invalid');
    }
    for (const path of ['/directory?category=agent', '/directory?limit=201', '/profiles/7']) {
      expect(outcome(await member.get(path))).toBe('400 invalid');
    }
    expect(outcome(await member.get('/directory?q=%00&category=&company='))).toBe('200');
    const { body } = await member.put('/profile', {
      displayName: "<b>O'Neil</b>\u0000",
      bio: 'One\r\nTwo',
    });
    expect(body).toMatchObject({ displayName: "<b>O'Neil</b>", bio: 'One\nTwo' });
  });

  test('only accepted contacts see the phone number', async () => {
    const [member, reader] = [await area.member('Phil', { phone: '030 1' }), await area.member()];
    const phone = async () => (await reader.get(`/profiles/${member.id}`)).body.phone;
    const { id } = (await reader.ask(member)).body;
    expect(await phone()).toBeUndefined();
    await member.answer(id, 'accept');
    expect(await phone()).toBe('030 1');
    expect(JSON.stringify((await reader.get('/directory')).body)).not.toContain('030 1');
  });

  test('a photo is turned upright, resized and stripped of metadata', async () => {
    const [member, reader] = [await area.member(), await area.member()];
    const blueLeftHalf = await picture(600, 900).tint('#00f').png().toBuffer();
    const upload = await picture(1200, 900)
      .composite([{ input: blueLeftHalf, left: 0, top: 0 }])
      .withExif({ IFD0: { Artist: 'A Secret' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(upload.includes('A Secret')).toBe(true);

    const { photoUrl } = (await member.upload(upload)).body;
    const photo = (await reader.get(photoUrl)).body;
    const { width, height, exif } = await sharp(photo).metadata();
    expect([width, height, exif, photo.includes('A Secret')]).toEqual([320, 320, undefined, false]);
    const topRight = sharp(photo).extract({ left: 310, top: 10, width: 1, height: 1 });
    const [red, , blue] = await topRight.raw().toBuffer();
    expect(blue).toBeGreaterThan(red);
  });

  test('a photo is hidden with its profile, even from contacts', async () => {
    const [member, contact] = [await area.member(), await area.member()];
    await area.connect(member, contact);
    const { photoUrl } = (await member.upload(await picture().png().toBuffer(), 'image/png')).body;
    await member.put('/profile', { displayName: 'Gone', visible: false });

    expect(outcome(await contact.get(photoUrl))).toBe('404 notFound');
    expect((await contact.get('/threads')).body[0].other.photoUrl).toBeUndefined();
    expect(outcome(await member.get(photoUrl))).toBe('200');
    expect((await member.delete('/profile/photo')).body.photoUrl).toBeUndefined();
  });

  test('what is no photo, or over 10 MB, is refused and the old one stays', async () => {
    const member = await area.member();
    const jpeg = await picture(300, 300).jpeg().toBuffer();
    const { photoUrl } = (await member.upload(jpeg)).body;
    const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [Buffer.from(drawing), Buffer.from('text'), jpeg.subarray(0, 400)]) {
      expect(outcome(await member.upload(bytes))).toBe('400 invalidPhoto');
    }
    expect(outcome(await member.upload(Buffer.alloc(10 * 2 ** 20 + 1)))).toBe('413 tooLarge');
    expect((await member.get('/profile')).body.photoUrl).toBe(photoUrl);
  });

  test('deleting a profile removes it with its photo, requests and messages', async () => {
    const member = await area.member('Del', { bio: 'zyzzyva', role: 'zyzzyva' });
    const [contact, asked] = [await area.member(), await area.member()];
    const { photoUrl } = (await member.upload(await picture().jpeg().toBuffer())).body;
    const thread = await area.connect(contact, member);
    await member.say(thread, 'zyzzyva');
    await contact.say(thread, 'zyzzyva');
    await member.ask(asked, 'zyzzyva');

    await member.delete('/profile');
    expect(await area.stored()).not.toContain('yzzyva');
    expect(outcome(await member.get(photoUrl))).toBe('404 notFound');
    expect((await contact.get('/threads')).body).toEqual([]);
    expect((await asked.get('/requests')).body).toEqual([]);
    expect((await member.get('/profile')).body).toMatchObject({ bio: '', visible: false });
  });
});

describe.each(DATABASES)('the directory on %s', kind => {
  const area = sharedMembersArea(kind);
  const PEOPLE = [
    ['Ägnes Groß', '100% Film', 'Producer', ['producer']],
    ['Bo Østlund', 'Nord_Film', 'Buyer', ['distributor', 'sales']],
    ['cem Akın', 'Nordlicht', 'Filmproduktionsleiter', ['sales']],
    ['王家 衛', 'Wow! Pictures', '', []],
  ];
  let reader;

  beforeAll(async () => {
    reader = await area.member('Reader', null);
    for (const [name, company, role, categories] of PEOPLE.toReversed()) {
      await area.member(name, { company, role, categories });
    }
  });

  test.each([
    [{}, [0, 1, 2, 3]],
    [{ limit: 2, offset: 1 }, [1, 2]],
    [{ q: 'GROSS agn' }, [0]],
    [{ q: 'stlun' }, [1]],
    [{ q: 'produktionsleiter' }, [2]],
    [{ q: 'produktionsleitung' }, []],
    [{ q: '家' }, [3]],
    [{ q: '%' }, [0]],
    [{ q: 'd_' }, [1]],
    [{ q: 'w!' }, [3]],
    [{ category: 'sales' }, [1, 2]],
    [{ company: 'film' }, [0, 1]],
    [{ company: 'nord', category: 'distributor', q: 'bo' }, [1]],
  ])('%j', async (query, expected) => {
    expect(await reader.finds(query)).toEqual(expected.map(index => PEOPLE[index][0]));
  });

  test('finds what a plain substring search finds', async () => {
    const texts = PEOPLE.map(person => fold(person.slice(0, 3).join(' ')));
    const part = fc
      .tuple(fc.constantFrom(...texts), fc.nat(30), fc.integer({ min: 1, max: 14 }))
      .map(([text, start, length]) => text.slice(start, start + length));
    const property = fc.asyncProperty(fc.array(part, { maxLength: 2 }), async parts => {
      const words = parts.join(' ').split(' ');
      const expected = PEOPLE.filter((_, i) => words.every(word => texts[i].includes(word)));
      expect(await reader.finds({ q: parts.join(' ') })).toEqual(expected.map(([name]) => name));
    });
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });

  test('finds every holder of a word too common for the index', async () => {
    const role = [...'abcdefghijklmnopqrstuvwxyz'].map(letter => `q${letter}`).join(' ');
    await times(17, i => area.member(`Many ${i}`, { role }));
    expect(await reader.finds({ q: 'q' })).toHaveLength(17);
  });

  test('leaves out someone who is revoked or has a new name', async () => {
    const [revoked, renamed] = [await area.member('Rex Once'), await area.member('Ren Once')];
    await area.run('revoke', revoked.email);
    await renamed.put('/profile', { displayName: 'Ren Twice', visible: true });
    expect(await reader.finds({ q: 'once' })).toEqual([]);
    expect(await reader.finds({ q: 'twice' })).toEqual(['Ren Twice']);
  });
});
