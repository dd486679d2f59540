import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const CaptureSource = defineSyncedModel('CaptureSource', 'capture_sources', {
  kind: DataTypes.TEXT,
  name: DataTypes.TEXT,
  slug: DataTypes.TEXT,
  enabled: DataTypes.BOOLEAN,
  consentText: DataTypes.TEXT,
  privacyUrl: DataTypes.TEXT,
  confirmsConsent: DataTypes.BOOLEAN,
  lastLeadAt: DataTypes.DATE,
});
