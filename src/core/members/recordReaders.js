/**
 * Lists the active members who can read a record. Where `entity` has a "readAll" permission, a role
 * without it reads only its own records.
 */
export function listRecordReaders(members, rolesByPermission, { entity, ownerId }) {
  const readerRoles =
    rolesByPermission[`${entity}.readAll`] ?? rolesByPermission[`${entity}.read`] ?? [];
  return members.filter(
    ({ id, active, role }) => active && (id === ownerId || readerRoles.includes(role)),
  );
}
