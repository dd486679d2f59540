import { initializeTranslations } from '../../../i18n';
import { formatGreeting } from '../greeting';
import strings from '../strings.json';

initializeTranslations([{ name: 'dashboard', strings }]);

test.each([
  [3, 'Good evening, Maya'],
  [4, 'Good morning, Maya'],
  [12, 'Good afternoon, Maya'],
  [18, 'Good evening, Maya'],
])('at hour %i greets with "%s"', (hour, expectedGreeting) => {
  expect(formatGreeting({ displayName: 'Maya Okafor', hour, maxLength: 22 })).toBe(
    expectedGreeting,
  );
});

test('uses the short greeting when the full one exceeds maxLength', () => {
  const greeting = formatGreeting({ displayName: 'Maximiliana Okafor', hour: 12, maxLength: 22 });

  expect(greeting).toBe('Hi, Maximiliana');
});
