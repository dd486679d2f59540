import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialPost } from '../../../models/SocialPost.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import { createSocialPost, deleteSocialPost, updateSocialPost } from './socialPosts.js';

export const socialConnectionEntity = {
  name: 'social-connections',
  schemaName: 'SocialConnection',
  model: SocialConnection,
  permissions: { read: 'marketing.read' },
};

export const socialPostEntity = {
  name: 'social-posts',
  schemaName: 'SocialPost',
  model: SocialPost,
  parentType: 'social_post',
  permissions: MARKETING_PERMISSIONS,
  operations: { create: createSocialPost, update: updateSocialPost, delete: deleteSocialPost },
};
