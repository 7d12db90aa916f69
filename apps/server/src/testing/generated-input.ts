import type { Endpoint } from '@coaching/core/http/endpoint';
import fc from 'fast-check';
import { schemaOf } from '../http/json-schema';

const HOSTILE = [
  ...[
    '',
    ' ',
    '\0',
    '\ud800',
    "'; drop table users; --",
    '%',
    '\\',
    '<script>',
    '../..',
    '__proto__',
    'x'.repeat(5000),
    '😀',
  ],
  ...['2027-02-31T00:00:00Z', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '1e400', '1,5', 'NaN'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, true, null, [], [[]], {}, { length: 1 }],
];

const TEXTS = [
  'Drep',
  'a b',
  '8-12',
  'jana@example.com',
  '2027-01-06',
  '2027-01-06T10:00:00Z',
  'SK3112000000198742637541',
  'SK',
];

/** A value of the schema's shape, in which any part is now and then something else. */
function shapedLike(schema, ids: fc.Arbitrary<string>, oddness: number): fc.Arbitrary<unknown> {
  const part = (inner) => shapedLike(inner, ids, oddness);
  function fitting() {
    if (schema.enum) return fc.constantFrom(...schema.enum);
    if (schema.anyOf ?? schema.oneOf) return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(part));
    if (schema.format === 'uuid') return ids;
    if (schema.format === 'date-time')
      return fc.constantFrom('2027-01-06T10:00:00Z', '1900-01-01T00:00:00Z', '9998-12-31T00:00:00Z');
    if (schema.type === 'boolean') return fc.boolean();
    if (schema.type === 'number' || schema.type === 'integer')
      return fc.constantFrom(1, 1, 2, 3, 30, 80, 180);
    if (schema.type === 'array') return fc.array(part(schema.items ?? {}), { maxLength: 3 });
    if (schema.type !== 'object') return fc.oneof(fc.constantFrom(...TEXTS), fc.constantFrom('1', '3'));
    const properties = Object.entries(schema.properties ?? {}).map(([name, inner]) => [name, part(inner)]);
    return fc.record(Object.fromEntries(properties), {
      requiredKeys: schema.required ?? [],
      noNullPrototype: true,
    });
  }
  const odd = fc.oneof(fc.constantFrom(...HOSTILE), fc.jsonValue({ maxDepth: 2 }));
  return fc.oneof({ weight: 100 - oddness, arbitrary: fitting() }, { weight: oddness, arbitrary: odd });
}

const inAddress = (values) =>
  Object.fromEntries(
    Object.entries(values ?? {}).map(([name, value]) => [
      name,
      (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
    ]),
  );

/** Seeded inputs for an endpoint. Ids come from `ids`, so that they reach real rows; `oddness` is in percent. */
export function generateInputs(declared: Endpoint, ids: string[], oddness: number, count: number) {
  const { params, querystring, body } = schemaOf(declared);
  const part = (schema) =>
    schema ? shapedLike(schema, fc.constantFrom(...ids), oddness) : fc.constant(undefined);
  const input = fc.record({
    params: part(params).map(inAddress),
    query: part(querystring).map(inAddress),
    body: part(body),
  });
  return fc.sample(input, { seed: 2027, numRuns: count, unbiased: true });
}
