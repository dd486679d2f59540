import { defineSyncedModel } from './defineModel.js';

export const CompanySummary = defineSyncedModel('CompanySummary', 'company_summaries', {});
