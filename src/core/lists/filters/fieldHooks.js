import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { NO_MEMBER } from '../../../lists/filters';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useCachedRecord } from '../../../sync/useRecord';
import { useCachedList } from '../../../sync/useRecordList';
import { compareByLabel } from '../../../utils/comparators';
import { listTagsByUsage } from '../../../utils/tags';
import { useOwnerOptions } from '../../members/hooks';
import { listConditionFields } from './conditionFields';
import { buildChoiceField, buildLinkField } from './filterFields';

/** Returns `listTags()`. It reads the cache on demand, so editing a record keeps its identity. */
export function useTagLookup(entity) {
  const { getRecordView } = useWorkspaceSync();
  return useCallback(() => listTagsByUsage(getRecordView(entity).records), [getRecordView, entity]);
}

/** The filter by owner or assignee. The member and "Unassigned" are its first options. */
export function useMemberField(
  { declaration, filters },
  { name = 'ownerId', ...fieldOptions } = {},
) {
  const { t } = useTranslation('lists');
  const { member } = useProfile();
  const options = useOwnerOptions(declaration.entity, filters[name]);

  const listOptions = () => [
    ...options.filter(({ value }) => value === member.id),
    { value: NO_MEMBER, label: t('unassigned') },
    ...options.filter(({ value }) => value !== member.id),
  ];
  return buildChoiceField({ name, label: t('filters.owner'), listOptions, ...fieldOptions });
}

export function useContactField({ filters }, name = 'contactId') {
  const { t } = useTranslation('lists');
  const contact = useCachedRecord('contacts', filters[name]);

  return buildLinkField({
    name,
    label: t('filters.contact'),
    formatValue: () => contact?.name ?? t('filters.unnamedContact'),
  });
}

/** Lists the fields for the tags and custom fields of `entity`. */
export function useConditionFields(entity) {
  const customFields = useCachedList('custom-fields', { entity });
  return listConditionFields(customFields, useTagLookup(entity));
}

/** Lists the fields that the lists of leads, contacts, opportunities and tickets all have. */
export function useCommonFields() {
  const { t } = useTranslation('lists');
  const { getRecordView } = useWorkspaceSync();

  const listCompanyOptions = () =>
    getRecordView('companies')
      .records.map(({ id, name, domain }) => ({ value: id, label: name, description: domain }))
      .sort(compareByLabel);

  return [
    buildChoiceField({
      name: 'companyId',
      label: t('filters.company'),
      listOptions: listCompanyOptions,
      formatValue: (id) =>
        getRecordView('companies').getRecord(id)?.name ?? t('filters.unnamedCompany'),
      shortcuts: [],
    }),
    buildLinkField({
      name: 'tag',
      section: 'tags',
      label: t('tags.tag'),
      formatValue: String,
      getChipLabel: (tags) => t('tags.any_of.chip', { tags }),
    }),
  ];
}
