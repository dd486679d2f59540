import { buildDialUrl, buildWhatsAppUrl } from '../dialUrl';

test.each([
  ['+1 (555) 010-2030', 'tel:+15550102030'],
  ['+49 (0)30 1234', 'tel:+49301234'],
  ['(030) 1234', 'tel:0301234'],
  ['555 0101 ext. 12', 'tel:5550101,12'],
])('dials "%s" as %s', (phone, expectedUrl) => {
  expect(buildDialUrl(phone)).toBe(expectedUrl);
});

test.each([
  ['+49 (0)30 1234 ext. 5', 'https://wa.me/49301234'],
  ['0044 20 7946 0000', 'https://wa.me/442079460000'],
  ['(555) 010-2030', null],
])('builds for %s the WhatsApp URL %s', (phone, expectedUrl) => {
  expect(buildWhatsAppUrl(phone)).toBe(expectedUrl);
});
