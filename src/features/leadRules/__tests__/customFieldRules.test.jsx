import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { generateId } from '../../../utils/ids';
import { saveLead } from '../../leads/__tests__/leadFixtures';

const CUSTOM_FIELD = {
  id: generateId(),
  entity: 'leads',
  name: 'Region',
  type: 'text',
  options: [],
};
const FIELD_PATH = `customFields.${CUSTOM_FIELD.id}`;
const SCORING_RULE = { field: FIELD_PATH, operator: 'equals', value: 'North', points: 10 };
const ROUTING_RULE = { conditionField: FIELD_PATH, conditionValue: 'North', mode: 'fixed' };

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  workspace.saveRecord('custom-fields', CUSTOM_FIELD);
});

test('a lead’s timeline names the custom field of the rule that assigned it', async () => {
  const { id } = saveLead(workspace);
  workspace.saveRecord('activities', {
    parentType: 'lead',
    parentId: id,
    kind: 'note',
    body: '',
    at: new Date().toISOString(),
    event: { type: 'lead_assigned', ownerName: 'Ada Lovell', rule: ROUTING_RULE },
  });

  await renderScreen(workspace, 'LeadDetail', { id });

  expect(await screen.findByText(/Region is “North”$/)).toBeOnTheScreen();
});

test.each([
  ['scoring-rules', SCORING_RULE],
  ['routing-rules', ROUTING_RULE],
])('a pending change to %s names the custom field', async (entity, rule) => {
  const { submitRejectedEdit } = await renderScreen(workspace, 'PendingChanges');

  await submitRejectedEdit('LIMIT_REACHED', (edits) => edits.createRecord(entity, rule));

  expect(await screen.findByText('Region is “North”')).toBeOnTheScreen();
});
