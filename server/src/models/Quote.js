import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const Quote = defineSyncedModel('Quote', 'quotes', {
  opportunityId: DataTypes.UUID,
  parentOwnerId: DataTypes.UUID,
  replacesQuoteId: DataTypes.UUID,
  number: DataTypes.INTEGER,
  status: DataTypes.TEXT,
  validUntil: DataTypes.DATEONLY,
  terms: DataTypes.TEXT,
  lineItems: DataTypes.JSONB,
  subtotalAmount: DataTypes.DECIMAL,
  taxAmount: DataTypes.DECIMAL,
  totalAmount: DataTypes.DECIMAL,
  heading: DataTypes.JSONB,
  tokenHash: DataTypes.TEXT,
  sentAt: DataTypes.DATE,
  answeredAt: DataTypes.DATE,
  answeredByName: DataTypes.TEXT,
});
