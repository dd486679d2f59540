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
export function VendorErrorNotice({
  record: { lastErrorCode, lastError },
  vendor,
  tone = 'danger',
}) {
  const { t, i18n } = useTranslation('integrations');

  if (!lastErrorCode) {
    return null;
  }

  // A newer server can send a code that this release has no wording for.
  const messageKey = `integrations:vendorErrors.${lastErrorCode}`;
  const message = i18n.exists(messageKey) ? t(messageKey, { vendor }) : lastError;

  return (
    <Column gap="xs">
      <Notice tone={tone} icon={CircleAlert} message={message} />
      {Boolean(lastError) && CODES_WITH_DETAILS.includes(lastErrorCode) && (
        <Typography selectable variant="caption" color="textTertiary" numberOfLines={4}>
          {t('errorDetails', { vendor, details: lastError })}
        </Typography>
      )}
    </Column>
  );
}
