import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

function submitStage(name, probability) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Probability'), probability);
  fireEvent.press(screen.getByLabelText('Save stage'));
}

test('adds a stage after the last one', async () => {
  const workspace = await createSalesWorkspace();
  await renderScreen(workspace, 'StageForm');

  submitStage('Contract', '90');

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([
      { name: 'Contract', probability: 90, order: 2 },
    ]),
  );
});

test.each([
  [' demo ', '10', 'Another stage already has this name.'],
  ['Contract', '101', 'Enter a whole number from 0 to 100.'],
])('refuses the name "%s" with the probability %s', async (name, probability, expectedMessage) => {
  await renderScreen(await createSalesWorkspace(), 'StageForm');

  submitStage(name, probability);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('swaps the orders of two stages', async () => {
  const workspace = await createSalesWorkspace();
  await renderScreen(workspace, 'Stages');

  fireEvent.press(screen.getByLabelText('Move Proposal up'));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { id: workspace.proposalStage.id, order: 0 },
      { id: workspace.demoStage.id, order: 1 },
    ]),
  );
});

test.each(['Stages', 'Pipeline'])(
  '%s says where the deals of a deleted stage move',
  async (route) => {
    const workspace = await createSalesWorkspace();
    const { demoStage, proposalStage } = workspace;
    workspace.saveRecord('stages', { ...demoStage, replacementStageId: proposalStage.id });
    workspace.saveOpportunity();

    await renderScreen(workspace, route);

    expect(await screen.findByText('Moving its deals to Proposal…')).toBeOnTheScreen();
  },
);

test('deletes a stage with a destination for its deals', async () => {
  const workspace = await createSalesWorkspace();
  const { demoStage, proposalStage } = workspace;
  await renderScreen(workspace, 'StageForm', { id: demoStage.id });

  fireEvent.press(screen.getByLabelText('Delete stage'));
  fireEvent.press(await screen.findByText('Delete stage'));

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toEqual([
      { id: demoStage.id, destinationStageId: proposalStage.id },
    ]),
  );
});

test('refuses to delete the only stage', async () => {
  const workspace = await createTestWorkspace();
  const { id } = workspace.saveRecord('stages', { name: 'Demo', order: 0, probability: 25 });
  await renderScreen(workspace, 'StageForm', { id });

  fireEvent.press(screen.getByLabelText('Delete stage'));

  expect(await screen.findByText('The pipeline needs at least one stage.')).toBeOnTheScreen();
});

test('shows a conflict note above the form until it is dismissed', async () => {
  const workspace = await createSalesWorkspace();
  const { id } = workspace.demoStage;
  workspace.saveActivity({
    parentType: 'stage',
    parentId: id,
    event: { type: 'conflict' },
    body: 'Replaced: “30”',
  });
  await renderScreen(workspace, 'StageForm', { id });
  expect(screen.getByText('Replaced: “30”')).toBeOnTheScreen();

  fireEvent.press(screen.getByLabelText('Got it'));

  expect(screen.queryByText('Replaced: “30”')).toBeNull();
});
