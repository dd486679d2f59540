import { t } from 'i18next';
import { buildRequiredTextRule, tagsRule } from '../../api/validation';
import { addTags } from '../../utils/tags';
import { getLeadName } from './leadPresentation';
import { listStatusTransitions } from './leadStatus';

// Each action takes the context that useLeadActions binds, asks what it needs, queues its edits
// and resolves to true. It resolves to false when the user cancels.

const MAX_TAG_SUGGESTION_COUNT = 8;

function describeLeads(leads) {
  return leads.length === 1 ? getLeadName(leads[0]) : t('leads:count', { count: leads.length });
}

function updateLeads({ edits }, leads, getChanges) {
  return edits.groupEdits(({ updateRecord }) =>
    Promise.all(leads.map((lead) => updateRecord('leads', lead, getChanges(lead)))),
  );
}

export async function assignLeads(context, leads) {
  const owner = await context.dialogs.chooseOption({
    title: t('leads:assign.title'),
    subtitle: describeLeads(leads),
    options: [...context.ownerOptions, { value: null, label: t('unassigned') }],
    selectedValue: leads.length === 1 ? leads[0].ownerId : undefined,
  });
  if (!owner) {
    return false;
  }

  await updateLeads(context, leads, () => ({ ownerId: owner.value }));
  context.feedback.showSuccess(
    t(owner.value ? 'leads:assign.done' : 'leads:assign.cleared', {
      count: leads.length,
      name: owner.label,
    }),
  );
  return true;
}

export async function tagLeads(context, leads) {
  const buildTags = (lead, text) => addTags(lead.tags, text.split(','));
  const tagText = await context.dialogs.promptText({
    title: t('form.addTag'),
    subtitle: describeLeads(leads),
    label: t('leads:tag.label'),
    kind: 'verbatim',
    suggestions: context.listTags().slice(0, MAX_TAG_SUGGESTION_COUNT),
    rule: buildRequiredTextRule('ShortText').test('tagLimit', t('leads:tag.limit'), (text) =>
      leads.every((lead) => tagsRule.isValidSync(buildTags(lead, text))),
    ),
    confirmLabel: t('leads:tag.confirm'),
  });
  if (!tagText) {
    return false;
  }

  await updateLeads(context, leads, (lead) => ({ tags: buildTags(lead, tagText) }));
  context.feedback.showSuccess(t('leads:tag.done', { count: leads.length }));
  return true;
}

export async function deleteLeads({ dialogs, edits, feedback }, leads) {
  const count = leads.length;
  const isConfirmed = await dialogs.confirmAction({
    title: t('leads:delete.title', { name: describeLeads(leads) }),
    message: t('leads:delete.message'),
    confirmLabel: t('actions.delete'),
  });
  if (!isConfirmed) {
    return false;
  }

  await edits.groupEdits(({ deleteRecord }) =>
    Promise.all(leads.map((lead) => deleteRecord('leads', lead))),
  );
  feedback.showSuccess(t('leads:delete.done', { count }));
  return true;
}

export async function advanceLead({ edits, feedback }, lead, targetStatus) {
  await edits.groupEdits(async ({ updateRecord }) => {
    let currentLead = lead;
    for (const status of listStatusTransitions(lead, targetStatus)) {
      await updateRecord('leads', currentLead, { status });
      currentLead = { ...currentLead, status };
    }
  });
  feedback.showSuccess(t(`leads:advance.${targetStatus}.done`));
  return true;
}

export async function disqualifyLead({ dialogs, edits, feedback }, lead) {
  const disqualifyReason = await dialogs.promptText({
    title: t('leads:disqualify.title'),
    subtitle: getLeadName(lead),
    label: t('leads:fields.disqualifyReason'),
    suggestions: t('leads:disqualify.suggestions', { returnObjects: true }),
    rule: buildRequiredTextRule('LeadFields.disqualifyReason'),
    confirmLabel: t('leads:disqualify.confirm'),
    tone: 'danger',
  });
  if (!disqualifyReason) {
    return false;
  }

  await edits.updateRecord('leads', lead, { status: 'disqualified', disqualifyReason });
  feedback.showSuccess(t('leads:disqualify.done'));
  return true;
}

export async function reopenLead({ edits, feedback }, lead) {
  const localValues = { disqualifyReason: null };
  await edits.updateRecord('leads', lead, { status: 'new' }, { localValues });
  feedback.showSuccess(t('leads:reopen.done'));
  return true;
}
