import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, pressButton } from '../../../../dev/testing/screenActions';
import { saveLead } from '../../leads/__tests__/leadFixtures';

function renderPicker(workspace) {
  return renderScreen(workspace, 'MergeRecords', { entity: 'contacts', id: workspace.contact.id });
}

test.each([
  [{ name: 'TOMAS BELTRAN' }, 'Same name'],
  [{ name: 'T. B.', phone: '555.010.2030' }, 'Same phone'],
])('marks the contact %j as a likely duplicate', async (values, expectedLabel) => {
  const workspace = await createSalesWorkspace();
  workspace.saveRecord('contacts', values);

  await renderPicker(workspace);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('does not offer a record as its own duplicate', async () => {
  await renderPicker(await createSalesWorkspace());

  expect(await screen.findByText('This is your only contact.')).toBeOnTheScreen();
});

test('sends the fields that take the duplicate’s value', async () => {
  const workspace = await createSalesWorkspace();
  const duplicate = workspace.saveRecord('contacts', { name: 'Tom Beltran', company: 'Andes Ltd' });
  await renderPicker(workspace);

  await pressButton(/Tom Beltran/);
  await chooseOption(/^Andes Ltd/);
  await pressButton('Merge contacts');
  await screen.findByText('Merge these two?');
  await pressButton('Merge contacts');

  await waitFor(() =>
    expect(workspace.listOutboxItems()).toMatchObject([
      {
        entity: 'contact-merges',
        payload: {
          survivorId: workspace.contact.id,
          duplicateId: duplicate.id,
          fieldsFromDuplicate: ['company'],
        },
      },
    ]),
  );
});

async function createWorkspaceWithSuggestion() {
  const workspace = await createSalesWorkspace();
  const survivor = saveLead(workspace, { phone: '555 0101' });
  const duplicate = saveLead(workspace, { firstName: 'P.', phone: '555 0101' });
  const pairs = [{ reasons: ['phone'], survivor, duplicate }];
  workspace.server.setResponse('GET /duplicates', { pairs, nextCursor: null });
  return { ...workspace, survivor, duplicate };
}

test('a merge from the suggestion on a lead returns to that lead', async () => {
  const workspace = await createWorkspaceWithSuggestion();
  await renderScreen(workspace, 'LeadDetail', { id: workspace.survivor.id });
  await screen.findByText('Possible duplicate: P. Raman');

  await pressButton('Compare');
  await pressButton('Merge');
  await screen.findByText('Merge these two?');
  await pressButton('Merge leads');

  expect(await screen.findByRole('button', { name: 'Edit lead' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Possible duplicate/)).toBeNull();
});

test('a dismissed pair leaves the list of duplicates', async () => {
  const workspace = await createWorkspaceWithSuggestion();
  await renderScreen(workspace, 'Duplicates');

  await pressButton('Not the same');

  expect(await screen.findByText('No duplicates found')).toBeOnTheScreen();
  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { id: workspace.survivor.id, nonDuplicateIds: [workspace.duplicate.id] },
    ]),
  );
});
