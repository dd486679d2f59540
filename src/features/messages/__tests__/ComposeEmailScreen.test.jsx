import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, fillField, pressButton } from '../../../../dev/testing/screenActions';
import { buildWorkspacePrefix } from '../../../api/storageKeys';
import { buildPreferenceKey, savePreference } from '../../../preferences/preferencesSlice';
import { generateId } from '../../../utils/ids';

async function createMailWorkspace() {
  const workspace = await createSalesWorkspace();
  workspace.server.setResponse('GET /mail-settings', { signature: '' });
  return workspace;
}

/** Opens the composer from an opportunity, and types a body. */
async function renderComposer() {
  const workspace = await createMailWorkspace();
  const { id } = workspace.saveOpportunity();
  workspace.saveRecord('templates', {
    kind: 'saved_reply',
    name: 'Terms',
    body: 'Net 30.',
    enabled: true,
  });
  await renderScreen(workspace, 'OpportunityDetail', { id });
  await pressButton('Email');
  await fillField('Message', 'Here is the quote.');
  return workspace;
}

test('restores the draft when the composer opens again', async () => {
  await renderComposer();

  await pressButton('Close');
  await pressButton('Email');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Here is the quote.');
});

test('discards the draft after confirmation', async () => {
  await renderComposer();

  await pressButton('Discard draft');
  await screen.findByText('Discard this draft?');
  await pressButton('Discard draft');
  await pressButton('Email');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
});

test('sends nothing without a subject', async () => {
  const { server } = await renderComposer();

  await pressButton('Send email');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  expect(server.listRequests('POST /messages')).toEqual([]);
});

test('keeps the text when the server refuses the email', async () => {
  const { server } = await renderComposer();
  server.faults.failNextRequest('POST /messages', 409, 'RECIPIENT_EMAIL_MISSING');

  await fillField('Subject', 'Your quote');
  await pressButton('Send email');

  expect(await screen.findByText(/^This person has no email address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Here is the quote.');
});

test('adds a saved reply after the typed text', async () => {
  const { server } = await renderComposer();
  server.setResponse('POST /templates/preview', { subject: 'Our terms', text: 'Net 30.' });

  await pressButton('Saved replies');
  await chooseOption(/Terms/);

  expect(await screen.findByDisplayValue('Our terms')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveProp('value', 'Here is the quote.\n\nNet 30.');
});

async function renderReceivedEmail() {
  const workspace = await createMailWorkspace();
  const mail = { subject: 'RE: Quote', address: 'di@x.example' };
  workspace.saveActivity({ kind: 'email', direction: 'in', mail });
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });
}

test('keeps the subject of a reply in its draft', async () => {
  await renderReceivedEmail();
  await pressButton('Reply');
  await fillField('Message', 'Here it is.');

  await pressButton('Close');
  await pressButton('Email');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Re: Quote');
});

test('gives a reply its subject after an earlier subject was cleared', async () => {
  await renderReceivedEmail();
  await pressButton('Email');
  await fillField('Subject', 'Hello');
  await fillField('Subject', '');
  await pressButton('Close');

  await pressButton('Reply');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Re: Quote');
});

test('does not give a reply the subject of an abandoned email', async () => {
  await renderReceivedEmail();
  await pressButton('Email');
  await fillField('Subject', 'Hello');
  await pressButton('Close');

  await pressButton('Reply');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Re: Quote');
});

test('addresses a reply to the colleague who wrote, and the next email to the contact', async () => {
  await renderReceivedEmail();
  await pressButton('Reply');
  expect(await screen.findByText('di@x.example')).toBeOnTheScreen();
  await pressButton('Close');

  await pressButton('Email');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('');
  expect(screen.queryByText('di@x.example')).not.toBeOnTheScreen();
});

test('continues the draft of a contact that a teammate merged into this one', async () => {
  const workspace = await createMailWorkspace();
  const duplicateId = generateId();
  const prefix = buildWorkspacePrefix(
    { userId: workspace.user.id, workspaceId: workspace.workspace.id },
    'cache',
  );
  await savePreference(workspace.platform.storage, {
    storageKey: buildPreferenceKey(prefix, `drafts.${duplicateId}.body`),
    value: 'Here it is.',
  });
  workspace.saveActivity({ kind: 'note', event: { type: 'record_merged', duplicateId } });
  await renderScreen(workspace, 'ContactDetail', { id: workspace.contact.id });

  await pressButton('Email');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Here it is.');
});
