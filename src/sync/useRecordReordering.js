import { useAction } from '../design-system';
import { moveElement } from '../utils/ordering';
import { useRecordEdits } from './syncHooks';

/**
 * Returns `moveRecord(fromIndex, toIndex)` for `records`, which are sorted by `order`. It renumbers
 * every record, because offline edits on two phones can leave equal orders.
 */
export function useRecordReordering(entity, records) {
  const { groupEdits } = useRecordEdits();

  const [moveRecord] = useAction((fromIndex, toIndex) =>
    groupEdits(({ updateRecord }) =>
      Promise.all(
        moveElement(records, fromIndex, toIndex).map((record, order) =>
          updateRecord(entity, record, { order }),
        ),
      ),
    ),
  );

  return moveRecord;
}
