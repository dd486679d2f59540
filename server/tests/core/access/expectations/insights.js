import {
  CONTACT_EDITORS,
  LEAD_READERS,
  MANAGERS,
  MARKETING_READERS,
  ROLES,
  SALES,
  SUPPORT_READERS,
} from '../roles.js';
import { allowRoles, expandReads } from './builders.js';

const ROLES_BY_REPORT = {
  'campaign-performance': MARKETING_READERS,
  'lead-sources': LEAD_READERS,
  'rep-performance': MANAGERS,
  'ticket-resolution': SUPPORT_READERS,
  'win-rate': SALES,
  'stage-conversion': SALES,
};

export const INSIGHTS_EXPECTATIONS = {
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}`),
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}/pdf`),
  ...expandReads(ROLES_BY_REPORT, (name) => `/reports/${name}/trend`),
  'GET /dashboard/sales': allowRoles(ROLES),
  'GET /dashboard/support': allowRoles(ROLES),
  'GET /dashboard/marketing': allowRoles(ROLES),
  'GET /duplicates': { roles: MANAGERS, buildQuery: () => ({ entity: 'leads' }) },
  'GET /search': { roles: ROLES, buildQuery: () => ({ q: 'Raman' }) },
  'GET /pipeline-review': allowRoles(SALES),
  'GET /pipeline-review/opportunities': { roles: SALES, buildQuery: () => ({ part: 'added' }) },
  'GET /pipeline-review/pdf': allowRoles(SALES),
  'GET /contacts/{id}/summary': allowRoles(CONTACT_EDITORS),
};
