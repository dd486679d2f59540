import { Target } from '../../../models/Target.js';
import { createTarget, deleteTarget, updateTarget } from './targets.js';

export const targetEntity = {
  name: 'targets',
  schemaName: 'Target',
  model: Target,
  references: [{ field: 'memberId', entity: 'members', onDelete: 'restrict' }],
  parentType: 'target',
  getTitle: (target) => target.month,
  decimalFields: ['amount'],
  permissions: {
    read: 'opportunities.read',
    readAll: 'opportunities.readAll',
    create: 'targets.edit',
    update: 'targets.edit',
    delete: 'targets.edit',
  },
  ownerField: 'memberId',
  operations: { create: createTarget, update: updateTarget, delete: deleteTarget },
};
