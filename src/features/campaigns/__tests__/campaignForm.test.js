import { initializeTranslations } from '../../../i18n';
import { getDuplicateValues, listSendErrors } from '../campaignForm';
import strings from '../strings.json';
import { buildCampaign } from './campaignFixtures';

initializeTranslations([{ name: 'campaigns', strings }]);

test.each([
  [{}, []],
  [{ subject: ' ', body: '\n' }, ['subject', 'body']],
  [{ scheduledAt: '2027-03-26T09:59:00Z' }, ['scheduledAt']],
  [{ scheduledAt: '2027-03-26T10:00:00Z' }, []],
])('a campaign with %j has send errors in %j at 10:00:30', (values, expectedFields) => {
  const errors = listSendErrors(buildCampaign(values), Date.parse('2027-03-26T10:00:30Z'));

  expect(errors.map((error) => error.field)).toEqual(expectedFields);
});

test('a duplicate keeps a name that has no room for the suffix', () => {
  const name = 'n'.repeat(255);

  expect(getDuplicateValues(buildCampaign({ name })).name).toBe(name);
});
