import { SavedView } from '../../../models/SavedView.js';
import {
  buildSavedViewVisibilityCondition,
  createSavedView,
  deleteSavedView,
  listSavedViewOwners,
  updateSavedView,
} from './savedViews.js';

export const savedViewEntity = {
  name: 'saved-views',
  schemaName: 'SavedView',
  model: SavedView,
  getTitle: (view) => view.name,
  references: [
    { field: 'memberId', entity: 'members', onDelete: 'cascade' },
    { field: 'filters', key: 'ownerId', entity: 'members', onDelete: 'keep' },
    { field: 'filters', key: 'assigneeId', entity: 'members', onDelete: 'keep' },
    { field: 'filters', key: 'companyId', entity: 'companies', onDelete: 'keep' },
    { field: 'filters', key: 'contactId', entity: 'contacts', onDelete: 'keep' },
    { field: 'filters', key: 'stageId', entity: 'stages', onDelete: 'keep' },
  ],
  dependent: { customFieldClauses: [{ path: 'filters.conditions' }] },
  permissions: {
    read: 'workspace.read',
    create: 'workspace.read',
    update: 'workspace.read',
    delete: 'workspace.read',
  },
  buildVisibilityCondition: buildSavedViewVisibilityCondition,
  listOwners: listSavedViewOwners,
  canBecomeHidden: true,
  operations: { create: createSavedView, update: updateSavedView, delete: deleteSavedView },
};
