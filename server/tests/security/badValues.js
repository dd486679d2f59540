import fc from 'fast-check';

// Text that has a special meaning to PostgreSQL, Sequelize, JSON, Mustache, a header or a parser.
const SPECIAL_TEXTS = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  'a\udc00@example.com',
  '\\u0000',
  '\\',
  "'",
  '"',
  '$1',
  '$name',
  ' $$ ',
  '%_',
  '{',
  '{{',
  '{{#a}}',
  '{{constructor}}',
  '__proto__',
  'constructor',
  'a\r\nBcc: b@example.com',
  '<b>',
  '😀'.repeat(255),
  'ﷺ'.repeat(255),
  'a'.repeat(3000),
  `${'a'.repeat(300)}@example.com`,
  'null',
  'NaN',
  '-1',
  '1e400',
  '9'.repeat(40),
  '0000-01-01',
  '9999-12-31',
  '2027-02-31',
  '0000-01-01T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '9999-12-31T23:59:59-23:59',
  '2027-01-01T00:00:00+01',
  '00000000-0000-0000-0000-000000000000',
  'urn:uuid:00000000-0000-0000-0000-000000000000',
];

export const badText = fc.oneof(
  { arbitrary: fc.constantFrom(...SPECIAL_TEXTS), weight: 4 },
  fc.string({ unit: 'binary' }),
);

export const badValue = fc.oneof(
  { arbitrary: badText, weight: 6 },
  fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 1e308),
  fc.array(badText, { maxLength: 3 }),
  fc.dictionary(badText, badText, { maxKeys: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** PROPERTY_SEED and PROPERTY_RUN_FACTOR allow a wider search than the repeatable default. */
export function sampleValues(arbitrary, sampleCount) {
  return fc.sample(arbitrary, {
    seed: Number(process.env.PROPERTY_SEED ?? 1),
    numRuns: sampleCount * Number(process.env.PROPERTY_RUN_FACTOR ?? 1),
    unbiased: true,
  });
}
