import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { pressButton } from '../../../../dev/testing/screenActions';
import { saveLead } from '../../leads/__tests__/leadFixtures';

/** Shows the row of a rep with one lead and `wonCount` closed opportunities. */
async function renderRepRow(wonCount) {
  const workspace = await createSalesWorkspace();
  const ownerId = workspace.member.id;
  saveLead(workspace, { firstName: 'Own', lastName: 'Lead', ownerId });
  saveLead(workspace, { firstName: 'Other', lastName: 'Lead', ownerId: null });
  workspace.saveOpportunity({ title: 'Won order', status: 'won', ownerId });
  workspace.saveOpportunity({ title: 'Open order', ownerId });

  const columns = [{ key: 'leadCount', format: 'count' }];
  const row = {
    key: ownerId,
    label: 'Ines Carvalho',
    values: { leadCount: 1, wonCount, lostCount: 0 },
    link: { entity: 'opportunities', filters: { ownerId, status: 'won,lost' } },
    leadLink: { entity: 'leads', filters: { ownerId } },
  };
  const chart = { type: 'stacked', keys: ['leadCount'] };
  workspace.server.setResponse('GET /reports/rep-performance', {
    name: 'rep-performance',
    summary: [{ ...columns[0], value: 1 }],
    sections: [{ key: 'owner', chart, columns, rows: [row], totals: row.values }],
  });
  await renderScreen(workspace, 'Report', { name: 'rep-performance' });
}

test.each([
  ['1 closed deal', 'Won order'],
  ['1 lead', 'Own Lead'],
])('a rep’s "%s" opens a list of only "%s"', async (actionName, expectedText) => {
  await renderRepRow(1);

  await pressButton(/^Ines Carvalho/);
  await pressButton(actionName);

  expect(await screen.findByText(/ (order|Lead)$/)).toHaveTextContent(expectedText);
});

test('a rep without a closed deal opens their leads at once', async () => {
  await renderRepRow(0);

  await pressButton(/^Ines Carvalho/);

  expect(await screen.findByText('Own Lead')).toBeOnTheScreen();
});
