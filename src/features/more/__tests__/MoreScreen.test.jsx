import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import { openTab } from '../../../../dev/testing/screenActions';
import { createTestWorkspace } from '../../../../dev/testing/testWorkspace';
import { listRolePermissions } from '../../../../server/src/services/core/access/permissions';
import { getEnumValues } from '../../../api/validation';
import { FEATURES } from '../../../app/features';
import { isPermitted } from '../../../core/featureRegistry';

function listPermittedEntries(role, listName) {
  const profile = { permissions: listRolePermissions(role) };
  return FEATURES.flatMap((feature) => feature[listName] ?? []).filter((entry) =>
    isPermitted(profile, entry),
  );
}

test.each([
  ['admin', 1],
  ['manager', 0],
])('shows the role %s %i Settings rows', async (role, expectedRowCount) => {
  await renderApp(await createTestWorkspace({ role }));

  await openTab('More');

  await screen.findByRole('button', { name: 'Profile' });
  expect(screen.queryAllByRole('button', { name: 'Settings' })).toHaveLength(expectedRowCount);
});

test.each(getEnumValues('Role'))(
  'every menu item of the role %s opens a permitted screen',
  (role) => {
    const screenNames = listPermittedEntries(role, 'screens').map(({ name }) => name);

    const menuScreenNames = listPermittedEntries(role, 'menuItems').map((item) => item.screen);

    expect(screenNames).toEqual(expect.arrayContaining(menuScreenNames));
  },
);
