import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { fillField, openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const WORK_EMAIL = 'dora@work.example';
const HOME_EMAIL = 'dora@home.example';

async function renderContact(screenName, values, options) {
  const workspace = await createTestWorkspace(options);
  const { id } = workspace.saveRecord('contacts', { name: 'Dora', email: WORK_EMAIL, ...values });
  workspace.saveRecord('contacts', { name: 'Eve', otherEmails: ['eve@home.example'] });
  await renderScreen(workspace, screenName, { id });
  return { ...workspace, id };
}

test('adds another email address', async () => {
  const { id, listSentPayloads } = await renderContact('ContactForm');

  await pressButton('Add another email');
  await fillField('Email 2', HOME_EMAIL);
  await pressButton('Save contact');

  await waitFor(() => expect(listSentPayloads()).toEqual([{ id, otherEmails: [HOME_EMAIL] }]));
});

test.each([
  ['Make this the main email', { email: HOME_EMAIL, otherEmails: [WORK_EMAIL] }],
  ['Remove', { otherEmails: [] }],
])('the row action "%s" saves %j', async (label, expectedChanges) => {
  const { id, listSentPayloads } = await renderContact('ContactForm', {
    otherEmails: [HOME_EMAIL],
  });

  await pressButton('Options for Email 2');
  await pressButton(new RegExp(`^${label}`));
  await pressButton('Save contact');

  await waitFor(() => expect(listSentPayloads()).toEqual([{ id, ...expectedChanges }]));
});

test('refuses an address that another contact has', async () => {
  await renderContact('ContactForm', { otherEmails: [HOME_EMAIL] });

  await fillField('Email 2', 'EVE@home.example');
  await pressButton('Save contact');

  expect(await screen.findByText('Eve already has this email address.')).toBeOnTheScreen();
});

test.each([
  [/^Phone 2/, { otherPhones: ['555 0199'] }, /^tel:5550199$/],
  [/^Address/, { address: '4 Quay St\nBath' }, /\?q=4%20Quay%20St%2C%20Bath$/],
])('the row %s opens its link', async (label, values, expectedUrl) => {
  const { platform } = await renderContact('ContactDetail', values);
  const openUrl = jest.spyOn(platform.links, 'openUrl');

  await openTab('Details');
  await pressButton(label);

  expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(expectedUrl));
});

test('a marketer edits only the tags of a contact', async () => {
  const { id, listSentPayloads } = await renderContact('ContactDetail', {}, { role: 'marketer' });

  await pressButton('Edit tags');
  await fillField('Tags', 'newsletter');
  await pressButton('Save tags');

  await waitFor(() => expect(listSentPayloads()).toEqual([{ id, tags: ['newsletter'] }]));
});
