import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { listConditionFields } from '../../core/lists/filters/conditionFields';
import { useTagLookup } from '../../core/lists/filters/fieldHooks';
import {
  buildChoiceField,
  buildMultipleChoiceField,
  toLinkField,
} from '../../core/lists/filters/filterFields';
import { useCachedList, useCachedRecords } from '../../sync/useRecordList';
import { formatDate } from '../../utils/dates';
import { addTags } from '../../utils/tags';
import { getCustomFieldPath } from '../customFields/customFieldValues';
import { listLeadSourceOptions } from '../leads/leadPresentation';
import { useLeadFilterFields } from '../leads/useLeadFilterFields';
import { ENTITIES_BY_AUDIENCE_KIND, getAudienceKind } from './segments';

/** Returns `listTags()` for the tags of leads and contacts. */
export function usePersonTagLookup() {
  const listLeadTags = useTagLookup('leads');
  const listContactTags = useTagLookup('contacts');
  return useCallback(
    () => addTags(listLeadTags(), listContactTags()),
    [listLeadTags, listContactTags],
  );
}

function useHistoryFields() {
  const { t } = useTranslation('campaigns');
  const sentCampaigns = useCachedList('campaigns').filter(({ startedAt }) => startedAt);

  const customerField = buildChoiceField({
    name: 'isCustomer',
    label: t('filters.isCustomer.label'),
    listOptions: () =>
      [true, false].map((value) => ({
        value,
        label: t(`filters.isCustomer.${value}`),
        description: t(`filters.isCustomer.${value}Hint`),
      })),
  });
  const clickFields = ['clickedCampaignId', 'unclickedCampaignId'].map((name) =>
    buildChoiceField({
      name,
      label: t(`filters.${name}.label`),
      listOptions: () =>
        sentCampaigns.map((campaign) => ({
          value: campaign.id,
          label: campaign.name,
          description: formatDate(campaign.startedAt),
        })),
      getChipLabel: (campaignName) => t(`filters.${name}.chip`, { name: campaignName }),
    }),
  );
  return [
    customerField,
    ...(sentCampaigns.length > 0 ? clickFields : clickFields.map(toLinkField)),
  ];
}

function useLeadSourceFields() {
  const { t } = useTranslation('campaigns');
  const pages = useCachedList('landing-pages');
  const webForms = useCachedRecords('capture-sources').filter(({ kind }) => kind === 'web_form');
  const formOptions = [...pages, ...webForms].map(({ id, title, name }) => ({
    value: id,
    label: title ?? name,
  }));

  const formField = buildChoiceField({
    name: 'sourceRef',
    label: t('filters.sourceRef.label'),
    listOptions: () => formOptions,
    getChipLabel: (name) => t('filters.sourceRef.chip', { name }),
  });
  return [
    buildMultipleChoiceField({
      name: 'sources',
      label: t('leads:fields.source'),
      listOptions: listLeadSourceOptions,
    }),
    formOptions.length > 0 ? formField : toLinkField(formField),
  ];
}

/** The server applies a condition to the other entity's field of the same name, so one is offered. */
function useSegmentConditionFields(entities) {
  const leadFields = useCachedList('custom-fields', { entity: 'leads' });
  const contactFields = useCachedList('custom-fields', { entity: 'contacts' });
  const customFields = [...leadFields, ...contactFields];

  const findOfferedField = ({ name, type }) =>
    customFields.find(
      (other) =>
        entities.includes(other.entity) &&
        other.type === type &&
        other.name.toLowerCase() === name.toLowerCase(),
    );
  const unofferedKeys = customFields
    .filter((customField) => findOfferedField(customField) !== customField)
    .map(getCustomFieldPath);

  // `segment.tags` already means "any of".
  return listConditionFields(customFields, usePersonTagLookup()).map((field) =>
    ['tags.any_of', ...unofferedKeys].includes(field.key) ? toLinkField(field) : field,
  );
}

/** Lists the filter fields of a segment, besides its statuses and tags. */
export function useSegmentFields(segment) {
  const entities = ENTITIES_BY_AUDIENCE_KIND[getAudienceKind(segment)];
  const listFields = useLeadFilterFields({
    declaration: { entity: entities.at(-1) },
    filters: segment,
  });
  const pickListFields = (...keys) => listFields.filter(({ key }) => keys.includes(key));
  const leadFields = [...useLeadSourceFields(), ...pickListFields('minScore')];

  return [
    ...useHistoryFields(),
    ...pickListFields('ownerId', 'companyId'),
    ...(entities.includes('leads')
      ? leadFields.map((field) => ({ ...field, section: 'leads' }))
      : []),
    ...useSegmentConditionFields(entities),
  ];
}
