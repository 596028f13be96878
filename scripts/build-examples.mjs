// Writes the example workbooks from the example CSV files, with real date and number cells.
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { inRoot } from './build/paths.mjs';

const TABLES = ['festival', 'films', 'screenings', 'events', 'sections', 'venues', 'info-pages'];

function cellOf(value) {
  if (/^\d{4}-\d\d-\d\d \d\d:\d\d$/.test(value)) {
    return { value: new Date(`${value}Z`), type: Date, format: 'yyyy-mm-dd hh:mm' };
  }
  if (/^\d+(\.\d+)?$/.test(value)) return { value: Number(value), type: Number };
  return value ? { value, type: String } : null;
}

function sheetOf(name, file) {
  const csv = readFileSync(inRoot('examples', file), 'utf8');
  const [header, ...rows] = Papa.parse(csv, { skipEmptyLines: true }).data;
  const widthOf = column => Math.max(...[header, ...rows].map(row => row[column].length));
  return {
    sheet: name,
    data: [
      header.map(value => ({ value, fontWeight: 'bold' })),
      ...rows.map(row => row.map(cellOf)),
    ],
    columns: header.map((_, column) => ({ width: Math.min(widthOf(column) + 3, 40) })),
    stickyRowsCount: 1,
  };
}

const WORKBOOKS = {
  programme: TABLES.map(name => sheetOf(name, `programme-csv/${name}.csv`)),
  accreditations: [sheetOf('accreditations', 'accreditations.csv')],
  sales: [sheetOf('sales', 'sales.csv')],
};
for (const [name, sheets] of Object.entries(WORKBOOKS)) {
  await writeWorkbook(sheets).toFile(inRoot('examples', `${name}.xlsx`));
}
