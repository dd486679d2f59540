import { literal, Op } from 'sequelize';
import { sequelize } from '../../../config/database.js';
import { ConflictError } from '../../../errors.js';
import { Image } from '../../../models/Image.js';
import { buildImageUrl, parseImageUrl } from '../../core/brand/imageUrls.js';
import { findEntity } from '../../core/records/entityRegistry.js';
import { truncateName } from '../../core/records/normalization.js';
import {
  decodeCursor,
  encodeCursor,
  findPage,
  NEWEST_FIRST,
} from '../../core/records/pagination.js';
import { deleteRecords, findRecords, getRecord } from '../../core/records/recordStore.js';
import { getColumnName } from '../../core/records/references.js';
import { runInTransaction } from '../../core/records/transactions.js';

// `fields` can hold an image's URL. A record that `isSent` can no longer be edited.
const IMAGE_USAGE_BY_ENTITY = {
  campaigns: {
    fields: ['body'],
    getTitle: ({ name }) => name,
    isSent: ({ state }) => ['sent', 'failed', 'paused'].includes(state),
  },
  'landing-pages': {
    fields: ['content', 'thankYouText', 'shareImageUrl'],
    getTitle: ({ title }) => title,
  },
  'social-posts': {
    fields: ['imageUrl'],
    getTitle: ({ body }) => truncateName(body),
    isSent: ({ status }) => status === 'published',
  },
  templates: { fields: ['body'], getTitle: ({ name, subject }) => name || subject },
  sequences: { fields: ['steps'], getTitle: ({ name }) => name },
};

export const IMAGE_ENTITY_NAMES = Object.keys(IMAGE_USAGE_BY_ENTITY);

const METADATA_ATTRIBUTES = [
  'id',
  'fileName',
  'isMailed',
  'createdAt',
  [literal('octet_length(content)'), 'size'],
];

function findRecordsWithImages(context, entityName, fileNames) {
  const { model } = findEntity(entityName);
  const patternSql = sequelize.escape(fileNames.join('|'));
  const conditions = IMAGE_USAGE_BY_ENTITY[entityName].fields.map((field) =>
    literal(`"${getColumnName(model, field)}"::text ~ ${patternSql}`),
  );
  return findRecords(context, model, { [Op.or]: conditions }, { order: [['updatedAt', 'DESC']] });
}

/** Returns the contract's ImageUse entries by file name. */
async function loadImageUses(context, fileNames) {
  const usesByFileName = new Map(fileNames.map((fileName) => [fileName, []]));
  if (fileNames.length === 0) {
    return usesByFileName;
  }

  for (const [entity, { fields, getTitle, isSent }] of Object.entries(IMAGE_USAGE_BY_ENTITY)) {
    for (const record of await findRecordsWithImages(context, entity, fileNames)) {
      const text = JSON.stringify(fields.map((field) => record[field]));
      const use = {
        entity,
        id: record.id,
        title: getTitle(record),
        isSent: isSent?.(record) ?? false,
      };
      for (const fileName of fileNames.filter((name) => text.includes(name))) {
        usesByFileName.get(fileName).push(use);
      }
    }
  }
  return usesByFileName;
}

export async function listImages(context, { cursor, limit }) {
  const { records, nextPosition } = await findPage(context, Image, {
    where: {},
    attributes: METADATA_ATTRIBUTES,
    sort: NEWEST_FIRST,
    position: decodeCursor(cursor),
    limit,
  });
  const usesByFileName = await loadImageUses(
    context,
    records.map(({ fileName }) => fileName),
  );

  const data = records.map(({ fileName, ...image }) => {
    const url = buildImageUrl(fileName);
    const { width, height } = parseImageUrl(url);
    return { ...image, url, width, height, uses: usesByFileName.get(fileName) };
  });
  return { data, meta: { nextCursor: nextPosition && encodeCursor(nextPosition) } };
}

export function deleteImage(requestContext, id, { breaksSentMail }) {
  return runInTransaction(requestContext, async (context) => {
    const options = { attributes: METADATA_ATTRIBUTES, lock: true };
    const { fileName, isMailed } = await getRecord(context, Image, id, options);

    const uses = (await loadImageUses(context, [fileName])).get(fileName);
    const currentUse = uses.find(({ isSent }) => !isSent);
    if (currentUse) {
      throw new ConflictError(
        'IMAGE_IN_USE',
        `Image "${id}" is shown by record "${currentUse.id}" of ${currentUse.entity}`,
      );
    }
    if (isMailed && !breaksSentMail) {
      throw new ConflictError(
        'IMAGE_IN_SENT_MAIL',
        `breaksSentMail must be true, because sent mail loads image "${id}"`,
      );
    }
    await deleteRecords(context, Image, { id });
  });
}
