import { expect, test } from 'vitest';
import { writeCsv } from './csv';

test('writes the mark, semicolons, decimal commas and empty cells', () => {
  expect(
    writeCsv([
      ['Cvik', 'kg'],
      ['Mŕtvy ťah', 82.5],
      [null, -0.3],
    ]),
  ).toBe('\ufeffCvik;kg\r\nMŕtvy ťah;82,5\r\n;-0,3\r\n');
});

test('quotes text that holds a separator, a quote or a line break', () => {
  expect(writeCsv([['a;b', 'ťažký "drep"', 'x\ny']])).toBe('\ufeff"a;b";"ťažký ""drep""";"x\ny"\r\n');
});

test.each(['=1+1', '+A1', '-1+1', '@SUM(A1)', '\t=1', '=A1\nB2'])(
  'keeps %j from running as a formula',
  (text) => {
    expect(writeCsv([[text]])).toBe(`\ufeff"'${text}"\r\n`);
  },
);
