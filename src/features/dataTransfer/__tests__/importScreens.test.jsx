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
  rejectedCount: 0,
  skippedLines: [],
  encoding: null,
  textReadings: [],
  mapping: { Deal: 'title', 'Est. value': null },
  fields: [
    { field: 'title', type: 'text', isIdentifying: true },
    { field: 'amount', type: 'number', isIdentifying: false },
  ],
  columns: [
    { name: 'Deal', samples: ['Fit-out'] },
    {
      name: 'Est. value',
      samples: ['1.200'],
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

test('refuses a file past the size limit without uploading it', async () => {
  const workspace = await createTestWorkspace();
  workspace.platform.files.pickFile.mockResolvedValue({ name: 'large.csv', size: 60_000_000 });
  await renderScreen(workspace, 'Import');

  await pressButton('Choose a file');

  expect(await screen.findByText(/^This file is too large/)).toBeOnTheScreen();
  expect(workspace.server.listRequests('POST /imports')).toEqual([]);
});

test('offers a marketer only leads', async () => {
  await renderScreen(await createTestWorkspace({ role: 'marketer' }), 'Import');

  expect(screen.getByRole('radio')).toHaveTextContent(/^Leads/);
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
  server.setResponse(`GET /imports/${IMPORT_ID}`, { ...DRAFT, state: 'running' });

  await chooseOption(/^1200/);
  await pressButton('Import 40 rows');

  await screen.findByText('Importing…');
  expect(server.listRequests(START_ROUTE)[0].body).toMatchObject({
    mapping: { Deal: 'title', 'Est. value': 'amount' },
    decimalSeparators: { 'Est. value': 'comma' },
  });
});

describe('a file that fits several character sets', () => {
  const secondId = randomUUID();
  const SECOND_START_ROUTE = `POST /imports/${secondId}/start`;
  const textReadings = [
    { encoding: 'windows-1252', text: '£ukasz' },
    { encoding: 'windows-1250', text: 'Łukasz' },
  ];

  async function chooseSampleEncoding(server) {
    const columns = [{ name: 'Deal', samples: ['Kits for Łukasz'] }, DRAFT.columns[1]];
    const draft = { ...DRAFT, id: secondId, encoding: 'windows-1250', textReadings, columns };
    server.setResponse('POST /imports', draft);
    server.setResponse(SECOND_START_ROUTE, draft);
    server.setResponse(`GET /imports/${secondId}`, { ...draft, state: 'running' });

    await chooseOption(/^Łukasz/);
    await screen.findByText('Kits for Łukasz');
  }

  test('does not start before a spelling is chosen', async () => {
    const { server } = await renderImport('ImportMapping', { textReadings });

    await pressButton('Import 40 rows');

    expect(await screen.findByText(/^Tell us which spelling is right/)).toBeOnTheScreen();
    expect(server.listRequests(START_ROUTE)).toEqual([]);
  });

  test('starts the chosen spelling’s draft with the mapping from before the choice', async () => {
    const { server } = await renderImport('ImportMapping', { textReadings });
    await mapAmountColumn();
    await chooseOption(/^1200/);

    await chooseSampleEncoding(server);
    await pressButton('Import 40 rows');

    await screen.findByText('Importing…');
    expect(server.listRequests(SECOND_START_ROUTE)[0].body).toMatchObject({
      mapping: { 'Est. value': 'amount' },
      decimalSeparators: { 'Est. value': 'comma' },
    });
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
