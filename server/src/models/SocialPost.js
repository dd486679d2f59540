import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';

export const SocialPost = defineSyncedModel('SocialPost', 'social_posts', {
  connectionId: DataTypes.UUID,
  body: DataTypes.TEXT,
  imageUrl: DataTypes.TEXT,
  landingPageId: DataTypes.UUID,
  status: DataTypes.TEXT,
  scheduledAt: DataTypes.DATE,
  attemptedAt: DataTypes.DATE,
  publishedAt: DataTypes.DATE,
  publishedByMemberId: DataTypes.UUID,
  externalUrl: DataTypes.TEXT,
  leadCount: DataTypes.INTEGER,
  lastErrorCode: DataTypes.TEXT,
  lastError: DataTypes.TEXT,
});
