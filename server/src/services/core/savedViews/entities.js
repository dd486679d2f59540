import { SavedView } from '../../../models/SavedView.js';
import { buildPrivateVisibilityCondition } from '../access/visibility.js';
import { createSavedView, deleteSavedView, updateSavedView } from './savedViews.js';

export const savedViewEntity = {
  name: 'saved-views',
  schemaName: 'SavedView',
  model: SavedView,
  getTitle: (view) => view.name,
  references: [
    { field: 'memberId', entity: 'members', onDelete: 'cascade' },
    { field: 'filters', key: 'ownerId', entity: 'members', onDelete: 'keep' },
  ],
  permissions: {
    read: 'leads.read',
    create: 'leads.read',
    update: 'leads.read',
    delete: 'leads.read',
  },
  buildVisibilityCondition: buildPrivateVisibilityCondition,
  operations: { create: createSavedView, update: updateSavedView, delete: deleteSavedView },
};
