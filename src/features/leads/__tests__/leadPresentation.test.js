import { initializeTranslations } from '../../../i18n';
import { getLeadName } from '../leadPresentation';
import strings from '../strings.json';

beforeAll(() => {
  initializeTranslations([{ name: 'leads', strings }]);
});

test.each([
  [{ email: 'ada@andes.example' }, 'ada@andes.example'],
  [{}, 'Unknown sender'],
])('shows a social lead with only %j as "%s"', (values, expectedName) => {
  const lead = { source: 'social', firstName: '', lastName: '', ...values };

  expect(getLeadName(lead)).toBe(expectedName);
});
