import { pick } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';
import { Template } from '../../../models/Template.js';
import { assertPermission } from '../../core/access/permissions.js';
import { normalizeValues } from '../../core/records/normalization.js';
import {
  deleteRecords,
  findRecord,
  insertRecord,
  saveRecordChanges,
} from '../../core/records/recordStore.js';
import { assertMergeFieldsKnown, TEMPLATE_MERGE_FIELDS } from './mergeFields.js';

function assertTemplateComplete({ kind, subject, body }) {
  if (!body) {
    throw new ValidationError('BODY_REQUIRED', 'body', 'body must not be blank');
  }
  if (!subject && kind !== 'saved_reply') {
    throw new ValidationError(
      'SUBJECT_REQUIRED',
      'subject',
      `subject must not be blank for kind "${kind}"`,
    );
  }
}

/** Only a saved reply can be written by its author without "settings.manage". */
function assertTemplateEditable(context, { kind, authorId }) {
  if (kind !== 'saved_reply' || authorId !== context.actor.member?.id) {
    assertPermission(context, 'settings.manage');
  }
}

export function createTemplate(context, input) {
  const values = { ...normalizeValues(input), authorId: context.actor.member?.id ?? null };
  assertTemplateEditable(context, values);
  assertTemplateComplete(values);
  assertMergeFieldsKnown(pick(values, ['subject', 'body']), TEMPLATE_MERGE_FIELDS);

  return insertRecord(context, Template, values);
}

export function updateTemplate(context, template, input) {
  const changes = normalizeValues(input);
  assertTemplateEditable(context, template);
  assertTemplateEditable(context, { ...template, ...changes });
  assertTemplateComplete({ ...template, ...changes });
  assertMergeFieldsKnown(pick(changes, ['subject', 'body']), TEMPLATE_MERGE_FIELDS);

  return saveRecordChanges(context, Template, template, changes);
}

export async function deleteTemplate(context, template) {
  assertTemplateEditable(context, template);
  await deleteRecords(context, Template, { id: template.id });
}

/** Returns the most recently edited enabled template of `kind`, or null. */
export function findActiveTemplate(context, kind) {
  return findRecord(context, Template, { kind, enabled: true }, { order: [['updatedAt', 'DESC']] });
}
