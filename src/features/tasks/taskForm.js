import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { mixed, object } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { listRecordReaders } from '../../core/members/recordReaders';
import { toDate } from '../../utils/dates';
import { buildDuePresets, getMorningOf } from '../../core/timeline/duePresets';

export const taskBodyRule = buildRequiredTextRule('ActivityFields.body').trim();

export const taskResolver = yupResolver(
  object({
    body: taskBodyRule,
    parent: mixed().required(() => t('tasks:editor.parentRequired')),
  }),
);

export function getNewTaskValues({ parentType, parentId, date }, assigneeId) {
  return {
    body: '',
    parent: parentId ? { parentType, parentId } : null,
    dueAt: date ? getMorningOf(toDate(date)) : buildDuePresets().tomorrow,
    assigneeId,
  };
}

export function getTaskFormValues(task) {
  const { body, parentType, parentId, parentName, dueAt, assigneeId, done } = task;
  return { body, parent: { parentType, parentId, parentName }, dueAt, assigneeId, done };
}

/** A task follows its record's visibility, so only a member who reads the record can take it. */
export function listAssigneeOptions(members, rolesByPermission, access) {
  return listRecordReaders(members, rolesByPermission, access).map(({ id, displayName, role }) => ({
    value: id,
    label: displayName,
    detail: t(`roles.${role}`),
  }));
}
