import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordType } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { Button, layoutStyles, Row, useAction, useDialogs } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { getEntityText } from '../entityText';
import { useImportCommands } from '../importQueries';
import { hasImportedRecords } from '../importStates';

function useListRoute({ id, entity, fileName }) {
  const { listScreen, buildImportParams } = useRecordType(entity) ?? {};

  if (entity === 'suppressions') {
    return { name: ROUTES.SUPPRESSIONS };
  }
  const params = buildImportParams?.(id) ?? { title: fileName, filters: { importId: id } };
  return listScreen && { name: listScreen, params };
}

export function ImportActions({ importRecord }) {
  const { id, entity, state, createdCount } = importRecord;
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const offlineReason = useOfflineReason();
  const { startImport, undoImport } = useImportCommands(id);
  const listRoute = useListRoute(importRecord);
  const commandProps = { disabled: Boolean(offlineReason), style: layoutStyles.fill };

  const [resumeImport, isResuming] = useAction(() => startImport());
  const [confirmUndo, isUndoing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('undo.title'),
      message: t('undo.message'),
      confirmLabel: t('undo.action'),
    });
    if (isConfirmed) {
      await undoImport();
    }
  });

  return (
    <>
      <OfflineNotice />
      <Row align="stretch">
        {hasImportedRecords(importRecord) && (
          <Button
            variant="tonal"
            tone="danger"
            label={t('undo.action')}
            isLoading={isUndoing}
            onPress={confirmUndo}
            {...commandProps}
          />
        )}
        {state === 'failed' && (
          <Button
            label={t('resume')}
            isLoading={isResuming}
            onPress={resumeImport}
            {...commandProps}
          />
        )}
        {state === 'completed' && createdCount > 0 && listRoute && (
          <Button
            label={getEntityText(entity, 'recordType.import.openList')}
            onPress={() => navigation.push(listRoute.name, listRoute.params)}
            style={layoutStyles.fill}
          />
        )}
      </Row>
    </>
  );
}
