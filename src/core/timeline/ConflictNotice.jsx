import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../design-system';
import { compareLatestFirst } from '../../lists/activityLists';
import { useMemberPreference } from '../../preferences/usePreference';
import { useCachedRecords } from '../../sync/useRecordList';

/** Shows a record's conflict notes above an editor that has no timeline, until they are dismissed. */
export function ConflictNotice({ parentId }) {
  const { t } = useTranslation('activities');
  const [dismissedIds, setDismissedIds] = useMemberPreference(`dismissedConflicts.${parentId}`, []);
  const conflictNotes = useCachedRecords('activities')
    .filter((activity) => activity.parentId === parentId && activity.event?.type === 'conflict')
    .filter((note) => !dismissedIds.includes(note.id))
    .sort(compareLatestFirst);

  return conflictNotes.map(({ id, body }) => (
    <Notice
      key={id}
      tone="warning"
      icon={GitCompareArrows}
      title={t('conflict.title')}
      message={body}
      action={{
        label: t('conflict.dismiss'),
        onPress: () => setDismissedIds([...dismissedIds, id]),
      }}
    />
  ));
}
