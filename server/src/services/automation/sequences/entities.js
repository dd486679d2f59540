import { Sequence } from '../../../models/Sequence.js';
import { SequenceEnrollment } from '../../../models/SequenceEnrollment.js';
import { buildParentVisibilityCondition } from '../../core/access/visibility.js';
import { lockVisibleParent } from '../../core/timeline/activities.js';
import { addParentNames } from '../../core/timeline/activityList.js';
import { buildEnrollmentListQuery } from './enrollmentLookup.js';
import { createEnrollment, deleteEnrollment, updateEnrollment } from './enrollments.js';
import { createSequence, deleteSequence, updateSequence } from './sequences.js';

export const sequenceEntity = {
  name: 'sequences',
  schemaName: 'Sequence',
  model: Sequence,
  parentType: 'sequence',
  getTitle: (sequence) => sequence.name,
  dependent: { linkFields: ['steps'] },
  permissions: {
    read: 'sequences.enroll',
    create: 'sequences.edit',
    update: 'sequences.edit',
    delete: 'sequences.edit',
  },
  operations: { create: createSequence, update: updateSequence, delete: deleteSequence },
};

export const enrollmentEntity = {
  name: 'sequence-enrollments',
  schemaName: 'SequenceEnrollment',
  model: SequenceEnrollment,
  references: [
    { field: 'sequenceId', entity: 'sequences', onDelete: 'keep' },
    { field: 'parentId', typeField: 'parentType', onDelete: 'cascade', movesFirst: true },
    { field: 'parentOwnerId', entity: 'members', onDelete: 'keep' },
    { field: 'byMemberId', entity: 'members', onDelete: 'keep' },
  ],
  untrackedFields: ['stepResults', 'nextStepAt', 'awaitsConfirmation'],
  permissions: {
    read: 'sequences.enroll',
    create: 'sequences.enroll',
    update: 'sequences.enroll',
    delete: 'sequences.enroll',
  },
  buildVisibilityCondition: buildParentVisibilityCondition,
  buildListQuery: buildEnrollmentListQuery,
  addDerivedFields: addParentNames,
  getConflictParent: lockVisibleParent,
  operations: { create: createEnrollment, update: updateEnrollment, delete: deleteEnrollment },
};
