import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useTranslation } from 'react-i18next';
import { useDialogs, useImageSharing } from '../../design-system';
import { useOfflineReason } from '../../sync/useOfflineReason';
import { usePdfSharing } from '../../sync/usePdfSharing';
import { useServerQuery } from '../../sync/useServerQuery';
import { toCalendarDate } from '../../utils/dates';
import { fetchReport, fetchReportTrend, toReportParameters } from './api';

/** @param {object} filters A Period, with an optional `pipelineId`. */
export function useReport({ name, entities }, filters) {
  // The dates of a named period change overnight, and its last result must stay readable offline.
  const periodKey = filters.name === 'custom' ? filters : filters.name;
  const queryKey = ['reports', name, periodKey, filters.pipelineId ?? null];

  const query = useServerQuery({
    queryKey,
    fetchData: (api) => fetchReport(api, name, filters),
    entities,
  });
  // Earlier periods seldom change, so edits do not reload them.
  const trendQuery = useServerQuery({
    queryKey: [...queryKey, 'trend'],
    fetchData: (api) => fetchReportTrend(api, name, filters),
  });
  return { ...query, earlierPeriods: trendQuery.data?.slice(0, -1) ?? [] };
}

/** `viewRef` is the view that the shared image shows. */
export function useReportSharing(reportName, filters, viewRef) {
  const { t } = useTranslation('reports');
  const { showActions } = useDialogs();
  const offlineReason = useOfflineReason();

  function buildFileName(extension) {
    return `${t(`reports.${reportName}.title`)} ${toCalendarDate(new Date())}.${extension}`;
  }

  const [shareImage, isSharingImage] = useImageSharing(viewRef, buildFileName('png'));
  const [sharePdf, isSharingPdf] = usePdfSharing({
    path: `/reports/${reportName}/pdf`,
    parameters: toReportParameters(filters),
    fileName: buildFileName('pdf'),
  });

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
    isSharingImage,
    openShareMenu: () => showActions({ title: t('share.action'), actions }),
  };
}
