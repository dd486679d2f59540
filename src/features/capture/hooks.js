import { useTranslation } from 'react-i18next';
import { useCachedRecord } from '../../sync/useRecord';
import { useCachedRecords, useRecordList } from '../../sync/useRecordList';
import { formatTimeAgo } from '../../utils/dates';
import { useCurrentTime } from '../../utils/useCurrentTime';

export function useCaptureSourceList() {
  return useRecordList('capture-sources', { sort: 'oldest' });
}

/** Returns the social connection whose lead forms the source receives, if it has one. */
export function useSourceConnection(source) {
  return useCachedRecords('social-connections').find(
    ({ captureSourceId }) => captureSourceId === source.id,
  );
}

/**
 * Says when the source last received a lead, and what keeps it from receiving more.
 * @param {import('../../api/schema').components['schemas']['CaptureSource']} source
 */
export function useSourceStatusText(source) {
  const { t } = useTranslation('capture');
  const landingPage = useCachedRecord('landing-pages', source.id);
  const connection = useSourceConnection(source);
  // Keeps the age of the last lead current.
  useCurrentTime();

  return [
    landingPage?.published === false && t('landingPage.unpublished'),
    ['error', 'disconnected'].includes(connection?.status) && t(`social.${connection.status}`),
    source.lastLeadAt ? t('lastLead', { age: formatTimeAgo(source.lastLeadAt) }) : t('noLeads'),
  ]
    .filter(Boolean)
    .join(' · ');
}
