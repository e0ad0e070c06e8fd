import type { YearRow } from '../calculations/projection';

const COLUMNS: { title: string; key: keyof YearRow }[] = [
  { title: 'Year', key: 'year' },
  { title: 'Invested (INR)', key: 'investedAmount' },
  { title: 'Interest (INR)', key: 'gainAmount' },
  { title: 'Value (INR)', key: 'value' },
  { title: "Value in today's money (INR)", key: 'realValue' },
];

/**
 * The file holds only these ASCII titles and whole numbers, so no cell needs quoting, depends on
 * the encoding or can run as a formula.
 */
export function formatYearTableCsv(rows: YearRow[], inflationOn: boolean): string {
  const columns = COLUMNS.filter(({ key }) => inflationOn || key !== 'realValue');
  const header = columns.map(({ title }) => title);
  const records = rows.map((row) => columns.map(({ key }) => row[key]));
  return [header, ...records].map((cells) => `${cells.join(',')}\r\n`).join('');
}
