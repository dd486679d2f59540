import { t } from 'i18next';
import { getEnumValues } from '../../api/validation';

const ROLES = getEnumValues('Role');

export const TONE_BY_ROLE = {
  admin: 'warning',
  manager: 'primary',
  rep: 'primary',
  agent: 'success',
  marketer: 'info',
};

export function listRoleOptions() {
  return ROLES.map((role) => ({
    value: role,
    label: t(`roles.${role}`),
    description: t(`members:roleDescriptions.${role}`),
  }));
}

/**
 * Lists the roles that can own the records of every entity in `openRecordCounts`.
 * @param {import('../../api/schema').components['schemas']['OpenRecordCounts']} openRecordCounts
 */
export function listAssignableRoles(openRecordCounts) {
  return ROLES.filter((role) =>
    openRecordCounts.every(({ assignableRoles }) => assignableRoles.includes(role)),
  );
}
