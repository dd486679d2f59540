import { ADMIN, LEAD_READERS } from '../roles.js';
import { allowRoles } from './builders.js';

export const AUTOMATION_EXPECTATIONS = {
  'GET /sequences/{id}/results': allowRoles(LEAD_READERS),
  'POST /workflow-runs/{id}/retry': allowRoles(ADMIN),
};
