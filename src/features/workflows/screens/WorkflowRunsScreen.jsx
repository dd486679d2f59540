import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  EmptyState,
  RecordFallbackScreen,
  RecordList,
  Screen,
  TopTabs,
  Typography,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { RunCard } from '../components/RunCard';
import { useRunList, useRunSummary } from '../hooks';
import { RUN_HISTORY_SIZE } from '../runSummary';

const EMPTY_APPEARANCE_BY_TAB = {
  all: { icon: History },
  failed: { icon: CircleCheck, tone: 'success' },
};

export function WorkflowRunsScreen({ navigation, route }) {
  const { t } = useTranslation('workflows');
  const { id } = route.params;
  const [tabKey, setTabKey] = useState('all');
  const query = useRecord('workflows', id);
  const list = useRunList(id, tabKey === 'all' ? undefined : tabKey);
  const { failedCount } = useRunSummary(id);

  // `pop` returns to the editor when this screen was opened from it.
  const openEditor = () => navigation.navigate(ROUTES.WORKFLOW_FORM, { id }, { pop: true });

  if (!query.record) {
    return <RecordFallbackScreen title={t('runs.title')} query={query} />;
  }
  return (
    <Screen
      title={t('runs.title')}
      subtitle={query.record.name}
      actions={[{ icon: Pencil, label: t('editTitle'), onPress: openEditor }]}
    >
      <TopTabs
        tabs={[
          { key: 'all', label: t('runs.all.tab') },
          { key: 'failed', label: t('runs.failed.tab'), count: failedCount },
        ]}
        selectedKey={tabKey}
        onSelect={setTabKey}
      />
      <RecordList
        list={list}
        header={
          <Typography variant="caption" color="textTertiary">
            {t('runs.retention', { count: RUN_HISTORY_SIZE })}
          </Typography>
        }
        renderItem={({ item }) => <RunCard run={item} />}
        emptyState={
          <EmptyState
            {...EMPTY_APPEARANCE_BY_TAB[tabKey]}
            title={t(`runs.${tabKey}.emptyTitle`)}
            message={t(`runs.${tabKey}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
