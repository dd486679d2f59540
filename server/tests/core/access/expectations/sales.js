import { SALES } from '../roles.js';
import { allowRoles } from './builders.js';

export const SALES_EXPECTATIONS = {
  'GET /pipeline': allowRoles(SALES),
  'GET /forecast': allowRoles(SALES),
  'GET /opportunities/{id}/history': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'GET /quotes/{id}/pdf': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'GET /quotes/{id}/preview': { roles: SALES, refusalCode: 'NOT_FOUND' },
  'POST /quotes/{id}/send': { roles: SALES, refusalCode: 'NOT_FOUND' },
};
