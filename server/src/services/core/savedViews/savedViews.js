import { Op } from 'sequelize';
import { ConflictError, ForbiddenError } from '../../../errors.js';
import { SavedView } from '../../../models/SavedView.js';
import { getActingMember } from '../access/actors.js';
import { assertPermission } from '../access/permissions.js';
import { buildPrivateVisibilityCondition, listReadableEntities } from '../access/visibility.js';
import { findEntity } from '../records/entityRegistry.js';
import { normalizeValues } from '../records/normalization.js';
import {
  countRecords,
  deleteRecords,
  findRecords,
  insertRecord,
  saveRecordChanges,
} from '../records/recordStore.js';
import { assertListFilters } from '../records/storedFilters.js';

const MAX_SAVED_VIEW_COUNT = 50;
const DEFAULT_ENTITY_NAME = 'leads';

export function buildSavedViewVisibilityCondition(context) {
  return {
    entity: listReadableEntities(context).map((entity) => entity.name),
    [Op.or]: [buildPrivateVisibilityCondition(context), { shared: true }],
  };
}

function isAuthor(context, savedView) {
  return savedView.memberId === getActingMember(context).id;
}

/** An admin can also manage a shared view, whose author may have left. */
function assertViewManageable(context, savedView) {
  if (!isAuthor(context, savedView)) {
    assertPermission(context, 'settings.manage');
  }
}

export async function createSavedView(context, input) {
  const values = { entity: DEFAULT_ENTITY_NAME, ...normalizeValues(input) };
  const entity = findEntity(values.entity);
  assertPermission(context, entity.permissions.read);
  assertListFilters(entity, values.filters);

  const memberId = getActingMember(context).id;
  const viewCount = await countRecords(context, SavedView, { memberId, entity: entity.name });
  if (viewCount >= MAX_SAVED_VIEW_COUNT) {
    throw new ConflictError(
      'LIMIT_REACHED',
      `A member can have at most ${MAX_SAVED_VIEW_COUNT} SavedView records for one entity`,
    );
  }
  return insertRecord(context, SavedView, { ...values, memberId });
}

export function updateSavedView(context, savedView, changes) {
  assertViewManageable(context, savedView);
  if ('shared' in changes && !isAuthor(context, savedView)) {
    throw new ForbiddenError('FORBIDDEN', 'Only the member of memberId can change shared');
  }
  if (changes.filters) {
    assertListFilters(findEntity(savedView.entity), changes.filters);
  }
  return saveRecordChanges(context, SavedView, savedView, normalizeValues(changes));
}

export async function deleteSavedView(context, savedView) {
  assertViewManageable(context, savedView);
  await deleteRecords(context, SavedView, { id: savedView.id });
}

export async function listSavedViewOwners(context, ids) {
  const views = await findRecords(context, SavedView, { id: ids });
  return views.map(({ id, memberId }) => ({ id, ownerId: memberId }));
}
