import { ValidationError } from '../../../errors.js';
import { buildMemberContext } from '../access/actors.js';
import { notifyMember } from '../notifications/notifications.js';
import { findEntityByParentType } from '../records/entityRegistry.js';
import { truncateName } from '../records/normalization.js';
import { findVisibleParent } from '../access/successors.js';
import { getAssignableMember } from '../workspaces/memberLookup.js';

/** A task follows its parent's visibility, so an assignee without access would never see it. */
export async function assertAssigneeCanReadParent(context, { assigneeId, parentType, parentId }) {
  const entity = findEntityByParentType(parentType);
  const member = await getAssignableMember(
    context,
    assigneeId,
    entity.permissions.read,
    'assigneeId',
  );

  const assigneeContext = buildMemberContext(context, member);
  if (!(await findVisibleParent(assigneeContext, { parentType, parentId }))) {
    throw new ValidationError(
      'MEMBER_NOT_ASSIGNABLE',
      'assigneeId',
      `Member "${assigneeId}" cannot read ${parentType} "${parentId}"`,
    );
  }
}

export function notifyTaskAssignee(context, task) {
  return notifyMember(context, task.assigneeId, {
    kind: 'task_assigned',
    title: truncateName(task.body),
    parentType: task.parentType,
    parentId: task.parentId,
  });
}

export function isOwnTask({ actor }, activity) {
  return activity.kind === 'task' && activity.assigneeId === actor.member?.id;
}
