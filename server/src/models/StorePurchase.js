import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const StorePurchase = defineModel('StorePurchase', 'store_purchases', {
  store: { type: DataTypes.TEXT, primaryKey: true },
  purchaseId: { type: DataTypes.TEXT, primaryKey: true },
  workspaceId: DataTypes.UUID,
  buyerUserId: DataTypes.UUID,
  planId: DataTypes.TEXT,
  expiresAt: DataTypes.DATE,
  activeUntil: DataTypes.DATE,
  purchasedAt: DataTypes.DATE,
  reportedAt: DataTypes.DATE,
});
