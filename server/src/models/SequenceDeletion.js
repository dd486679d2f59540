import { defineTenantModel } from './defineModel.js';

/** `id` is that of a deleted sequence which still has enrollments. */
export const SequenceDeletion = defineTenantModel('SequenceDeletion', 'sequence_deletions', {});
