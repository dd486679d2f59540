import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { chooseOption, pressButton, pressControl } from '../../../../dev/testing/screenActions';

async function openSheetWithTwoPipelines() {
  const workspace = await createSalesWorkspace();
  const saveStage = (name, pipelineName, order) => {
    const { id: pipelineId } = workspace.saveRecord('pipelines', { name: pipelineName, order });
    return workspace.saveRecord('stages', { name, pipelineId, order, probability: 50 });
  };
  const surveyStage = saveStage('Survey', 'Projects', 0);
  const renewalStage = saveStage('Coming up', 'Renewals', 1);
  workspace.saveOpportunity({ stageId: surveyStage.id });

  await renderScreen(workspace, 'Pipeline');
  await pressButton('Move stage: Warehouse fit-out');
  return { workspace, renewalStage };
}

test('lists only the stages of the deal’s pipeline', async () => {
  await openSheetWithTwoPipelines();

  expect(await screen.findByRole('radio', { name: /^Survey/ })).toBeChecked();
  expect(screen.queryByRole('radio', { name: /^Coming up/ })).toBeNull();
});

test('moves the deal to a stage of another pipeline', async () => {
  const { workspace, renewalStage } = await openSheetWithTwoPipelines();

  await pressControl('radio', 'Renewals');
  await chooseOption(/^Coming up/);

  await waitFor(() =>
    expect(workspace.listSentPayloads()).toMatchObject([{ stageId: renewalStage.id }]),
  );
});
