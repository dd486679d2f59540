import { getInitials } from '../names';

test.each([
  ['Tomás de Beltrán', 'TB'],
  ['émile', 'É'],
  ['Andes Freight (UK)', 'AU'],
  ['“Northfield” Labs -', 'NL'],
  ['🦊', '🦊'],
])('takes the initials of "%s" as %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
