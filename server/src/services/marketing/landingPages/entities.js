import { LandingPage } from '../../../models/LandingPage.js';
import { MARKETING_PERMISSIONS } from '../../core/access/permissions.js';
import {
  addPageDerivedFields,
  createLandingPage,
  deleteLandingPage,
  updateLandingPage,
} from './landingPages.js';
import { LANDING_PAGE_EXPORT_COLUMNS } from './exportColumns.js';
import { removeFieldFromPage } from './pageFields.js';

export const landingPageEntity = {
  name: 'landing-pages',
  schemaName: 'LandingPage',
  model: LandingPage,
  untrackedFields: ['views', 'submissions'],
  parentType: 'landing_page',
  getTitle: (page) => page.title,
  references: [{ field: 'id', entity: 'capture-sources', onDelete: 'cascade' }],
  dependent: {
    customFieldClauses: [{ path: 'fields' }],
    linkFields: ['content', 'thankYouText'],
    lossHandlers: { 'custom-fields': removeFieldFromPage },
  },
  optionalTextFields: ['consentText', 'privacyUrl'],
  permissions: MARKETING_PERMISSIONS,
  addDerivedFields: addPageDerivedFields,
  exportColumns: LANDING_PAGE_EXPORT_COLUMNS,
  operations: { create: createLandingPage, update: updateLandingPage, delete: deleteLandingPage },
};
