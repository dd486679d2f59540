import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { chooseOption, openTab, pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace, registerCleanup } from '../../../../dev/testing/testWorkspace';

const REPORT_NAME = 'campaign-performance';
const REPORT_ROUTE = `GET /reports/${REPORT_NAME}`;
const COLUMNS = [
  { key: 'openRate', format: 'rate' },
  { key: 'clickRate', format: 'rate' },
];
const ROW = { key: 'spring', label: 'Spring sale', values: { openRate: 0.5, clickRate: 0.125 } };

async function renderReport({ rows = [ROW], role } = {}) {
  const workspace = await createTestWorkspace({ role });
  const chart = { type: 'grouped', keys: ['openRate', 'clickRate'] };
  workspace.server.setResponse(REPORT_ROUTE, {
    name: REPORT_NAME,
    summary: [{ ...COLUMNS[0], value: 0.5 }],
    sections: [{ key: 'campaign', chart, columns: COLUMNS, rows, totals: ROW.values }],
  });
  return { ...workspace, ...(await renderScreen(workspace, 'Report', { name: REPORT_NAME })) };
}

async function pickDate(buttonName, date) {
  await pressButton(buttonName);
  await act(async () => fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date));
}

async function enterCustomPeriod(from, to) {
  await pressButton('Period: Last 90 days');
  await chooseOption('Custom dates');
  await pickDate(/^From: /, from);
  await pickDate(/^To: /, to);
  await pressButton('Show report');
}

test('lists only the reports of the member’s role', async () => {
  await renderScreen(await createTestWorkspace({ role: 'agent' }), 'Reports');

  expect(screen.getByText('Ticket resolution time')).toBeOnTheScreen();
  expect(screen.queryByText('Win rate')).toBeNull();
});

test('refuses a report of another role', async () => {
  await renderReport({ role: 'rep' });

  expect(screen.getByText('Not allowed for your role')).toBeOnTheScreen();
});

test('charts one metric of a grouped chart at a time', async () => {
  await renderReport();
  await screen.findByLabelText('Spring sale: Open rate (est.) 50%');

  fireEvent.press(screen.getByLabelText('Click rate'));

  expect(screen.getByLabelText('Spring sale: Click rate 12.5%')).toBeOnTheScreen();
});

test('requests the dates of a custom period', async () => {
  const { server } = await renderReport();

  await enterCustomPeriod(new Date(2026, 2, 1), new Date(2026, 2, 15));

  await waitFor(() =>
    expect(server.listRequests(REPORT_ROUTE).at(-1).query).toEqual({
      from: '2026-03-01',
      to: '2026-03-15',
    }),
  );
});

test('refuses a period that ends before it starts', async () => {
  await renderReport();

  await enterCustomPeriod(new Date(2026, 2, 15), new Date(2026, 2, 1));

  expect(await screen.findByText('Choose an end on or after the start.')).toBeOnTheScreen();
});

test('widens an empty period to all time', async () => {
  const { server } = await renderReport({ rows: [] });

  await pressButton('Show all time');

  await waitFor(() => expect(server.listRequests(REPORT_ROUTE).at(-1).query).toEqual({}));
});

test('shows the previous day’s result while offline', async () => {
  const { server } = await renderReport();
  await screen.findByLabelText('Share report');
  await pressButton('Back');
  server.faults.setReachable(false);
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => addDays(new Date(), 1).getTime());
  registerCleanup(() => nowSpy.mockRestore());

  await openTab('More');
  await pressButton('Reports');
  await pressButton(/^Campaign performance/);

  expect(await screen.findByLabelText('Spring sale: Open rate (est.) 50%')).toBeOnTheScreen();
});

test('offers the image but not the PDF while offline', async () => {
  const { server, syncNow } = await renderReport();
  await screen.findByLabelText('Share report');
  server.faults.setReachable(false);
  await syncNow();

  await pressButton('Share report');

  expect(await screen.findByRole('button', { name: /^Share as PDF/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Share as image/ })).toBeEnabled();
});

test('captures a long table with a row count instead of its controls', async () => {
  const rows = Array.from({ length: 13 }, (_, index) => ({ ...ROW, key: `campaign-${index}` }));
  const { platform } = await renderReport({ rows });
  platform.files.shareViewImage.mockImplementation(() => ({
    hasSearchField: screen.queryByPlaceholderText('Search') !== null,
    hasMoreButton: screen.queryByText(/^Show .*more/) !== null,
    hasRowCount: screen.queryByText('Showing 12 of 13') !== null,
  }));
  await screen.findByPlaceholderText('Search');
  await screen.findByText(/^Show .*more/);

  await pressButton('Share report');
  await pressButton(/^Share as image/);

  await waitFor(() =>
    expect(platform.files.shareViewImage).toHaveReturnedWith({
      hasSearchField: false,
      hasMoreButton: false,
      hasRowCount: true,
    }),
  );
  expect(await screen.findByPlaceholderText('Search')).toBeOnTheScreen();
});
