import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Button, layoutStyles, Row, useAction, useDialogs } from '../../../design-system';
import { OfflineNotice } from '../../../sync/OfflineNotice';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useImportCommands } from '../importQueries';
import { hasImportedRecords } from '../importStates';

function getListRoute({ id, entity }) {
  const routeByEntity = {
    leads: { name: ROUTES.LEADS, params: { filters: { source: 'import', sourceRef: id } } },
    contacts: { name: ROUTES.CONTACTS },
    opportunities: { name: ROUTES.OPPORTUNITIES, params: { filters: { sort: 'newest' } } },
  };
  return routeByEntity[entity];
}

export function ImportActions({ importRecord }) {
  const { id, entity, state } = importRecord;
  const { t } = useTranslation('dataTransfer');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const offlineReason = useOfflineReason();
  const { startImport, undoImport } = useImportCommands(id);
  const listRoute = getListRoute(importRecord);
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
        {state === 'failed' ? (
          <Button
            label={t('resume')}
            isLoading={isResuming}
            onPress={resumeImport}
            {...commandProps}
          />
        ) : (
          <Button
            label={t(`openRecords.${entity}`)}
            onPress={() => navigation.push(listRoute.name, listRoute.params)}
            style={layoutStyles.fill}
          />
        )}
      </Row>
    </>
  );
}
