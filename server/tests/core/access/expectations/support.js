import { expect } from 'vitest';
import { SUPPORT, SUPPORT_READERS } from '../roles.js';
import { allowRoles } from './builders.js';

export const SUPPORT_EXPECTATIONS = {
  'GET /tickets/counts': allowRoles(SUPPORT_READERS),
  'POST /tickets/{id}/read': allowRoles(SUPPORT),
  'PUT /availability': allowRoles(SUPPORT, { isAway: false }),
  'POST /tickets/{id}/survey': {
    roles: SUPPORT,
    refusalCode: expect.toBeOneOf(['FORBIDDEN', 'NOT_FOUND']),
  },
};
