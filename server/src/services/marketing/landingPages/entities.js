import { LandingPage } from '../../../models/LandingPage.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import {
  addPageDerivedFields,
  createLandingPage,
  deleteLandingPage,
  updateLandingPage,
} from './landingPages.js';

export const landingPageEntity = {
  name: 'landing-pages',
  schemaName: 'LandingPage',
  model: LandingPage,
  parentType: 'landing_page',
  getTitle: (page) => page.title,
  references: [{ field: 'id', entity: 'capture-sources', onDelete: 'cascade' }],
  permissions: MARKETING_PERMISSIONS,
  addDerivedFields: addPageDerivedFields,
  operations: { create: createLandingPage, update: updateLandingPage, delete: deleteLandingPage },
};
