import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import {
  chooseOption,
  fillField,
  openTab,
  pressButton,
} from '../../../../dev/testing/screenActions';

async function createWorkspaceWithFields() {
  const workspace = await createSalesWorkspace();
  const [region, budget] = ['Region', 'Budget'].map((name, order) =>
    workspace.saveRecord('custom-fields', {
      entity: 'leads',
      name,
      type: 'text',
      options: [],
      order,
    }),
  );
  return { ...workspace, region, budget };
}

async function enterChoiceField(name, optionsText) {
  await fillField('Name', name);
  await pressButton('Type: Text');
  await chooseOption(/^Choice/);
  await fillField('Options', optionsText);
  await pressButton('Save field');
}

test('adds a choice field to the selected entity, without blank or repeated options', async () => {
  const workspace = await createWorkspaceWithFields();
  await renderScreen(workspace, 'CustomFields');
  await openTab('Deals');
  await pressButton('Add a field');

  await enterChoiceField('Region', 'North, coast\n\n South \nsouth');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      {
        entity: 'opportunities',
        name: 'Region',
        type: 'choice',
        options: ['North, coast', 'South'],
      },
    ]),
  );
});

test.each([
  [' region ', 'North', 'Another field already has this name.'],
  ['Size', ' ', 'Add at least one option.'],
])('refuses the name "%s" with the options "%s"', async (name, optionsText, expectedMessage) => {
  await renderScreen(await createWorkspaceWithFields(), 'CustomFieldForm', { entity: 'leads' });

  await enterChoiceField(name, optionsText);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('sends only the name of a renamed field', async () => {
  const workspace = await createWorkspaceWithFields();
  const { id } = workspace.region;
  await renderScreen(workspace, 'CustomFieldForm', { id });

  await fillField('Name', 'Territory');
  await pressButton('Save field');

  await waitFor(() => expect(workspace.listSentPayloads()).toEqual([{ id, name: 'Territory' }]));
});

test('swaps the orders of two fields', async () => {
  const workspace = await createWorkspaceWithFields();
  await renderScreen(workspace, 'CustomFields');

  await pressButton('Move Budget up');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { id: workspace.budget.id, order: 0 },
      { id: workspace.region.id, order: 1 },
    ]),
  );
});

test('deletes a field after a confirmation', async () => {
  const workspace = await createWorkspaceWithFields();
  await renderScreen(workspace, 'CustomFieldForm', { id: workspace.region.id });

  await pressButton('Delete field');
  await screen.findByText('Delete Region?');
  await pressButton('Delete field');

  await waitFor(() => expect(workspace.listRecords('custom-fields')).toEqual([workspace.budget]));
});

test('names the saved views and rules that use a field before its deletion', async () => {
  const workspace = await createWorkspaceWithFields();
  for (const { id, name } of [workspace.region, workspace.budget]) {
    const condition = { field: `customFields.${id}`, operator: 'contains', value: 'North' };
    const filters = { conditions: [condition] };
    workspace.saveRecord('saved-views', { entity: 'leads', name: `With ${name}`, filters });
    workspace.saveRecord('scoring-rules', { ...condition, points: 5 });
  }
  await renderScreen(workspace, 'CustomFieldForm', { id: workspace.region.id });

  await pressButton('Delete field');

  expect(
    await screen.findByText(/^Saved view: With Region\sScoring rule: Region [^:]+$/),
  ).toBeOnTheScreen();
});

test('closes an edited form after a deletion without asking about the edit', async () => {
  const workspace = await createWorkspaceWithFields();
  await renderScreen(workspace, 'CustomFieldForm', { id: workspace.region.id });
  await fillField('Name', 'Territory');

  await pressButton('Delete field');
  await pressButton('Delete field');

  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

describe('retyping an option', () => {
  async function retypeOption() {
    const workspace = await createSalesWorkspace();
    const values = { entity: 'leads', name: 'Region', type: 'choice', options: ['North', 'South'] };
    const { id } = workspace.saveRecord('custom-fields', values);
    await renderScreen(workspace, 'CustomFieldForm', { id });
    await fillField('Options', 'Southern\nNorth');
    await pressButton('Save field');
    return workspace;
  }

  test('cannot be saved before the user decides', async () => {
    await retypeOption();

    await screen.findByText('Renamed, or removed?');

    expect(screen.queryByRole('button', { name: 'Save options' })).toBeNull();
  });

  test.each([
    ['Rename it to “Southern”', 'Southern'],
    ['Remove it from the list', null],
  ])('sends the choice "%s"', async (label, to) => {
    const workspace = await retypeOption();

    await pressButton('Rename or remove');
    await chooseOption(label);
    await pressButton('Save options');

    const renamedOptions = [{ from: 'South', to }];
    await waitFor(() => expect(workspace.listSentPayloads()).toMatchObject([{ renamedOptions }]));
  });
});
