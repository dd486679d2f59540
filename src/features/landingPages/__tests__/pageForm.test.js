import { suggestSlug } from '../pageForm';

test.each([
  ['Spring trade offer', 'spring-trade-offer'],
  ['  Zoë’s café: 15% off! ', 'zoes-cafe-15-off'],
  ['春のセール', ''],
  [`${'a'.repeat(59)} offer`, 'a'.repeat(59)],
])('suggests for the title "%s" the slug "%s"', (title, expectedSlug) => {
  expect(suggestSlug(title)).toBe(expectedSlug);
});
