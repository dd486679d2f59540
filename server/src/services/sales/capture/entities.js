import { CaptureSource } from '../../../models/CaptureSource.js';
import { FormSubmission } from '../../../models/FormSubmission.js';
import { SETTINGS_PERMISSIONS } from '../../core/access/permissions.js';
import {
  addSourceAddresses,
  createWebForm,
  deleteWebForm,
  updateCaptureSource,
} from './captureSources.js';

export const captureSourceEntity = {
  name: 'capture-sources',
  schemaName: 'CaptureSource',
  model: CaptureSource,
  untrackedFields: ['lastLeadAt'],
  parentType: 'capture_source',
  getTitle: (source) => source.name,
  internalTables: [
    {
      model: FormSubmission,
      references: [{ field: 'leadId', entity: 'leads', onDelete: 'cascade' }],
    },
  ],
  optionalTextFields: ['consentText', 'privacyUrl'],
  permissions: SETTINGS_PERMISSIONS,
  addDerivedFields: addSourceAddresses,
  operations: { create: createWebForm, update: updateCaptureSource, delete: deleteWebForm },
};
