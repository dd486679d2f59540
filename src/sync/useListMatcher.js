import { useMemo, useSyncExternalStore } from 'react';
import { useProfile } from '../api/sessionHooks';
import { getListDefinition } from '../lists/listDefinitions';
import { buildListMatcher, listRelatedEntities } from '../lists/listQuery';
import { useCurrentTime } from '../utils/useCurrentTime';
import { useWorkspaceSync } from './syncHooks';

/** The snapshot keeps its identity until the records of one of `entities` change. */
function createSnapshotGetter(getRecordView, entities) {
  let recordsByEntity = {};

  return function getSnapshot() {
    const entries = entities.map((entity) => [entity, getRecordView(entity).records]);
    if (entries.some(([entity, records]) => records !== recordsByEntity[entity])) {
      recordsByEntity = Object.fromEntries(entries);
    }
    return recordsByEntity;
  };
}

/** Returns `matchesRecord(record)`, which changes only with the values that `query` reads. */
export function useListMatcher(entity, query) {
  const { subscribe, getRecordView } = useWorkspaceSync();
  const { timeZone } = useProfile().workspace;
  const currentTime = useCurrentTime({ isEnabled: getListDefinition(entity).readsCurrentTime });

  const queryJson = JSON.stringify(query);
  const stableQuery = useMemo(() => JSON.parse(queryJson), [queryJson]);

  const getSnapshot = useMemo(
    () => createSnapshotGetter(getRecordView, listRelatedEntities(entity, stableQuery)),
    [getRecordView, entity, stableQuery],
  );
  const recordsByEntity = useSyncExternalStore(subscribe, getSnapshot);

  return useMemo(
    () => buildListMatcher(entity, stableQuery, { timeZone, currentTime, recordsByEntity }),
    [entity, stableQuery, timeZone, currentTime, recordsByEntity],
  );
}
