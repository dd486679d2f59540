import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import { amountRule, buildRequiredTextRule } from '../../api/validation';
import { getTodayInTimeZone } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import { formatAmountInput } from '../../utils/money';
import { getNewOpportunityValues } from '../opportunities/opportunityForm';
import { getLeadName } from './leadPresentation';

/** The form's `context` is the workspace, whose `timeZone` defines today. */
export const conversionResolver = yupResolver(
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

export function getConversionFormValues(profile, lead, stages) {
  const { amount, closeDate, stageId } = getNewOpportunityValues(profile, {
    stageId: stages[0]?.id,
  });
  return { title: lead.company || getLeadName(lead), amount, closeDate, stageId };
}

/** Returns the form's values for the `payload` of an unsent conversion. */
export function getEditedConversionValues({ leadId, contactId, opportunityId, ...values }) {
  return { ...values, amount: formatAmountInput(values.amount) };
}

function buildContact(lead, id) {
  const { email, phone, company } = lead;
  return {
    id,
    name: getLeadName(lead),
    email,
    phone,
    company,
    leadId: lead.id,
    customFields: {},
  };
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
  const { contactId = generateId(), opportunityId = generateId() } = editedPayload;
  const newContact = buildContact(lead, contactId);
  const contact = existingContact ?? newContact;

  const opportunity = {
    ...values,
    id: opportunityId,
    leadId: lead.id,
    contactId: contact.id,
    contactName: contact.name,
    contactCompany: contact.company,
    ownerId: lead.ownerId ?? memberId,
    status: 'open',
    probability: stages.find((stage) => stage.id === values.stageId)?.probability,
    tags: [],
    customFields: {},
  };
  const leadChanges = { id: lead.id, status: 'converted', convertedAt: new Date().toISOString() };

  return {
    payload: {
      ...values,
      leadId: lead.id,
      contactId: newContact.id,
      opportunityId: opportunity.id,
    },
    effects: [
      { entity: 'leads', op: 'update', payload: leadChanges },
      { entity: 'opportunities', op: 'create', payload: opportunity },
      !existingContact && { entity: 'contacts', op: 'create', payload: newContact },
    ].filter(Boolean),
  };
}
