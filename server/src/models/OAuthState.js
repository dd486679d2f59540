import { DataTypes } from 'sequelize';
import { defineTenantModel } from './defineModel.js';

export const OAuthState = defineTenantModel('OAuthState', 'oauth_states', {
  stateHash: DataTypes.TEXT,
  provider: DataTypes.TEXT,
  memberId: DataTypes.UUID,
  encryptedPayload: DataTypes.TEXT,
  expiresAt: DataTypes.DATE,
});
