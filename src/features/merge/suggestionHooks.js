import { useTranslation } from 'react-i18next';
import { getContractSchema } from '../../api/validation';
import { useFeedback } from '../../design-system';
import { useEntityCoverage, useOutboxItems, useRecordEdits } from '../../sync/syncHooks';
import { useCachedRecords } from '../../sync/useRecordList';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchLikelyDuplicates } from './api';
import { listOpenPairs } from './duplicatePairs';

const MAX_DISMISSAL_COUNT = getContractSchema('NonDuplicateIds').maxItems;

/** `params` are those of `GET /duplicates`. */
export function useLikelyDuplicates(params) {
  return useServerQuery({
    queryKey: ['duplicates', params],
    fetchData: (api) => fetchLikelyDuplicates(api, params),
    entities: [params.entity],
    isPersisted: false,
  });
}

/** Applies this phone's edits, merges and dismissals to the server's `pairs`. */
export function useOpenPairs(entity, pairs) {
  const cachedRecords = useCachedRecords(entity);
  const outboxItems = useOutboxItems();
  const isCacheComplete = useEntityCoverage(entity).coverage === 'complete';

  return listOpenPairs(pairs, { cachedRecords, outboxItems, isCacheComplete });
}

/** Returns `dismissPair(pair)`, which marks its records as two people for the whole team. */
export function usePairDismissal(entity) {
  const { t } = useTranslation('merge');
  const { updateRecord } = useRecordEdits();
  const { showSuccess } = useFeedback();

  return async function dismissPair({ survivor, duplicate }) {
    const previousValues = { nonDuplicateIds: survivor.nonDuplicateIds ?? [] };
    const nonDuplicateIds = [...previousValues.nonDuplicateIds, duplicate.id].slice(
      -MAX_DISMISSAL_COUNT,
    );

    await updateRecord(entity, survivor, { nonDuplicateIds });
    showSuccess(t('suggestions.dismissed'), {
      label: t('actions.undo'),
      onPress: () => updateRecord(entity, { ...survivor, nonDuplicateIds }, previousValues),
    });
  };
}
