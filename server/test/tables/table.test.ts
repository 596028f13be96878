import writeWorkbook from 'write-excel-file/node';
import { text } from '../../src/tables/cells';
import { optional, readTable, required } from '../../src/tables/table';
import { freshFestival } from '../support/festival';

const festival = freshFestival();
const COLUMNS = { name: required(text), company: optional(text, 'Firma'), role: optional(text) };

const readCsv = content => readTable(festival.file('people.csv', content), COLUMNS);

async function readSheets(sheets) {
  const workbook = writeWorkbook(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data })));
  return readTable(festival.file('people.xlsx', await workbook.toBuffer()), COLUMNS);
}

test('rows have the numbers that the spreadsheet shows', async () => {
  const { rows } = await readCsv(
    'Guests\n\nName;Firma\nAda;"Two\nlines"\n\nName;Firma\nBen;A, B, C, D',
  );
  expect(rows).toEqual([
    { number: 4, values: { name: 'Ada', company: 'Two\nlines' } },
    { number: 7, values: { name: 'Ben', company: 'A, B, C, D' } },
  ]);
});

test('a column that is not read is mentioned', async () => {
  const { notes, problems } = await readCsv('name,Frima,,\nAda,Reel,x,');
  expect(problems).toEqual([]);
  expect(notes).toEqual([
    expect.stringContaining('column "Frima" is not known'),
    expect.stringContaining('column C is not known'),
  ]);
});

test.each([
  ['name,company,role\nAda,Reel, Real,\nBen,Reel,', 'row 2: has more cells than the header'],
  ['name,company\nAda,Reel\nBen,"Reel\nCem,Real', 'row 3: a quotation mark is not closed'],
  ['name,company\n,Reel', 'row 2, column "name": is empty'],
  ['name,company\nAda,#BEZUG!', 'row 2, column "company": holds the spreadsheet\'s error'],
  ['name,company\nAda\0,Reel', 'invisible control character'],
  ['company,role\nReel,x', 'row 1: the column "name" is missing'],
  ['name,company,Firma\nAda,a,b', 'the columns "company" and "Firma" both mean "company"'],
])('%j is refused', async (content, problem) => {
  expect((await readCsv(content)).problems).toEqual([expect.stringContaining(problem)]);
});

test('a workbook gives the sheet that has the columns', async () => {
  const { rows } = await readSheets({
    Cover: [['Guest list']],
    People: [[null], [null, 'Name'], [null, 'Ada']],
  });
  expect(rows).toEqual([{ number: 3, values: { name: 'Ada' } }]);
});

test('a workbook with two such sheets is refused, so that no row is left out', async () => {
  await expect(
    readSheets({ Press: [['name'], ['Ada']], Industry: [['name'], ['Ben']] }),
  ).rejects.toThrow('2 sheets have these columns');
});
