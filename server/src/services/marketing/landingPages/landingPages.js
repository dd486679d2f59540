import { union, without } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { ConflictError, ValidationError } from '../../../errors.js';
import { CaptureSource } from '../../../models/CaptureSource.js';
import { LandingPage } from '../../../models/LandingPage.js';
import { recordSlugUse } from '../../sales/capture/formSlugs.js';
import { assertImagesExist, assertImageUploaded } from '../../core/brand/images.js';
import { normalizeRecordValues } from '../../core/records/normalization.js';
import {
  deleteRecords,
  findRecord,
  getRecord,
  insertRecord,
  saveRecordChanges,
  updateRecords,
} from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { calculateRate } from '../../core/statistics/rates.js';
import { assertExpectedVersion } from '../../core/records/expectedVersion.js';

const IDENTIFYING_FIELDS = ['firstName', 'lastName', 'email', 'phone', 'company'];

export function buildPageUrl(workspace, page) {
  return `${settings.publicUrl}/p/${workspace.slug}/${page.slug}`;
}

export function addPageDerivedFields({ workspace }, pages) {
  return pages.map((page) => ({
    ...page,
    url: page.published ? buildPageUrl(workspace, page) : null,
    conversionRate: calculateRate(page.submissions, page.views),
  }));
}

async function reserveSlug(context, slug) {
  if (await findRecord(context, CaptureSource, { slug })) {
    const message = `slug "${slug}" is already used in this workspace`;
    throw new ConflictError('SLUG_TAKEN', message, [{ field: 'slug', message }]);
  }
  await recordSlugUse(context, slug);
}

function assertFormIdentifiesLead({ fields }) {
  if (!fields.some((field) => IDENTIFYING_FIELDS.includes(field))) {
    throw new ValidationError(
      'FORM_FIELD_REQUIRED',
      'fields',
      `fields must include one of ${IDENTIFYING_FIELDS.join(', ')}`,
    );
  }
}

/** Also creates the page's capture source, which has the same id. */
export async function createLandingPage(context, submittedValues) {
  const values = normalizeRecordValues(LandingPage, submittedValues);
  await assertImageUploaded(context, values, 'shareImageUrl');
  await reserveSlug(context, values.slug);

  const source = await insertRecord(context, CaptureSource, {
    id: values.id,
    kind: 'landing_page',
    name: values.title,
    slug: values.slug,
  });
  return insertRecord(context, LandingPage, { ...values, id: source.id });
}

export async function updateLandingPage(context, page, input) {
  const changes = normalizeRecordValues(LandingPage, input);
  await assertImageUploaded(context, changes, 'shareImageUrl');
  if (changes.slug) {
    await reserveSlug(context, changes.slug);
    changes.formerSlugs = without(union(page.formerSlugs, [page.slug]), changes.slug);
  }

  const savedPage = await saveRecordChanges(context, LandingPage, page, changes);
  if (savedPage.published) {
    assertFormIdentifiesLead(savedPage);
    await assertImagesExist(context, savedPage, 'content');
  }

  const sourceValues = { name: savedPage.title, slug: savedPage.slug };
  await updateRecords(context, CaptureSource, { id: page.id }, sourceValues);
  return savedPage;
}

export async function copyFormStatesToPages(context, events) {
  for (const { op, before, after: source } of events) {
    if (op === 'update' && before.enabled !== source.enabled) {
      await updateRecords(
        context,
        LandingPage,
        { id: source.id },
        { isFormEnabled: source.enabled },
      );
    }
  }
}

export async function deleteLandingPage(context, page) {
  // The foreign key deletes the page with its source.
  await deleteRecords(context, CaptureSource, { id: page.id });
}

function updatePageById(requestContext, pageId, changes, expectedVersion) {
  return runInTransaction(requestContext, async (context) => {
    const page = await getRecord(context, LandingPage, pageId, { lock: true });
    assertExpectedVersion(page, expectedVersion);
    return updateLandingPage(context, page, changes);
  });
}

export function publishLandingPage(context, pageId, expectedVersion) {
  return updatePageById(context, pageId, { published: true }, expectedVersion);
}

export function unpublishLandingPage(context, pageId) {
  return updatePageById(context, pageId, { published: false });
}
