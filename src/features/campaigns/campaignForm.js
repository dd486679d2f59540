import { yupResolver } from '@hookform/resolvers/yup';
import { startOfMinute } from 'date-fns/startOfMinute';
import { t } from 'i18next';
import { object } from 'yup';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  getContractSchema,
  getEnumValues,
  tagsRule,
} from '../../api/validation';
import { findIncompleteLink } from '../../core/content/markdownElements';
import { addMergeFieldTest, findMergeFieldError } from '../../core/content/mergeFields';
import { toDate } from '../../utils/dates';
import { NEW_SEGMENT } from './segments';

export const CAMPAIGN_MERGE_FIELDS = getEnumValues('CampaignMergeField');

export const NEW_CAMPAIGN_LOCAL_VALUES = { state: 'draft' };

const campaignSchema = object({
  name: buildRequiredTextRule('CampaignFields.name'),
  subject: addMergeFieldTest(
    buildOptionalTextRule('CampaignFields.subject'),
    CAMPAIGN_MERGE_FIELDS,
  ),
  body: addMergeFieldTest(buildOptionalTextRule('CampaignFields.body'), CAMPAIGN_MERGE_FIELDS),
  segment: object({ tags: tagsRule }),
});

// Casting can reorder the keys of `segment`, which the outbox would take for a change.
export const campaignResolver = yupResolver(campaignSchema, undefined, { raw: true });

export function getCampaignFormValues(campaign) {
  return {
    name: campaign?.name ?? '',
    subject: campaign?.subject ?? '',
    body: campaign?.body ?? '',
    segment: campaign?.segment ?? NEW_SEGMENT,
    scheduledAt: campaign?.scheduledAt ?? null,
  };
}

export function getDuplicateValues(campaign) {
  const name = t('campaigns:duplicate.name', { name: campaign.name });
  const isNameTooLong = name.length > getContractSchema('CampaignFields.name').maxLength;
  return {
    ...getCampaignFormValues(campaign),
    name: isNameTooLong ? campaign.name : name,
    scheduledAt: null,
  };
}

/** Lists the `{ field, message }` of each value that a draft may have but a test message may not. */
export function listContentErrors({ subject, body }) {
  return Object.entries({ subject, body })
    .map(([field, text]) => ({
      field,
      message: text.trim()
        ? findMergeFieldError(text, CAMPAIGN_MERGE_FIELDS)
        : t(`campaigns:editor.${field}Required`),
    }))
    .filter(({ message }) => message);
}

/** Extends listContentErrors with the rules of a real send. */
export function listSendErrors(campaign, currentTime = Date.now()) {
  const isInPast =
    campaign.scheduledAt && toDate(campaign.scheduledAt) < startOfMinute(currentTime);
  const incompleteLink = findIncompleteLink(campaign.body);
  return [
    ...listContentErrors(campaign),
    incompleteLink && {
      field: 'body',
      message: t('markdown.missingAddress', { label: incompleteLink.label }),
    },
    isInPast && { field: 'scheduledAt', message: t('errors:SCHEDULED_AT_IN_PAST') },
  ].filter(Boolean);
}
