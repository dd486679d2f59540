import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { mixed, object } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { compareByLabel } from '../../utils/comparators';
import { buildDuePresets } from '../activities/duePresets';

/** The roles that read every record of a type. Any other member reads only their own. */
const READER_ROLES_BY_PARENT_TYPE = {
  lead: ['admin', 'manager', 'marketer'],
  opportunity: ['admin', 'manager'],
  ticket: ['admin', 'manager', 'agent'],
  contact: ['admin', 'manager', 'rep', 'agent', 'marketer'],
};

export const taskResolver = yupResolver(
  object({
    body: buildRequiredTextRule('ActivityFields.body').trim(),
    parent: mixed().required(() => t('tasks:editor.parentRequired')),
  }),
);

export function getNewTaskValues({ parentType, parentId }, assigneeId) {
  return {
    body: '',
    parent: parentId ? { parentType, parentId } : null,
    dueAt: buildDuePresets().tomorrow,
    assigneeId,
  };
}

export function getTaskFormValues(task) {
  const { body, parentType, parentId, parentName, dueAt, assigneeId, done } = task;
  return { body, parent: { parentType, parentId, parentName }, dueAt, assigneeId, done };
}

/** A task follows its record's visibility, so only a member who reads the record can take it. */
export function listAssigneeOptions(members, { parentType, ownerId }) {
  const readerRoles = READER_ROLES_BY_PARENT_TYPE[parentType] ?? [];

  return members
    .filter(({ id, active, role }) => active && (id === ownerId || readerRoles.includes(role)))
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: t(`roles.${role}`),
    }))
    .sort(compareByLabel);
}
