import { SocialConnection } from '../../models/SocialConnection.js';
import { SocialPost } from '../../models/SocialPost.js';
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
  permissions: {
    read: 'marketing.read',
    create: 'marketing.edit',
    update: 'marketing.edit',
    delete: 'marketing.edit',
  },
  operations: { create: createSocialPost, update: updateSocialPost, delete: deleteSocialPost },
};
