import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { mixed, object } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { compareByLabel } from '../../utils/comparators';
import { buildDuePresets } from '../activities/duePresets';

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

/**
 * A task follows its record's visibility, so only a member who reads the record can take it. Where
 * `entity` has a "readAll" permission, a role without it reads only its own records.
 */
export function listAssigneeOptions(members, rolesByPermission, { entity, ownerId }) {
  const readerRoles =
    rolesByPermission[`${entity}.readAll`] ?? rolesByPermission[`${entity}.read`] ?? [];

  return members
    .filter(({ id, active, role }) => active && (id === ownerId || readerRoles.includes(role)))
    .map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      detail: t(`roles.${role}`),
    }))
    .sort(compareByLabel);
}
