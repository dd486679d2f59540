import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { useAction, useDialogs } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useApi } from '../../sync/syncHooks';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { useServerQuery } from '../../sync/useServerQuery';
import { toCalendarDate } from '../../utils/dates';
import { downloadReportPdf, fetchReport } from './api';

export function useReport({ name, entities }, period) {
  // The dates of a named period change overnight, and its last result must stay readable offline.
  const periodKey = period.name === 'custom' ? period : period.name;

  return useServerQuery({
    queryKey: ['reports', name, periodKey],
    fetchData: (api) => fetchReport(api, name, period),
    entities,
  });
}

/** `viewRef` is the view that the shared image shows. */
export function useReportSharing(reportName, period, viewRef) {
  const { t } = useTranslation('reports');
  const api = useApi();
  const { files } = usePlatform();
  const { showActions } = useDialogs();
  const offlineReason = useOfflineReason();

  function buildFileName(extension) {
    return `${t(`reports.${reportName}.title`)} ${toCalendarDate(new Date())}.${extension}`;
  }

  const [shareImage, isSharingImage] = useAction(() =>
    files.shareViewImage(viewRef, buildFileName('png')),
  );
  const [sharePdf, isSharingPdf] = useAction(() =>
    downloadReportPdf(api, reportName, period, (request) =>
      files.shareDownload({
        ...request,
        fileName: buildFileName('pdf'),
        mimeType: 'application/pdf',
      }),
    ),
  );

  const actions = [
    {
      icon: FileText,
      label: t('share.pdf'),
      description: offlineReason ?? t('share.pdfDescription'),
      disabled: Boolean(offlineReason),
      onPress: sharePdf,
    },
    {
      icon: ImageIcon,
      label: t('share.image'),
      description: t('share.imageDescription'),
      onPress: shareImage,
    },
  ];

  return {
    isSharing: isSharingPdf || isSharingImage,
    openShareMenu: () => showActions({ title: t('share.action'), actions }),
  };
}
