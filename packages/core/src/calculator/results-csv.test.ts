import { expect, test } from 'vitest';
import { calculate } from './energy';
import { resultsCsv } from './results-csv';
import { aMan } from './testing/samples';

test('a result is a row with Bratislava’s date and decimal commas', () => {
  const inputs = { ...aMan, weightKg: 72.5 };
  const csv = resultsCsv([{ ...inputs, ...calculate(inputs), id: '', createdAt: '2027-01-05T23:20:00Z' }]);
  const [headings = '', row] = csv.split('\r\n');
  expect(row).toBe('6.1.2027;00:20;muž;30;180;72,5;1,55;udržanie;1705;2643;2643;131;365;73');
  expect(headings.split(';')).toHaveLength(14);
});
