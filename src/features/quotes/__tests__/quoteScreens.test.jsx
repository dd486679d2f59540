import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { fillField, pressButton } from '../../../../dev/testing/screenActions';

const RACK_LINE = { name: 'Pallet rack', quantity: '2', unitPrice: '100.00' };

async function renderSendConfirmation() {
  const workspace = await createSalesWorkspace();
  const { id: opportunityId } = workspace.saveOpportunity();
  const quote = workspace.saveRecord('quotes', {
    opportunityId,
    number: 1001,
    status: 'draft',
    lineItems: [RACK_LINE],
  });
  const route = `POST /quotes/${quote.id}/send`;
  workspace.server.setResponse(route, { ...quote, status: 'sent' });
  await renderScreen(workspace, 'QuoteDetail', { id: quote.id });
  await pressButton('Send to Tomás');
  return { ...workspace, quote, listSendRequests: () => workspace.server.listRequests(route) };
}

test('drafts a quote offline', async () => {
  const workspace = await createSalesWorkspace();
  await renderScreen(workspace, 'OpportunityDetail', { id: workspace.saveOpportunity().id });
  workspace.server.faults.setReachable(false);

  await pressButton('Create a quote');
  await pressButton('Add item');
  await fillField('Item', 'Installation');
  await fillField('Quantity', '2.25');
  await fillField('Price', '64.22');
  await fillField('Tax', '19');
  await pressButton('Save item');

  expect(await screen.findAllByText('$171.96')).toHaveLength(2);
});

test('sends the version that is on screen', async () => {
  const { quote, listSendRequests } = await renderSendConfirmation();

  await pressButton('Send quote');

  await screen.findByText('Your quote is on its way');
  expect(listSendRequests()).toMatchObject([{ body: { expectedVersion: quote.version } }]);
});

test('sends nothing when a teammate changed a price behind the confirmation', async () => {
  const { quote, saveRecord, listSendRequests } = await renderSendConfirmation();
  saveRecord('quotes', { ...quote, lineItems: [{ ...RACK_LINE, unitPrice: '1.00' }] });

  await pressButton('Send quote');

  await screen.findByText(/changed/);
  expect(listSendRequests()).toEqual([]);
});
