import { fireEvent, screen } from '@testing-library/react-native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';
import { pressButton } from '../../../../dev/testing/screenActions';
import { FEATURES } from '../../../app/features';
import { Typography } from '../../../design-system';
import { navigationRef } from '../../../navigation/RootNavigator';
import * as ROUTES from '../../routes';

function RecordLabel({ parentType, record }) {
  return <Typography>{`Files of ${parentType} ${record.id}`}</Typography>;
}

const SECTION = { key: 'example', component: RecordLabel };

const ACTION = {
  icon: Paperclip,
  labelKey: 'reports:title',
  screen: ROUTES.REPORTS,
  buildParams: ({ id }, parentType) => ({ parentType, parentId: id }),
};

async function renderContactWithFeature(manifest) {
  FEATURES.push({ name: 'example', ...manifest });
  const workspace = await createSalesWorkspace({ role: 'rep' });
  await renderScreen(workspace, ROUTES.CONTACT_DETAIL, { id: workspace.contact.id });
  await screen.findByRole('tab', { name: 'Timeline' });
  return workspace.contact;
}

afterEach(() => FEATURES.pop());

test('renders a section from a manifest', async () => {
  const contact = await renderContactWithFeature({ detailSections: [SECTION] });

  expect(screen.getByText(`Files of contact ${contact.id}`)).toBeOnTheScreen();
});

test.each([
  ['parentTypes', ['lead']],
  ['permission', 'settings.manage'],
  ['isAvailable', () => false],
])('omits a section whose %s excludes it', async (property, value) => {
  await renderContactWithFeature({ detailSections: [{ ...SECTION, [property]: value }] });

  expect(screen.queryByText(/^Files of/)).not.toBeOnTheScreen();
});

test('renders a tab from a manifest, with its count', async () => {
  const contact = await renderContactWithFeature({
    detailTabs: [{ ...SECTION, labelKey: 'reports:title', useCount: () => 3 }],
  });

  fireEvent.press(screen.getByRole('tab', { name: 'Reports 3' }));

  expect(screen.getByText(`Files of contact ${contact.id}`)).toBeOnTheScreen();
});

test('opens the screen of a menu action from a manifest', async () => {
  const contact = await renderContactWithFeature({ detailActions: [ACTION] });

  await pressButton('More actions');
  await pressButton('Reports');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: ROUTES.REPORTS,
    params: { parentType: 'contact', parentId: contact.id },
  });
});

test('omits an action whose screen the member may not open', async () => {
  await renderContactWithFeature({ detailActions: [{ ...ACTION, screen: ROUTES.SETTINGS }] });

  await pressButton('More actions');

  expect(screen.queryByRole('button', { name: 'Reports' })).not.toBeOnTheScreen();
});
