import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { freshFestival } from '../support/festival';
import { example, served, STILL } from '../support/programmes';

const festival = freshFestival();

const EXAMPLE = Object.fromEntries(
  readdirSync(example('programme-csv'))
    .filter(name => name.endsWith('.csv'))
    .map(name => [name, readFileSync(example(`programme-csv/${name}`), 'utf8').slice(1)]),
);

function folderOf(files) {
  for (const [name, content] of Object.entries(files)) {
    if (content !== undefined) festival.file(`csv/${name}`, content);
  }
  return dirname(festival.file('csv/ebbe.jpg', STILL));
}

const everyFile = change =>
  Object.fromEntries(Object.entries(EXAMPLE).map(([name, text]) => [name, change(text)]));
const rowsOf = text => Papa.parse(text, { skipEmptyLines: true }).data;
const resaved = (change, options) => everyFile(text => Papa.unparse(change(rowsOf(text)), options));

function workbookWith(change) {
  const parts = unzipSync(readFileSync(example('programme.xlsx')));
  const sheet = 'xl/worksheets/sheet3.xml';
  const changed = change(strFromU8(parts[sheet]));
  expect(changed).not.toBe(strFromU8(parts[sheet]));
  festival.file('ebbe.jpg', STILL);
  return festival.file('programme.xlsx', zipSync({ ...parts, [sheet]: strToU8(changed) }));
}
const cellAt = address => new RegExp(`<c r="${address}"[^>]*><v>[^<]*</v></c>`);

const inGerman = cell =>
  ({
    yes: 'Ja',
    no: 'nein',
    'sold out': 'ausverkauft',
    cancelled: 'Abgesagt',
    world: 'Weltpremiere',
    'Germany, Denmark': 'Deutschland / Dänemark',
    'New Zealand': 'Neuseeland',
    English: 'Englisch',
    titleOriginal: 'Originaltitel',
    titleEn: 'Titel (englisch)',
    startsAt: 'Beginn',
    runtimeMin: 'Länge',
  })[cell] ?? cell.replace(/^(\d{4})-(\d\d)-(\d\d)/, '$3.$2.$1').replace(/^(\d+)\.(\d+)$/, '$1,$2');

describe('the example programme', () => {
  const expectSameProgramme = async path => {
    await festival.run('publish', example('programme.json'));
    const { version } = (await served(festival)).meta;
    expect((await festival.run('publish', path)).output).toBe(
      `No changes: version ${version} is published already.`,
    );
  };

  test('is the same as a workbook, as CSV files and as JSON', async () => {
    await expectSameProgramme(example('programme.xlsx'));
    await expectSameProgramme(example('programme-csv'));
    expect((await served(festival)).screenings[3]).toMatchObject({
      startsAt: '2027-02-13T23:15:00',
      endsAt: '2027-02-14T00:43:00',
      status: 'cancelled',
    });
  });

  test('is the same after LibreOffice saved the workbook', async () => {
    festival.file('ebbe.jpg', STILL);
    const bytes = readFileSync(join(__dirname, '../fixtures/saved-by-libreoffice.xlsx'));
    await expectSameProgramme(festival.file('Programm.XLSX', bytes));
  });

  test('is the same with the ISO dates of a strict workbook', () =>
    expectSameProgramme(
      workbookWith(xml =>
        xml.replace(cellAt('D2'), '<c r="D2" t="d"><v>2027-02-12T09:30:00.000</v></c>'),
      ),
    ));

  test.each([
    [
      'as German Excel saves it',
      everyFile(
        text =>
          `\uFEFF${Papa.unparse(
            rowsOf(text).map(row => row.map(inGerman)),
            { delimiter: ';' },
          )}\r\n`,
      ),
    ],
    [
      'with tabs and quotes around everything',
      resaved(rows => rows, { delimiter: '\t', quotes: true }),
    ],
    ['with mixed line ends', everyFile(text => text.replace('\n', '\r\n'))],
    [
      'with a title row and empty rows',
      resaved(
        ([header, ...rows]) => [
          ['Programm 2027, Stand: Januar'],
          [],
          header,
          header.map(() => ''),
          ...rows,
          [' '],
        ],
        { delimiter: ';' },
      ),
    ],
    ['with a line that names the separator', everyFile(text => `sep=,\n${text}`)],
    [
      'with other case and spaces in the header',
      resaved(([header, ...rows]) => [
        header.map(title => ` ${title.replace(/[A-Z]/g, ' $&').toUpperCase()} `),
        ...rows,
      ]),
    ],
    ['with the columns reversed', resaved(rows => rows.map(row => row.reverse()))],
    [
      'with loose accents and no-break spaces',
      everyFile(text => text.normalize('NFD').replaceAll(' ', '\u00a0')),
    ],
    [
      'with the names of an export',
      Object.fromEntries(
        Object.entries(EXAMPLE).map(([name, text]) => [`Programm 2027-${name}`, text]),
      ),
    ],
  ])('is the same %s', (_, files) => expectSameProgramme(folderOf(files)));

  test.each(['csv', 'xlsx'])('takes the accreditations and sales as %s', async ending => {
    await festival.run('publish', example('programme.json'));
    expect((await festival.run('accredit', example(`accreditations.${ending}`))).output).toContain(
      '3 accredited',
    );
    expect((await festival.run('sales', example(`sales.${ending}`))).output).toContain('2 films');
  });
});

describe('times in a sheet', () => {
  const screenings = (header, ...rows) =>
    folderOf({
      ...EXAMPLE,
      'screenings.csv': [
        `id;film;venue;${header}`,
        ...rows.map((row, i) => `s${i};ebbe;palast;${row}`),
      ].join('\n'),
    });

  test.each([
    ['Datum;Beginn;Ende', '12.02.2027;23:30;1:15', '2027-02-12T23:30:00', '2027-02-13T01:15:00'],
    ['Beginn;Ende', '12.02.2027 22:00;24:00', '2027-02-12T22:00:00', '2027-02-13T00:00:00'],
    // The clocks go forward during the film's 104 minutes.
    ['Beginn', '28.03.2027 01:30', '2027-03-28T01:30:00', '2027-03-28T04:14:00'],
    ['start', '2027-02-12T18:30:00Z', '2027-02-12T19:30:00', '2027-02-12T21:14:00'],
  ])('%s as %s', async (header, row, startsAt, endsAt) => {
    await festival.run('publish', screenings(header, row));
    expect((await served(festival)).screenings[0]).toMatchObject({ startsAt, endsAt });
  });

  test.each([
    [
      'Beginn;Ende',
      '12.02.2027 19:30;19:00',
      'column "Ende": the end 2027-02-12T19:00:00 is before',
    ],
    ['Beginn', '12.02.2027', 'column "Beginn": has no time'],
    ['Beginn', '19:30', 'column "Beginn": has no date'],
    ['Datum;Beginn', '13.02.2027;12.02.2027 19:30', 'column "Beginn": contradicts the date column'],
  ])('%s as %s is refused', async (header, row, cause) => {
    const { output } = await festival.run('check', screenings(header, row));
    expect(output).toContain(`screenings.csv, row 2, ${cause}`);
    expect(output).toContain('1 problem.');
  });
});

describe('problems in sheets', () => {
  const problemsIn = async files => {
    const folder = folderOf({ ...EXAMPLE, ...files });
    const { code, output } = await festival.run('publish', folder);
    expect([code, (await served(festival)).code]).toEqual([1, 'noProgramme']);
    return output.replaceAll(`${folder}/`, '').split('\n').slice(0, -1);
  };

  test('are listed at once, each one once, with file, row and column', async () => {
    const problems = await problemsIn({
      'films.csv': EXAMPLE['films.csv']
        .replace(',2026,88,', ',2026,long,')
        .replace('ebbe.jpg', 'flut.jpg'),
      'screenings.csv': EXAMPLE['screenings.csv']
        .replace('2027-02-12 09:30', '03/04/2027 09:30')
        .replace('ebbe,palast', 'ebbe,plast')
        .replace('funk-1', 'knots-1'),
      'venues.csv': EXAMPLE['venues.csv'].replace('53.5451', '535451'),
    });
    expect(problems).toEqual([
      'films.csv, row 3, column "runtimeMin": "long" is not a whole number; write digits only, such as 95',
      expect.stringMatching(
        /^screenings.csv, row 2, column "startsAt": "03\/04\/2027" is ambiguous.*; write it like/,
      ),
      'venues.csv, row 3, column "lat": must be between -90 and 90',
      expect.stringMatching(/^screenings.csv, row 7, column "id": is a duplicate/),
      'screenings.csv, row 3, column "venueId": no record in venues has the id "plast"',
      expect.stringMatching(/^films.csv, row 2, column "stillUrl": no file "flut.jpg"/),
    ]);
  });

  test.each([
    [
      'text that is not UTF-8',
      { 'venues.csv': Buffer.from(EXAMPLE['venues.csv'], 'latin1') },
      /^venues.csv, row 2, column "addressText": the text is not UTF-8; save/,
    ],
    [
      'UTF-16',
      { 'venues.csv': Buffer.from(`\uFEFF${EXAMPLE['venues.csv']}`, 'utf16le') },
      /^venues.csv, row 1, column A: the text is not UTF-8/,
    ],
    ['a missing file', { 'films.csv': undefined }, /there is no file films.csv/],
    [
      'a misspelt file',
      { 'screenings.csv': undefined, 'screnings.csv': EXAMPLE['screenings.csv'] },
      /there is no file screenings.csv/,
    ],
    ['two files for one table', { 'Filme.csv': EXAMPLE['films.csv'] }, /are the same table/],
    [
      'too many rows',
      { 'films.csv': `id,title\n${'a,b\n'.repeat(5_001)}` },
      /^films.csv: 5001 rows are more than the limit of 5000/,
    ],
    ['an empty file', { 'venues.csv': '' }, /^venues.csv, row 1: there is no header/],
    [
      'no end and no runtime',
      { 'films.csv': EXAMPLE['films.csv'].replace(',104,', ',,') },
      /^screenings.csv, row 2, column "endsAt": is empty, and a runtime is missing/,
    ],
    [
      'an unknown zone',
      { 'festival.csv': 'edition,timeZone\n2027,Hamburg' },
      /^festival.csv, row 2, column "timeZone": unknown time zone/,
    ],
  ])('%s is one problem', async (_, files, problem) => {
    expect(await problemsIn(files)).toEqual([expect.stringMatching(problem)]);
  });

  test("a formula's error in a workbook is not taken for an empty cell", async () => {
    const path = workbookWith(xml =>
      xml.replace(cellAt('F5'), '<c r="F5" t="e"><f>NA()</f><v>#N/A</v></c>'),
    );
    expect((await festival.run('check', path)).output).toContain(
      'sheet "screenings", row 5, column "status": holds the spreadsheet\'s error #N/A',
    );
  });

  test.each([
    ['old.xls', 'save it as an .xlsx workbook'],
    ['locked.xlsx', 'cannot be read as a workbook'],
    ['films.csv', 'name the folder'],
  ])('%s is refused with the remedy', async (name, remedy) => {
    expect((await festival.run('check', festival.file(name, 'id'))).output).toContain(remedy);
  });
});
