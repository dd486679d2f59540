import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../dev/testing/salesWorkspace';
import { openTab } from '../../../dev/testing/screenActions';

test('copies a long value without its break characters', async () => {
  const email = 'priya.raman@northfieldlabs.example';
  const workspace = await createSalesWorkspace();
  const { id } = workspace.saveRecord('contacts', { name: 'Priya', company: 'Northfield', email });
  await renderScreen(workspace, 'ContactDetail', { id });
  await openTab('Details');

  fireEvent(screen.getByText('priya.raman\u200b@northfieldlabs.example'), 'longPress');

  await waitFor(() => expect(workspace.platform.clipboard.copyText).toHaveBeenCalledWith(email));
});
