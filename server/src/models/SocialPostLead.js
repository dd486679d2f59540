import { DataTypes } from 'sequelize';
import { defineModel } from './defineModel.js';

export const SocialPostLead = defineModel('SocialPostLead', 'social_post_leads', {
  workspaceId: { type: DataTypes.UUID, primaryKey: true },
  postId: { type: DataTypes.UUID, primaryKey: true },
  leadId: { type: DataTypes.UUID, primaryKey: true },
});
