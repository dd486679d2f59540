import { Router } from 'express';
import * as controller from '../controllers/auditEventsController.js';

export const auditEventsRouter = Router().get('/audit-events', controller.listAuditEvents);
