import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Integration = defineSyncedModel('Integration', 'integrations', {
  provider: DataTypes.TEXT,
  status: DataTypes.TEXT,
  authMethod: DataTypes.TEXT,
  accountId: DataTypes.TEXT,
  formerAccounts: DataTypes.JSONB,
  accountName: DataTypes.TEXT,
  encryptedCredentials: DataTypes.TEXT,
  firstSyncRunsWorkflows: DataTypes.BOOLEAN,
  writeBack: DataTypes.BOOLEAN,
  writeBackSince: DataTypes.DATE,
  stageMappings: DataTypes.JSONB,
  syncState: DataTypes.TEXT,
  cursors: DataTypes.JSONB,
  checkpoint: DataTypes.JSONB,
  progress: DataTypes.JSONB,
  counts: DataTypes.JSONB,
  lastSyncAt: DataTypes.DATE,
  lastFullSyncAt: DataTypes.DATE,
  nextSyncAt: DataTypes.DATE,
  lastErrorCode: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
  reconnectNotified: DataTypes.BOOLEAN,
});
