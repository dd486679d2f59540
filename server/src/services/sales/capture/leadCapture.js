import { CaptureSource } from '../../../models/CaptureSource.js';
import { Lead } from '../../../models/Lead.js';
import { publishEvent } from '../../core/events/domainEvents.js';
import { addTimelineEvent } from '../../core/timeline/activities.js';
import { getLeadName } from '../../core/people/personNames.js';
import { createCapturedLead, enrichLead } from '../leads/leads.js';
import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';
import { findRecordByEmail, updateRecords } from '../../core/records/recordStore.js';
import { acquireWorkspaceLock } from '../../core/records/transactions.js';
import { formatFields } from '../../core/text/fieldText.js';
import { labelField, mapFieldsToLead } from './formFields.js';

async function recaptureLead(context, source, existingLead, input) {
  const lead = await enrichLead(context, existingLead, input);
  if ([lead.sourceRef, ...lead.otherSourceRefs].includes(source.id)) {
    return lead;
  }
  const otherSourceRefs = [...lead.otherSourceRefs, source.id];
  const [savedLead] = await updateRecords(context, Lead, { id: lead.id }, { otherSourceRefs });
  return savedLead;
}

/**
 * Creates a lead from a submission, or fills the blanks of the lead that has its email.
 * @param {object} source A capture source; its `kind` becomes the lead's `source`.
 * @param {{ name: string, value: string }[]} fields
 * @param {{ customFields?: object, answers?: object[] }} [customAnswers] Custom field values by
 *   id, and the same answers as `{ name, value }` for the timeline.
 * @returns {Promise<{ lead: object, isRepeat: boolean }>}
 */
export async function captureLead(context, source, fields, customAnswers = {}) {
  const { customFields = {}, answers = [] } = customAnswers;
  const { values, extraFields } = mapFieldsToLead(fields, source.kind);
  if (values.email) {
    await acquireWorkspaceLock(context, `capture:${values.email.toLowerCase()}`);
  }

  const existingLead = await findRecordByEmail(context, Lead, values.email, { lock: true });
  const isRepeat = existingLead !== null;
  const input = { ...values, customFields };
  const lead = isRepeat
    ? await recaptureLead(context, source, existingLead, input)
    : await createCapturedLead(context, { ...input, source: source.kind, sourceRef: source.id });

  await addTimelineEvent(
    context,
    { type: 'lead', record: lead },
    {
      event: { type: 'lead_captured', sourceKind: source.kind, sourceName: source.name, isRepeat },
      // A repeat overwrites nothing, so its note keeps every submitted field.
      body: formatFields([...(isRepeat ? fields : extraFields).map(labelField), ...answers]),
    },
  );
  if (isRepeat) {
    const recipients = { memberIds: [lead.ownerId], permission: 'leads.assign' };
    await notifyResponsibleMembers(context, recipients, {
      kind: 'lead_recaptured',
      title: getLeadName(lead),
      parentType: 'lead',
      parentId: lead.id,
    });
  }

  await updateRecords(context, CaptureSource, { id: source.id }, { lastLeadAt: context.editedAt });
  if (source.kind !== 'email') {
    await publishEvent(context, 'form_submitted', { ...lead, formId: source.id });
  }
  return { lead, isRepeat };
}
