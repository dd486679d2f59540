import { Template } from '../../../models/Template.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import { createTemplate, deleteTemplate, updateTemplate } from './templates.js';

export const templateEntity = {
  name: 'templates',
  schemaName: 'Template',
  model: Template,
  parentType: 'template',
  getTitle: (template) => template.name,
  // Every member reads templates, because composers offer the saved replies.
  permissions: { ...SETTINGS_PERMISSIONS, read: 'workspace.read' },
  operations: { create: createTemplate, update: updateTemplate, delete: deleteTemplate },
};
