import { formatNumberInput, parseNumberInput } from '../numberInput';

test.each([
  ['en-US', '12', 12],
  ['en-US', '-0.125', -0.125],
  ['en-US', '1,200', 1200],
  ['en-US', '1,200.5', 1200.5],
  ['en-US', '2,5', 2.5],
  ['en-IN', '12,00,000', 1_200_000],
  ['de-DE', '1,200', 1.2],
  ['de-DE', '1.200,5', 1200.5],
  ['fr-FR', '1 200,5', 1200.5],
  ['en-US', ' ', null],
  ['en-US', '-', NaN],
  ['en-US', '1.2.3', NaN],
  ['en-US', '0x10', NaN],
])('in %s, parses "%s" as %s', (locale, text, expectedValue) => {
  expect(parseNumberInput(text, locale)).toBe(expectedValue);
});

test.each(['en-US', 'de-DE'])('in %s, parses its own text back to the number', (locale) => {
  expect(parseNumberInput(formatNumberInput(-1.125, locale), locale)).toBe(-1.125);
});
