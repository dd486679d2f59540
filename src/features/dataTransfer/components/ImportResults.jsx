import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordType } from '../../../core/featureRegistry';
import { Button, ListItem, spacing, TopTabs, Typography, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApi, useIsOffline } from '../../../sync/syncHooks';
import { CSV_MIME_TYPE, downloadRejectedRows } from '../api';
import { useImportRows } from '../importQueries';
import { PagedListGroup } from './PagedListGroup';

/** The filters that list the rows behind each of an import's counts, in tab order. */
const ROW_FILTERS_BY_COUNT_NAME = {
  rejectedCount: { outcome: 'rejected' },
  warningCount: { outcome: 'created', hasIssues: true },
  updatedCount: { isUpdated: true },
  duplicateCount: { outcome: 'duplicate' },
  createdCount: { outcome: 'created' },
};

function listCountNames(importRecord) {
  const countNames =
    importRecord.state === 'undone'
      ? ['rejectedCount', 'duplicateCount']
      : Object.keys(ROW_FILTERS_BY_COUNT_NAME);
  return countNames.filter((name) => importRecord[name] > 0);
}

function RejectedRowsButton({ importRecord }) {
  const { t } = useTranslation('dataTransfer');
  const api = useApi();
  const isOffline = useIsOffline();
  const { files } = usePlatform();
  const fileName = t('rows.rejectedFileName', {
    name: importRecord.fileName.replace(/\.\w+$/, ''),
  });

  const [shareRows, isSharing] = useAction(() =>
    downloadRejectedRows(api, importRecord.id, (request) =>
      files.shareDownload({ ...request, fileName, mimeType: CSV_MIME_TYPE }),
    ),
  );

  return (
    <Button
      variant="tonal"
      icon={Download}
      label={t('rows.shareRejected')}
      isLoading={isSharing}
      disabled={isOffline}
      onPress={shareRows}
    />
  );
}

function RowList({ importRecord: { id, entity, format }, filters }) {
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const list = useImportRows(id, filters);
  const recordType = useRecordType(entity);

  function describeIssue({ code, column, value }) {
    const reason = t(`issues.${code}`, { value });
    return column ? t('rows.inColumn', { column, reason }) : reason;
  }

  function renderRow({ rowNumber, label, recordId, issues }) {
    const rowName = t('rows.number', { rowNumber, context: format });
    return (
      <ListItem
        key={rowNumber}
        title={label || rowName}
        description={[rowName, ...issues.map(describeIssue)].join(' · ')}
        onPress={
          recordId && recordType
            ? () => navigation.push(recordType.detailScreen, { id: recordId })
            : undefined
        }
      />
    );
  }

  return <PagedListGroup list={list} renderItem={renderRow} />;
}

/** The processed rows, with a tab for each outcome that has any. */
export function ImportResults({ importRecord }) {
  const { t } = useTranslation('dataTransfer');
  const countNames = listCountNames(importRecord);
  const [selectedName, setSelectedName] = useState(countNames[0]);

  if (countNames.length === 0) {
    return null;
  }
  return (
    <>
      <TopTabs
        tabs={countNames.map((key) => ({
          key,
          label: t(`counts.${key}`),
          count: importRecord[key],
        }))}
        selectedKey={selectedName}
        onSelect={setSelectedName}
        style={styles.tabs}
      />
      <Typography variant="label" color="textSecondary">
        {t(`rows.explanations.${selectedName}`)}
      </Typography>
      {selectedName === 'rejectedCount' && <RejectedRowsButton importRecord={importRecord} />}
      <RowList importRecord={importRecord} filters={ROW_FILTERS_BY_COUNT_NAME[selectedName]} />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: -spacing.lg },
});
