import { SavedView } from '../../../models/SavedView.js';
import { getActingMember } from '../access/actors.js';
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
  buildVisibilityCondition: (context) => ({ memberId: getActingMember(context).id }),
  operations: { create: createSavedView, update: updateSavedView, delete: deleteSavedView },
};
