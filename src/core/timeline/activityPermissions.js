import { findParentDeclaration, PARENT_DECLARATIONS } from '../../api/parentDeclarations';

export function canEditParent({ permissions }, parentType) {
  return permissions.includes(findParentDeclaration(parentType)?.editPermission);
}

/** Lists the parent types among which the member can search for the record of a new activity. */
export function listEditableParentTypes(profile) {
  return PARENT_DECLARATIONS.filter(({ isSearchable }) => isSearchable)
    .map(({ parentType }) => parentType)
    .filter((parentType) => canEditParent(profile, parentType));
}

/** Tasks and meetings are shared work. Any other entry is its author's, or an admin's, to edit. */
export function canEditActivity(profile, { kind, event, parentType, assigneeId, byMemberId }) {
  const { member, permissions } = profile;
  if (event || kind === 'email') {
    return false;
  }
  if (kind === 'meeting') {
    return canEditParent(profile, parentType);
  }
  if (kind === 'task') {
    return assigneeId === member.id || canEditParent(profile, parentType);
  }

  const isAuthorOrAdmin = byMemberId === member.id || permissions.includes('settings.manage');
  return isAuthorOrAdmin && canEditParent(profile, parentType);
}
