import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../core/featureRegistry';
import { useRecordEdits, useWorkspaceSync } from '../../sync/syncHooks';
import { useListMatcher } from '../../sync/useListMatcher';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { formatCustomFieldValue } from '../customFields/customFieldValues';
import { listMergeEffects } from './mergeRules';
import { buildSimilarityFinder } from './similarity';

/** A useRecordList result without `survivor`. Likely duplicates come first, with a `similarity`. */
export function useDuplicateCandidates(entity, survivor, searchText) {
  const { getTitle } = useRecordType(entity);
  const cachedRecords = useCachedRecords(entity);
  const matchesSearch = useListMatcher(entity, { q: searchText });
  const list = useRecordList(entity, { q: searchText });

  const similarRecords = useMemo(() => {
    const findSimilarity = buildSimilarityFinder(survivor, getTitle);
    return cachedRecords
      .filter((record) => record.id !== survivor.id && findSimilarity(record))
      .map((record) => ({ ...record, similarity: findSimilarity(record) }));
  }, [cachedRecords, survivor, getTitle]);

  const excludedIds = new Set([survivor, ...similarRecords].map(({ id }) => id));
  const otherRecords = list.records.filter(({ id }) => !excludedIds.has(id));
  return { ...list, records: [...similarRecords.filter(matchesSearch), ...otherRecords] };
}

/** Returns functions that put a MergeField's name and values in the user's words. */
export function useMergeFieldText(entity) {
  const { t } = useTranslation(entity);
  const members = useCachedRecords('members');

  function formatStandardValue(path, value) {
    switch (path) {
      case 'status':
        return t(`statuses.${value}`);
      case 'source':
        return t(`sources.${value}`);
      case 'ownerId':
        return members.find(({ id }) => id === value)?.displayName ?? t('unassigned');
      case 'tags':
        return value.join(', ');
      default:
        return value;
    }
  }

  return {
    getFieldLabel: ({ path, customField }) => customField?.name ?? t(`fields.${path}`),
    formatFieldValue: ({ path, customField }, value) =>
      customField ? formatCustomFieldValue(customField, value) : formatStandardValue(path, value),
  };
}

/** Returns `submitMerge(merge, fieldsFromDuplicate)`, which also works offline. */
export function useMergeCommand() {
  const { getRecordView } = useWorkspaceSync();
  const { submitCommand } = useRecordEdits();
  const listCachedRecords = (entity) => getRecordView(entity).records;

  return function submitMerge(merge, fieldsFromDuplicate) {
    const { recordType, survivor, duplicate } = merge;
    return submitCommand(
      recordType.merge.command,
      { survivorId: survivor.id, duplicateId: duplicate.id, fieldsFromDuplicate },
      {
        record: survivor,
        effects: listMergeEffects(merge, fieldsFromDuplicate, listCachedRecords),
      },
    );
  };
}
