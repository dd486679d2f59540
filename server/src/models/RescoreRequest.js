import { defineTenantModel } from './defineModel.js';

export const RescoreRequest = defineTenantModel('RescoreRequest', 'rescore_requests', {});
