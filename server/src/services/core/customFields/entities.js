import { CustomField } from '../../../models/CustomField.js';
import { SETTINGS_PERMISSIONS } from '../access/permissions.js';
import { deleteCustomField } from './customFieldDeletion.js';
import { createCustomField, updateCustomField } from './customFields.js';

export const customFieldEntity = {
  name: 'custom-fields',
  schemaName: 'CustomField',
  model: CustomField,
  parentType: 'custom_field',
  getTitle: (customField) => customField.name,
  permissions: { ...SETTINGS_PERMISSIONS, read: 'workspace.read' },
  buildListQuery: (where) => ({ where, sort: { field: 'order', direction: 'ASC' } }),
  operations: { create: createCustomField, update: updateCustomField, delete: deleteCustomField },
};
