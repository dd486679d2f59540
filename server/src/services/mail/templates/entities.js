import { Template } from '../../../models/Template.js';
import { createTemplate, deleteTemplate, updateTemplate } from './templates.js';

export const templateEntity = {
  name: 'templates',
  schemaName: 'Template',
  model: Template,
  parentType: 'template',
  getTitle: (template) => template.name,
  references: [{ field: 'authorId', entity: 'members', onDelete: 'restrict' }],
  dependent: { linkFields: ['body'] },
  // Every member reads templates, because composers offer the saved replies.
  permissions: {
    read: 'workspace.read',
    create: 'savedReplies.edit',
    update: 'savedReplies.edit',
    delete: 'savedReplies.edit',
  },
  operations: { create: createTemplate, update: updateTemplate, delete: deleteTemplate },
};
