import { yupResolver } from '@hookform/resolvers/yup';
import { addDays } from 'date-fns/addDays';
import { t } from 'i18next';
import { object, string } from 'yup';
import {
  amountRule,
  buildOptionalTextRule,
  buildRequiredTextRule,
  getRequiredMessage,
  tagsRule,
} from '../../api/validation';
import { getTodayInTimeZone, toCalendarDate, toDate } from '../../utils/dates';
import { formatAmountInput } from '../../utils/money';
import { customFieldsRule } from '../customFields/customFieldValues';

const DEFAULT_DAYS_TO_CLOSE = 30;

export const roleRule = buildOptionalTextRule('OptionalShortText').trim();

export const opportunityResolver = yupResolver(
  object({
    title: buildRequiredTextRule('OpportunityFields.title').trim(),
    contactId: string().required(() => t('opportunities:editor.contactRequired')),
    amount: amountRule,
    stageId: string().required(getRequiredMessage),
    tags: tagsRule,
    customFields: customFieldsRule,
  }),
);

export function getNewOpportunityValues(
  { member, workspace },
  { contactId = null, companyId, stageId },
) {
  const today = toDate(getTodayInTimeZone(workspace.timeZone));

  return {
    title: '',
    contactId,
    companyId,
    amount: '',
    stageId,
    closeDate: toCalendarDate(addDays(today, DEFAULT_DAYS_TO_CLOSE)),
    ownerId: member.id,
    tags: [],
    customFields: {},
  };
}

/** @param {import('./opportunityPresentation').Opportunity} opportunity */
export function getOpportunityFormValues(opportunity) {
  const {
    title,
    contactId,
    companyId,
    amount,
    stageId,
    closeDate,
    ownerId,
    tags = [],
    customFields = {},
  } = opportunity;
  return {
    title,
    contactId,
    companyId,
    amount: formatAmountInput(amount),
    stageId,
    closeDate,
    ownerId,
    tags,
    customFields,
  };
}
