import { Op } from 'sequelize';
import { NotFoundError } from '../../../errors.js';
import { CaptureSource } from '../../../models/CaptureSource.js';
import { LandingPage } from '../../../models/LandingPage.js';
import { buildFormUrl } from '../../sales/capture/captureSources.js';
import { captureFormPost } from '../../sales/capture/formSubmissions.js';
import { isSpamSubmission } from '../../sales/capture/webForms.js';
import { parseCustomFieldText } from '../../core/customFields/customFieldText.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { matchesSchema } from '../../core/records/contractSchemas.js';
import { isCustomFieldPath } from '../../core/records/fieldEdits.js';
import { findRecord, findRecordByKey, writeDerivedValues } from '../../core/records/recordStore.js';
import { runInTransaction } from '../../core/records/transactions.js';
import { listPageFields } from './pageFields.js';

/** Links that went out before a page's slug changed still find it. */
async function findPublishedPage(context, slug) {
  const formerSlugCondition = { formerSlugs: { [Op.contains]: [slug] }, published: true };
  return (
    (await findRecordByKey(context, LandingPage, { slug, published: true })) ??
    findRecord(context, LandingPage, formerSlugCondition, { order: [['updatedAt', 'DESC']] })
  );
}

/**
 * Returns `{ context, page, source, ref, actionUrl }` for a published page; otherwise throws
 * NotFoundError.
 * @param {object | null} context Null for an unknown workspace.
 * @param {unknown} [refParameter] The id of the link that led here; anything else is ignored.
 */
export async function getPageVisit(context, slug, refParameter) {
  const page = context && (await findPublishedPage(context, slug));
  const source = page && (await findRecordByKey(context, CaptureSource, { id: page.id }));
  if (!source) {
    throw new NotFoundError(`Landing page "${slug}" does not exist or is not published`);
  }

  const ref = matchesSchema('Id', refParameter) ? refParameter : null;
  const formUrl = buildFormUrl(context.workspace, page.slug);
  return { context, page, source, ref, actionUrl: ref ? `${formUrl}&ref=${ref}` : formUrl };
}

/** @param {'views' | 'submissions'} counterName */
function incrementPageCounter(context, { id }, counterName) {
  return writeDerivedValues(
    context,
    `UPDATE landing_pages SET ${counterName} = ${counterName} + 1
     WHERE workspace_id = $workspaceId AND id = $id`,
    { id },
  );
}

export function recordPageView(visit) {
  return runInTransaction(visit.context, (context) =>
    incrementPageCounter(context, visit.page, 'views'),
  );
}

/** Returns the custom fields' values by id, and their answers under the names that people read. */
function readCustomAnswers(pageFields, submittedFields) {
  const customFields = {};
  const answers = [];

  for (const { name, label, customField } of pageFields.filter((field) => field.customField)) {
    const text = submittedFields.find((field) => field.name === name)?.value;
    if (!text) {
      continue;
    }
    answers.push({ name: label, value: text });
    const value = parseCustomFieldText(customField, text, { decimalSeparator: '.' });
    if (value !== undefined) {
      customFields[customField.id] = value;
    }
  }
  return { customFields, answers };
}

/**
 * Spam is dropped without an error, so that its sender cannot tell.
 * @returns {Promise<{ needsConfirmation: boolean }>}
 */
export async function submitLandingPage(visit, { fields, clientAddress }) {
  if (isSpamSubmission(fields)) {
    return { needsConfirmation: false };
  }
  const { page, source, ref } = visit;

  return runInTransaction(visit.context, async (context) => {
    const { capture, needsConfirmation } = await captureFormPost(context, {
      source,
      form: page,
      clientAddress,
      fields: fields.filter(({ name }) => !isCustomFieldPath(name)),
      customAnswers: readCustomAnswers(await listPageFields(context, page), fields),
    });

    if (capture) {
      await incrementPageCounter(context, page, 'submissions');
      await publishEvent(context, 'landing_page_submitted', { ...capture, page, ref });
    }
    return { needsConfirmation };
  });
}
