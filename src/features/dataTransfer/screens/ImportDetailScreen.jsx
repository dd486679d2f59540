import { useTranslation } from 'react-i18next';
import {
  OutdatedDataNotice,
  RecordFallbackScreen,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { ImportActions } from '../components/ImportActions';
import { ImportResults } from '../components/ImportResults';
import { ImportStatusCard } from '../components/ImportStatusCard';
import { useImport } from '../importQueries';
import { hasImportedRecords, isImportActive } from '../importStates';

export function ImportDetailScreen({ route }) {
  const { t } = useTranslation('dataTransfer');
  const query = useImport(route.params.id);
  const importRecord = query.data;

  if (!importRecord) {
    return <RecordFallbackScreen title={t('title')} query={query} />;
  }

  const { state, fileName } = importRecord;
  const hasActions = state === 'failed' || hasImportedRecords(importRecord);
  return (
    <Screen
      title={t('title')}
      subtitle={fileName}
      footer={hasActions && <ImportActions importRecord={importRecord} />}
    >
      <ScrollContent onRefresh={query.refresh}>
        <OutdatedDataNotice query={query} />
        <ImportStatusCard importRecord={importRecord} />
        {!isImportActive(importRecord) && <ImportResults key={state} importRecord={importRecord} />}
      </ScrollContent>
    </Screen>
  );
}
