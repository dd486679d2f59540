import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SendingDomain = defineSyncedModel('SendingDomain', 'sending_domains', {
  domain: DataTypes.TEXT,
  supportAddress: DataTypes.TEXT,
  status: DataTypes.TEXT,
  dnsRecords: DataTypes.JSONB,
  encryptedPrivateKey: DataTypes.TEXT,
  verifiedAt: DataTypes.DATE,
  checkedAt: DataTypes.DATE,
  isRefusedByRelay: DataTypes.BOOLEAN,
  hasLookupFailed: DataTypes.BOOLEAN,
});
