import { uploadImageFixture } from '../../../helpers/imageFixtures.js';
import { ADMIN, MARKETING, MARKETING_READERS } from '../roles.js';
import { allowRoles, MESSAGE } from './builders.js';

async function createImage({ clientsByRole: { admin } }) {
  const { url } = await uploadImageFixture(admin);
  return (await admin.getData('/images')).find((image) => image.url === url);
}

export const MARKETING_EXPECTATIONS = {
  'POST /campaign-audience': allowRoles(MARKETING_READERS, { segment: { statuses: [], tags: [] } }),
  'POST /campaign-previews': allowRoles(MARKETING_READERS, MESSAGE),
  'POST /campaign-tests': allowRoles(MARKETING, MESSAGE),
  'GET /campaigns/{id}/recipients': allowRoles(MARKETING_READERS),
  'POST /campaigns/{id}/send': { roles: MARKETING, errorCode: 'NO_RECIPIENTS' },
  'POST /campaigns/{id}/unschedule': allowRoles(MARKETING),
  'POST /campaigns/{id}/retry': allowRoles(MARKETING),
  'POST /campaign-pauses/{id}/resume': allowRoles(ADMIN),
  'GET /images': allowRoles(MARKETING),
  'DELETE /images/{id}': { roles: MARKETING, createTarget: createImage },
  'POST /images': { roles: MARKETING, uploadFields: {}, errorCode: 'INVALID_IMAGE' },
  'POST /landing-pages/{id}/publish': allowRoles(MARKETING),
  'POST /landing-pages/{id}/unpublish': allowRoles(MARKETING),
  'POST /landing-page-previews': {
    roles: MARKETING_READERS,
    buildBody: (records) => ({ title: 'Hi', content: '', fields: records['landing-pages'].fields }),
  },
  'GET /social-providers': allowRoles(MARKETING_READERS),
  'POST /social-authorizations': {
    roles: ADMIN,
    buildBody: (records) => ({ provider: 'meta', connectionId: records['social-connections'].id }),
  },
  'POST /social-connections/{id}/page': allowRoles(ADMIN, { pageId: '1' }, 'PAGE_NOT_AVAILABLE'),
  'POST /social-connections/{id}/disconnect': allowRoles(ADMIN),
  'POST /social-posts/{id}/publish': allowRoles(MARKETING, {}),
  'POST /social-posts/{id}/unschedule': allowRoles(MARKETING),
  'GET /social-posts/{id}/leads': allowRoles(MARKETING_READERS),
};
