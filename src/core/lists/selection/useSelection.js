import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useAction, useFeedback } from '../../../design-system';
import { getListComparator } from '../../../lists/listQuery';
import { useEntityCoverage, useIsOffline, useWorkspaceSync } from '../../../sync/syncHooks';
import { useListMatcher } from '../../../sync/useListMatcher';
import { pickFilters } from '../filters/listFilters';
import { createBulkJob } from './api';
import {
  addDraft,
  addRecords,
  EMPTY_SELECTION,
  isRecordSelected,
  toggleRecord,
} from './selectionState';

// Each picked record becomes an outbox item, and this many fit in one request.
export const MAX_OUTBOX_SELECTION_COUNT = 200;

function useHardwareBack(isEnabled, onBack) {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}

/** A selection that survives a change of `query`. "Select all" adds the matches of `query`. */
export function useSelection(entity, query) {
  const { t } = useTranslation('lists');
  const { showWarning } = useFeedback();
  const { api, getRecordView, requestSync } = useWorkspaceSync();
  const { coverage } = useEntityCoverage(entity);
  const isOffline = useIsOffline();
  const matchesRecord = useListMatcher(entity, query);
  const [state, setState] = useState(null);

  const isSelecting = state !== null;
  const { draft, pickedIds, excludedIds } = state ?? EMPTY_SELECTION;
  const findRecords = (ids) => ids.flatMap((id) => getRecordView(entity).getRecord(id) ?? []);
  const pickedRecords = findRecords(pickedIds);

  const endSelection = useCallback(() => setState(null), []);
  const onToggle = useCallback(
    (record) => setState((previous) => toggleRecord(previous ?? EMPTY_SELECTION, record)),
    [],
  );
  useHardwareBack(isSelecting, endSelection);

  async function selectOnServer() {
    // Queued edits reach the server first, so that its matches are the rows on screen.
    await requestSync();
    const filters = pickFilters(entity, query);
    const job = await createBulkJob(api, { entity, filters, previousDraftId: draft?.id });
    const includesRecord = (record) => record.createdAt <= job.createdAt && matchesRecord(record);

    setState((previous) => previous && addDraft(previous, { ...job, includesRecord }, findRecords));
  }

  const [selectAll, isSelectingAll] = useAction(async () => {
    const matches = getRecordView(entity).records.filter(matchesRecord);

    if (coverage === 'complete' && matches.length <= MAX_OUTBOX_SELECTION_COUNT) {
      matches.sort(getListComparator(entity, query));
      setState((previous) => addRecords(previous, matches));
    } else if (isOffline) {
      showWarning(t('selection.needsConnection'));
    } else {
      await selectOnServer();
    }
  });

  return {
    isSelecting,
    isSelectingAll,
    draft,
    excludedIds,
    pickedRecords,
    count: pickedRecords.length + (draft ? draft.recordCount - excludedIds.length : 0),
    selectAll,
    startSelection: () => setState(EMPTY_SELECTION),
    endSelection,
    /** The props of a selectable row. */
    getRowProps: (record) => ({
      isSelecting,
      isSelected: isSelecting && isRecordSelected(state, record),
      onToggle,
    }),
  };
}
