import { listSourceFiles, listSyntaxNodes } from '../../../dev/testing/sourceFiles';
import { ALL_PERMISSIONS } from '../../../server/src/services/core/access/permissions';

/** Finds the argument of `usePermission` or `permissions.includes`, or a `permission` property. */
function findPermissionNode({ callee, arguments: argumentNodes, key, value }) {
  const objectName = callee?.object?.name ?? callee?.object?.property?.name;
  if (callee?.name === 'usePermission' || objectName === 'permissions') {
    return argumentNodes[0];
  }
  return key?.name === 'permission' ? value : undefined;
}

function listUnknownPermissions(sourceText) {
  return listSyntaxNodes(sourceText)
    .map(findPermissionNode)
    .filter((node) => node?.type === 'StringLiteral' && !ALL_PERMISSIONS.includes(node.value))
    .map((node) => node.value);
}

test('names only permissions of the role matrix', () => {
  // In src/platform, a permission is one of the operating system.
  const unknownNames = listSourceFiles('src')
    .filter(({ path, text }) => !path.startsWith('src/platform') && /permission/i.test(text))
    .flatMap(({ path, text }) => listUnknownPermissions(text).map((name) => `${path}: ${name}`));

  expect(unknownNames).toEqual([]);
});

test.each([
  "usePermission('leads.raed')",
  "profile.permissions.includes('leads.raed')",
  "const screen = { permission: 'leads.raed' }",
])('detects the unknown permission in %s', (sourceText) => {
  expect(listUnknownPermissions(sourceText)).toEqual(['leads.raed']);
});
