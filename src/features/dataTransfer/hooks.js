import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../api/sessionHooks';
import { useAction, useFeedback, useMenuAction } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { toCalendarDate } from '../../utils/dates';
import { CSV_MIME_TYPE, downloadExport } from './api';
import { getEntityText } from './entityText';

/**
 * Returns the ActionList entry that shares a list as CSV, or false without the permission.
 * @param {object} [serverFilters] Query parameters of `GET /{entity}`.
 * @param {string} [listName] Starts the file name. The default is the entity's name.
 */
export function useExportAction(entity, serverFilters, listName) {
  const { t } = useTranslation('dataTransfer');
  const canExport = usePermission('records.export');
  const offlineReason = useOfflineReason();
  const { api, requestSync } = useWorkspaceSync();
  const { files } = usePlatform();
  const { showSuccess } = useFeedback();

  const [exportRecords, isExporting] = useAction(async () => {
    showSuccess(t('export.preparing'));
    const fileName = `${listName ?? getEntityText(entity, 'title')} ${toCalendarDate(new Date())}.csv`;

    // Queued edits reach the server first, so that the file matches the list.
    await requestSync();
    await downloadExport(api, entity, serverFilters, (request) =>
      files.shareDownload({ ...request, fileName, mimeType: CSV_MIME_TYPE }),
    );
  });

  return (
    canExport && {
      icon: Download,
      label: t('export.action'),
      description: offlineReason ?? t(isExporting ? 'export.preparing' : 'export.description'),
      disabled: Boolean(offlineReason) || isExporting,
      onPress: exportRecords,
    }
  );
}

/** Returns the header action of a list whose menu has only the export, or false. */
export function useExportMenu(entity, serverFilters, listName) {
  const exportAction = useExportAction(entity, serverFilters, listName);
  return useMenuAction(listName, [exportAction]);
}
