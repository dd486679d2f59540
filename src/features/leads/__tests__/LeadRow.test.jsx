import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Freeze } from 'react-freeze';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { getAppServices } from '../../../app/appServices';
import { ScoreRing } from '../components/ScoreRing';
import { saveLead } from './leadFixtures';

// A row renders one ScoreRing, and the visible rows have distinct scores.
jest.mock('../components/ScoreRing', () => ({ ScoreRing: jest.fn(() => null) }));

const LEAD_COUNT = 5000;

// Each test syncs LEAD_COUNT records, which takes minutes on a busy CPU.
jest.setTimeout(400_000);

async function renderLargeList() {
  const workspace = await createTestWorkspace();
  const leads = Array.from({ length: LEAD_COUNT }, (_, index) =>
    saveLead(workspace, { lastName: `Raman ${index}`, score: Math.max(0, 100 - index) }),
  );
  const { syncNow } = await renderScreen(workspace, 'Leads');
  await screen.findByText('Priya Raman 1');

  const mountedScores = listRenderedScores();
  ScoreRing.mockClear();
  const listRerenderedScores = () =>
    listRenderedScores().filter((score) => mountedScores.includes(score));
  const { edits } = getAppServices(workspace.platform).session.getState().workspaceSync;
  const editLead = (lead) => act(() => edits.updateRecord('leads', lead, { company: 'Acme' }));
  return { workspace, leads, editLead, syncNow, listRerenderedScores };
}

function listRenderedScores() {
  return [...new Set(ScoreRing.mock.calls.map(([{ score }]) => score))];
}

/** Opens two screens, because a phone does not freeze the screen directly under the top one. */
async function coverList() {
  await pressButton(/Priya Raman 0/);
  await pressButton('Edit lead');
  await waitFor(() => expect(screen.UNSAFE_getAllByType(Freeze)[0].props.freeze).toBe(true));
}

test('editing one of 5,000 leads renders only its row', async () => {
  const { leads, editLead, syncNow, listRerenderedScores } = await renderLargeList();

  await editLead(leads[1]);
  await syncNow();

  expect(listRerenderedScores()).toEqual([leads[1].score]);
});

test('typing a search renders no row that stays in the list', async () => {
  const { listRerenderedScores } = await renderLargeList();

  fireEvent.changeText(screen.getByLabelText('Search name, company or email'), 'raman');
  await screen.findByText('5,000 leads');

  expect(listRerenderedScores()).toEqual([]);
});

test('a search also replaces the rows below the viewport', async () => {
  await renderLargeList();

  fireEvent.changeText(screen.getByLabelText('Search name, company or email'), 'raman 99');

  await waitFor(() => expect(screen.queryAllByText(/^Priya Raman (?!\d*99)/)).toEqual([]));
});

test('a covered list does not render during an edit', async () => {
  const { leads, editLead, listRerenderedScores } = await renderLargeList();
  await coverList();
  ScoreRing.mockClear();

  await editLead(leads[1]);

  expect(listRerenderedScores()).toEqual([]);
});

test('a covered list shows an edit as soon as it has the focus again', async () => {
  const { leads, editLead } = await renderLargeList();
  await coverList();
  await editLead(leads[1]);

  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getByText('Acme')).toBeOnTheScreen();
});

test('an offline edit does not render the other pending rows', async () => {
  const { workspace, leads, editLead, syncNow, listRerenderedScores } = await renderLargeList();
  workspace.server.faults.setReachable(false);
  await editLead(leads[0]);
  await syncNow();
  ScoreRing.mockClear();

  await editLead(leads[1]);
  await syncNow();

  expect(listRerenderedScores()).toEqual([leads[1].score]);
});
