import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import Undo2 from 'lucide-react-native/icons/undo-2';

export const APPEARANCE_BY_STATE = {
  running: { icon: FileUp, tone: 'primary' },
  completed: { icon: CircleCheck, tone: 'success' },
  failed: { icon: CircleAlert, tone: 'danger' },
  undoing: { icon: Undo2, tone: 'warning' },
  undone: { icon: Undo2, tone: 'neutral' },
};

export function isImportActive({ state }) {
  return state === 'running' || state === 'undoing';
}

/** True when the import has stopped, created or updated records and has not been undone. */
export function hasImportedRecords({ state, createdCount, updatedCount }) {
  return (state === 'completed' || state === 'failed') && createdCount + updatedCount > 0;
}

export function getImportProgress(importRecord) {
  const { state, rowCount, processedCount, createdCount, undoneCount, keptCount } = importRecord;
  return state === 'undoing'
    ? { processedCount: undoneCount + keptCount, totalCount: createdCount }
    : { processedCount, totalCount: rowCount };
}
