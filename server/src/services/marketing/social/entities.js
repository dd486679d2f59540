import { SocialConnection } from '../../../models/SocialConnection.js';
import { SocialLeadEvent } from '../../../models/SocialLeadEvent.js';
import { SocialPost } from '../../../models/SocialPost.js';
import { SocialPostLead } from '../../../models/SocialPostLead.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import { createSocialPost, deleteSocialPost, updateSocialPost } from './socialPosts.js';
import { SOCIAL_POST_EXPORT_COLUMNS } from './exportColumns.js';

export const socialConnectionEntity = {
  name: 'social-connections',
  schemaName: 'SocialConnection',
  model: SocialConnection,
  getTitle: (connection) => connection.pageName,
  untrackedFields: ['availablePages', 'lastErrorCode', 'lastError'],
  references: [{ field: 'captureSourceId', entity: 'capture-sources', onDelete: 'restrict' }],
  internalTables: [
    {
      model: SocialLeadEvent,
      references: [{ field: 'connectionId', entity: 'social-connections', onDelete: 'cascade' }],
    },
  ],
  permissions: { read: 'marketing.read' },
};

export const socialPostEntity = {
  name: 'social-posts',
  schemaName: 'SocialPost',
  model: SocialPost,
  untrackedFields: ['leadCount', 'lastErrorCode', 'lastError'],
  parentType: 'social_post',
  references: [
    { field: 'connectionId', entity: 'social-connections', onDelete: 'restrict' },
    { field: 'landingPageId', entity: 'landing-pages', onDelete: 'keep' },
    { field: 'publishedByMemberId', entity: 'members', onDelete: 'restrict' },
  ],
  dependent: { linkFields: ['body'] },
  internalTables: [
    {
      model: SocialPostLead,
      references: [
        { field: 'postId', entity: 'social-posts', onDelete: 'cascade' },
        { field: 'leadId', entity: 'leads', onDelete: 'cascade', uniqueWith: 'postId' },
      ],
    },
  ],
  permissions: MARKETING_PERMISSIONS,
  exportColumns: SOCIAL_POST_EXPORT_COLUMNS,
  operations: { create: createSocialPost, update: updateSocialPost, delete: deleteSocialPost },
};
