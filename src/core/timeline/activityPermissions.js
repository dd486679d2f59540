const EDIT_PERMISSION_BY_PARENT_TYPE = {
  lead: 'leads.edit',
  contact: 'contacts.edit',
  company: 'companies.edit',
  opportunity: 'opportunities.edit',
  ticket: 'tickets.edit',
};

/** Lists the parent types to which the member may add a note, a call or a task. */
export function listEditableParentTypes({ permissions }) {
  return Object.keys(EDIT_PERMISSION_BY_PARENT_TYPE).filter((parentType) =>
    permissions.includes(EDIT_PERMISSION_BY_PARENT_TYPE[parentType]),
  );
}

export function canEditParent(profile, parentType) {
  return listEditableParentTypes(profile).includes(parentType);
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
