import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, pressButton, pressControl } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { saveRep } from '../../leads/__tests__/leadFixtures';
import { routingRuleResolver } from '../routingRules';

async function selectOption(fieldLabel, optionLabel) {
  await pressButton(new RegExp(`^${fieldLabel}`));
  await chooseOption(optionLabel);
}

function saveRoutingRule(workspace, values) {
  return workspace.saveRecord('routing-rules', {
    order: 0,
    conditionField: 'any',
    conditionValue: '',
    mode: 'round_robin',
    targetMemberIds: [workspace.member.id],
    ...values,
  });
}

describe('scoring rules', () => {
  test('rejects points outside the range of the contract', async () => {
    await renderScreen(await createTestWorkspace(), 'ScoringRuleForm');

    fireEvent.changeText(screen.getByLabelText('Points'), '51');
    await pressButton('Save rule');

    expect(await screen.findByText('Enter a whole number from -50 to 50.')).toBeOnTheScreen();
  });

  test('requires a value for a comparison', async () => {
    await renderScreen(await createTestWorkspace(), 'ScoringRuleForm');

    await selectOption('Comparison', 'contains');
    await pressButton('Save rule');

    expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
  });

  test('saves the value of a number custom field in canonical form', async () => {
    const workspace = await createTestWorkspace();
    const field = workspace.saveRecord('custom-fields', {
      entity: 'leads',
      name: 'Seats',
      type: 'number',
      options: [],
    });
    const { syncNow } = await renderScreen(workspace, 'ScoringRuleForm');

    await selectOption('Field', 'Seats');
    await selectOption('Comparison', 'is');
    fireEvent.changeText(screen.getByLabelText('Value'), '5.0');
    await pressButton('−10');
    await pressButton('Save rule');
    await syncNow();

    expect(workspace.listRecords('scoring-rules')).toMatchObject([
      { field: `customFields.${field.id}`, operator: 'equals', value: '5', points: -10 },
    ]);
  });

  test('deletes a rule that has unsaved edits without asking about them', async () => {
    const workspace = await createTestWorkspace();
    const { id } = workspace.saveRecord('scoring-rules', {
      field: 'email',
      operator: 'present',
      points: 5,
    });
    const { syncNow } = await renderScreen(workspace, 'ScoringRuleForm', { id });
    await pressButton('+20');

    await pressButton('Delete rule');
    await pressButton('Delete');
    await syncNow();

    expect(workspace.listRecords('scoring-rules')).toEqual([]);
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });
});

describe('routing rules', () => {
  test.each([
    ['Minimum score', '101', 'Enter a whole number from 0 to 100.'],
    ['Email domain', 'ada@acme.com', 'Enter a domain such as company.com.'],
    ['Company', 'Acme', 'Choose at least one teammate.'],
  ])('rejects %s "%s" without a target', async (fieldLabel, value, expectedMessage) => {
    await renderScreen(await createTestWorkspace(), 'RoutingRuleForm');

    await selectOption('Applies to', fieldLabel);
    fireEvent.changeText(screen.getByLabelText('Value'), value);
    await pressButton('Save rule');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('appends a new rule, with its minimum score as text', async () => {
    const workspace = await createTestWorkspace();
    saveRoutingRule(workspace, { order: 4 });
    const { syncNow } = await renderScreen(workspace, 'RoutingRuleForm');

    await selectOption('Applies to', 'Minimum score');
    fireEvent.changeText(screen.getByLabelText('Value'), '70');
    await pressButton('Assign to');
    await pressControl('checkbox', /Ada Lovell/);
    await pressButton('Done');
    await pressButton('Save rule');
    await syncNow();

    expect(workspace.listRecords('routing-rules').at(-1)).toMatchObject({
      order: 5,
      conditionValue: '70',
    });
  });

  test('shows the targets of a rule in their order of precedence', async () => {
    const workspace = await createTestWorkspace();
    const targetMemberIds = [saveRep(workspace, 'Jonas Weber').id, workspace.member.id];
    const { id } = saveRoutingRule(workspace, { mode: 'fixed', targetMemberIds });

    await renderScreen(workspace, 'RoutingRuleForm', { id });

    expect(screen.getByLabelText('Assign to: Jonas Weber, Ada Lovell')).toBeOnTheScreen();
  });

  test('moves a rule above another', async () => {
    const workspace = await createTestWorkspace();
    saveRoutingRule(workspace);
    saveRoutingRule(workspace, { order: 1, conditionField: 'source', conditionValue: 'email' });
    const { syncNow } = await renderScreen(workspace, 'RoutingRules');

    await pressButton('Move Source is Email up');
    await syncNow();

    expect(workspace.listRecords('routing-rules')).toMatchObject([
      { conditionField: 'source', order: 0 },
      { conditionField: 'any', order: 1 },
    ]);
  });

  test('warns about a rule below one that takes every lead', async () => {
    const workspace = await createTestWorkspace();
    saveRoutingRule(workspace);
    saveRoutingRule(workspace, { order: 1, conditionField: 'tag', conditionValue: 'vip' });

    await renderScreen(workspace, 'RoutingRules');

    expect(await screen.findByText(/^Never used/)).toBeOnTheScreen();
  });

  test('warns about a rule whose targets are all deactivated', async () => {
    const workspace = await createTestWorkspace();
    const rep = saveRep(workspace, 'Jonas Weber', { active: false });
    saveRoutingRule(workspace, { targetMemberIds: [rep.id] });

    await renderScreen(workspace, 'RoutingRules');

    expect(await screen.findByText(/^Skipped/)).toBeOnTheScreen();
  });
});

test('names the first targets of a long routing rule, and counts the others', async () => {
  const workspace = await createTestWorkspace();
  const targetMemberIds = [...'ABCDEFGH'].map((name) => saveRep(workspace, name).id);
  saveRoutingRule(workspace, { targetMemberIds });

  await renderScreen(workspace, 'RoutingRules');

  expect(await screen.findByText('Assign in turn to A, B, C, D, E and 3 more')).toBeOnTheScreen();
});

test.each([
  [500, undefined],
  [501, 'Choose at most 500 teammates.'],
])('a routing rule with %i targets has the error %s', async (targetCount, expectedMessage) => {
  const targetMemberIds = Array.from({ length: targetCount }, (_value, index) => `member-${index}`);
  const values = { conditionField: 'any', conditionValue: '', targetMemberIds };

  const { errors } = await routingRuleResolver(values, { customFields: [] }, { fields: {} });

  expect(errors.targetMemberIds?.message).toBe(expectedMessage);
});
