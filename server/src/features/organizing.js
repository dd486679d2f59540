import { clearDeletedFieldValues } from '../services/core/customFields/customFieldDeletion.js';
import { customFieldEntity } from '../services/core/customFields/entities.js';
import { contactMergeEntity } from '../services/customers/contacts/entities.js';
import { leadMergeEntity } from '../services/sales/leads/entities.js';
import { savedViewEntity } from '../services/core/savedViews/entities.js';

const CLEAR_VALUES_INTERVAL_MS = 60_000;

export const organizingFeature = {
  entities: [customFieldEntity, savedViewEntity, leadMergeEntity, contactMergeEntity],
  schedules: [
    {
      name: 'clear-deleted-field-values',
      intervalMs: CLEAR_VALUES_INTERVAL_MS,
      runTask: clearDeletedFieldValues,
    },
  ],
};
