import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SequenceEnrollment = defineSyncedModel('SequenceEnrollment', 'sequence_enrollments', {
  sequenceId: DataTypes.UUID,
  parentType: DataTypes.TEXT,
  parentId: DataTypes.UUID,
  parentOwnerId: DataTypes.UUID,
  byMemberId: DataTypes.UUID,
  status: DataTypes.TEXT,
  stopReason: DataTypes.TEXT,
  stepResults: DataTypes.JSONB,
  nextStepAt: DataTypes.DATE,
  hasReplied: DataTypes.BOOLEAN,
  formMailState: DataTypes.TEXT,
  overridesConsent: DataTypes.BOOLEAN,
  awaitsConfirmation: DataTypes.BOOLEAN,
});
