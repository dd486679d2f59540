import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Typography } from '../../../design-system';

// For these codes, `lastError` is the vendor's own explanation. For others it is technical.
const CODES_WITH_DETAILS = ['PERMISSION_DENIED', 'VENDOR_REJECTED'];

/**
 * Renders nothing for a record without a failure.
 * @param {object} props
 * @param {{ lastErrorCode: string | null, lastError: string | null }} props.record
 * @param {string} props.vendor The vendor's name.
 */
export function VendorErrorNotice({ record: { lastErrorCode, lastError }, vendor, tone }) {
  const { t } = useTranslation('integrations');

  if (!lastErrorCode) {
    return null;
  }
  return (
    <Column gap="xs">
      <Notice
        tone={tone ?? 'danger'}
        icon={CircleAlert}
        message={t(`vendorErrors.${lastErrorCode}`, { vendor })}
      />
      {Boolean(lastError) && CODES_WITH_DETAILS.includes(lastErrorCode) && (
        <Typography selectable variant="caption" color="textTertiary" numberOfLines={4}>
          {t('errorDetails', { vendor, details: lastError })}
        </Typography>
      )}
    </Column>
  );
}
