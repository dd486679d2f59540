import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import { amountRule, buildRequiredTextRule } from '../../api/validation';
import { getTodayInTimeZone } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import { formatAmountInput } from '../../utils/money';
import { getNewOpportunityValues, roleRule } from '../opportunities/opportunityForm';
import { isStageRetained } from '../stages/stagePresentation';
import { getLeadName } from './leadPresentation';

const joinResolver = yupResolver(object({ role: roleRule }));

const creationResolver = yupResolver(
  object({
    title: buildRequiredTextRule('LeadConversionCreate.title').trim(),
    amount: amountRule,
    closeDate: string().test(
      'notPast',
      () => t('errors:CLOSE_DATE_IN_PAST'),
      (closeDate, { options }) => closeDate >= getTodayInTimeZone(options.context.timeZone),
    ),
  }),
);

/** The form's `context` is the workspace, whose `timeZone` defines today. */
export function conversionResolver(values, context, options) {
  const resolveValues = values.joinedOpportunityId ? joinResolver : creationResolver;
  return resolveValues(values, context, options);
}

export function getConversionFormValues(profile, lead, stages) {
  const { amount, closeDate, stageId } = getNewOpportunityValues(profile, {
    stageId: stages.find(isStageRetained)?.id,
  });
  return {
    title: lead.company || getLeadName(lead),
    amount,
    closeDate,
    stageId,
    joinedOpportunityId: null,
    role: '',
  };
}

/** Returns the form's values that the `payload` of an unsent conversion sets. */
export function getEditedConversionValues({ leadId, contactId, opportunityId, ...values }) {
  return values.title
    ? { ...values, amount: formatAmountInput(values.amount) }
    : { ...values, joinedOpportunityId: opportunityId };
}

/** Returns the id of the opportunity that `payload` creates, or undefined when it joins one. */
export function getCreatedOpportunityId(payload) {
  return payload?.title ? payload.opportunityId : undefined;
}

function buildContact(lead, id = generateId()) {
  const { email, otherEmails, phone, otherPhones, jobTitle, company, companyId } = lead;
  return {
    id,
    name: getLeadName(lead),
    email,
    otherEmails,
    phone,
    otherPhones,
    jobTitle,
    company,
    companyId,
    leadId: lead.id,
    customFields: {},
  };
}

function listPersonEffects(lead, newContact, existingContact) {
  const leadChanges = { id: lead.id, status: 'converted', convertedAt: new Date().toISOString() };
  return [
    { entity: 'leads', op: 'update', payload: leadChanges },
    !existingContact && { entity: 'contacts', op: 'create', payload: newContact },
  ].filter(Boolean);
}

/**
 * Returns the `payload` of a conversion, and the `effects` that show until the server answers.
 * `editedPayload` is that of an unsent conversion, whose ids later changes may name.
 */
export function buildConversionCommand({
  lead,
  values,
  stages,
  existingContact,
  memberId,
  editedPayload = {},
}) {
  const opportunityId = getCreatedOpportunityId(editedPayload) ?? generateId();
  const newContact = buildContact(lead, editedPayload.contactId);
  const contact = existingContact ?? newContact;

  const opportunity = {
    ...values,
    id: opportunityId,
    leadId: lead.id,
    contactId: contact.id,
    companyId: lead.companyId ?? contact.companyId,
    contactName: contact.name,
    contactCompany: contact.company,
    ownerId: lead.ownerId ?? memberId,
    status: 'open',
    probability: stages.find((stage) => stage.id === values.stageId)?.probability,
    tags: [],
    customFields: {},
  };

  return {
    payload: {
      ...values,
      leadId: lead.id,
      contactId: newContact.id,
      opportunityId: opportunity.id,
    },
    effects: [
      ...listPersonEffects(lead, newContact, existingContact),
      { entity: 'opportunities', op: 'create', payload: opportunity },
    ],
  };
}

/** Like buildConversionCommand, for a lead that joins `opportunity` as a participant. */
export function buildJoinCommand({ lead, role, existingContact, opportunity, editedPayload = {} }) {
  const newContact = buildContact(lead, editedPayload.contactId);
  const contactId = (existingContact ?? newContact).id;
  const { id, participants = [], otherLeadIds = [] } = opportunity;
  const isInvolved = [opportunity, ...participants].some((entry) => entry.contactId === contactId);

  const opportunityChanges = {
    id,
    participants: isInvolved ? participants : [...participants, { contactId, role }],
    otherLeadIds: [...otherLeadIds, lead.id],
  };
  return {
    payload: { leadId: lead.id, contactId: newContact.id, opportunityId: id, role },
    effects: [
      ...listPersonEffects(lead, newContact, existingContact),
      { entity: 'opportunities', op: 'update', payload: opportunityChanges },
    ],
  };
}
