import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';

const IMPORT_ID = randomUUID();
const START_ROUTE = `POST /imports/${IMPORT_ID}/start`;

const PICKED_FILE = { name: 'deals.csv', size: 100, formDataValue: 'Deal,Est. value' };
const DRAFT = {
  id: IMPORT_ID,
  entity: 'opportunities',
  fileName: 'deals.csv',
  state: 'draft',
  createdAt: '2026-03-01T10:00:00Z',
  rowCount: 40,
  processedCount: 0,
  createdCount: 0,
  duplicateCount: 0,
  updatedCount: 0,
  rejectedCount: 0,
  skippedLines: [],
  encoding: null,
  encodingSamples: [],
  format: 'csv',
  hasHeader: true,
  sheetNames: [],
  valueMappings: [],
  duplicateAction: 'fill_blanks',
  canCreateCustomFields: true,
  mapping: { Deal: 'title', 'Est. value': null },
  fields: [
    { field: 'title', type: 'text', isIdentifying: true },
    { field: 'amount', type: 'number', isIdentifying: false },
    { field: 'status', type: 'text', isIdentifying: false, hasOptions: true },
  ],
  columns: [
    { name: 'Deal', samples: ['Fit-out'] },
    {
      name: 'Est. value',
      samples: ['1.200'],
      suggestedType: 'number',
      ambiguousNumber: { text: '1.200', readings: { point: 1.2, comma: 1200 } },
    },
  ],
};

async function renderImport(screenName, values) {
  const workspace = await createTestWorkspace();
  const importRecord = { ...DRAFT, ...values };
  workspace.server.setResponse(`GET /imports/${IMPORT_ID}`, importRecord);
  workspace.server.setResponse(START_ROUTE, importRecord);
  await renderScreen(workspace, screenName, { id: importRecord.id, file: PICKED_FILE });
  return workspace;
}

async function mapAmountColumn() {
  await pressButton('Est. value: Skip');
  await chooseOption('Amount');
}

async function submitMapping(server) {
  server.setResponse(`GET /imports/${IMPORT_ID}`, { ...DRAFT, state: 'running' });
  await pressButton('Import 40 rows');
  await screen.findByText('Importing…');
  return server.listRequests(START_ROUTE)[0].body;
}

test('refuses a file past the size limit without uploading it', async () => {
  const workspace = await createTestWorkspace();
  workspace.platform.files.pickFile.mockResolvedValue({ name: 'large.csv', size: 60_000_000 });
  await renderScreen(workspace, 'Import');

  await pressButton('Choose a file');

  expect(await screen.findByText(/^This file is too large/)).toBeOnTheScreen();
  expect(workspace.server.listRequests('POST /imports')).toEqual([]);
});

test('offers a marketer only leads and suppressions', async () => {
  await renderScreen(await createTestWorkspace({ role: 'marketer' }), 'Import');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
  expect(screen.getAllByRole('radio', { name: /^(Leads|Suppression list)/ })).toHaveLength(2);
});

test('does not start without a column that identifies the record', async () => {
  await renderImport('ImportMapping');
  await pressButton('Deal: Deal name');
  await chooseOption('Skip');

  await pressButton('Import 40 rows');

  expect(await screen.findByText('Match a column to the deal name.')).toBeOnTheScreen();
});

test('does not start before an ambiguous number is explained', async () => {
  const { server } = await renderImport('ImportMapping');
  await mapAmountColumn();

  await pressButton('Import 40 rows');

  expect(await screen.findByText('Tell us how to read the column “Est. value”.')).toBeOnTheScreen();
  expect(server.listRequests(START_ROUTE)).toEqual([]);
});

test('sends the changed mapping with the chosen decimal separator', async () => {
  const { server } = await renderImport('ImportMapping');
  await mapAmountColumn();

  await chooseOption(/^1200/);

  expect(await submitMapping(server)).toMatchObject({
    mapping: { Deal: 'title', 'Est. value': 'amount' },
    decimalSeparators: { 'Est. value': 'comma' },
  });
});

test('sends a new custom field with its suggested type', async () => {
  const { server } = await renderImport('ImportMapping');

  await pressButton('Est. value: Skip');
  await chooseOption(/^New field/);
  await chooseOption(/^1200/);

  expect((await submitMapping(server)).mapping['Est. value']).toBe('newCustomField.number');
});

test('sends the option chosen for a value without a suggestion', async () => {
  const { server } = await renderImport('ImportMapping');
  server.setResponse(`GET /imports/${IMPORT_ID}/values`, {
    options: [{ value: 'won' }],
    values: [{ text: 'Signed', value: null }],
  });
  await pressButton('Est. value: Skip');
  await chooseOption('Status');

  await pressButton('Signed: No match');
  await chooseOption('Won');

  expect((await submitMapping(server)).valueMappings).toEqual([
    { field: 'status', text: 'Signed', value: 'won' },
  ]);
});

test('starts the draft of another character set with the mapping from before', async () => {
  const id = randomUUID();
  const { server } = await renderImport('ImportMapping', { encodingSamples: ['£ukasz'] });
  const draft = { ...DRAFT, id, encoding: 'windows-1250', encodingSamples: ['Łukasz'] };
  server.setResponse('POST /imports', draft);
  server.setResponse(`POST /imports/${id}/start`, draft);
  server.setResponse(`GET /imports/${id}`, { ...draft, state: 'running' });
  await mapAmountColumn();
  await chooseOption(/^1200/);

  await pressButton(/£ukasz/);
  await chooseOption('Central European');
  await screen.findByText('Łukasz');
  await pressButton('Import 40 rows');

  await screen.findByText('Importing…');
  expect(server.listRequests(`POST /imports/${id}/start`)[0].body).toMatchObject({
    mapping: { 'Est. value': 'amount' },
    decimalSeparators: { 'Est. value': 'comma' },
  });
});

test('follows a running import until it finishes', async () => {
  const { server } = await renderImport('ImportDetail', { state: 'running', processedCount: 10 });
  await screen.findByText('10 of 40 rows');

  server.setResponse(`GET /imports/${IMPORT_ID}`, {
    ...DRAFT,
    state: 'completed',
    processedCount: 40,
  });

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
});

test('resumes a failed import', async () => {
  const { server } = await renderImport('ImportDetail', { state: 'failed' });

  await pressButton('Resume');

  await waitFor(() => expect(server.listRequests(START_ROUTE)).toHaveLength(1));
});
