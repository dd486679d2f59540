import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { isTransientDatabaseError } from '../../../src/errors.js';
import { convertStoredImage } from '../../../src/services/core/files/photos.js';
import { POOL_SHARE_SIZE } from '../../../src/services/core/records/poolShares.js';
import { createAdminClient } from '../../helpers/accountFixtures.js';
import { uploadAttachment } from '../../helpers/trashFixtures.js';

test('only the conversion past the queue limit fails, with a transient error', async () => {
  const admin = await createAdminClient();
  const { id } = await uploadAttachment(admin, 'Net 30');
  const context = { workspaceId: admin.workspace.id };

  const results = await Promise.allSettled(
    range(POOL_SHARE_SIZE + 2).map(() => convertStoredImage(context, id, String)),
  );

  const errors = results.flatMap(({ reason }) => reason ?? []);
  expect(errors.map(isTransientDatabaseError)).toEqual([true]);
});
