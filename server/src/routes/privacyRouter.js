import { Router } from 'express';
import * as controller from '../controllers/privacyController.js';

export const privacyRouter = Router()
  .post('/privacy/lookups', controller.lookUpPerson)
  .post('/privacy/exports', controller.exportPerson)
  .get('/privacy/erasures', controller.listErasures)
  .post('/privacy/erasures', controller.erasePerson);
