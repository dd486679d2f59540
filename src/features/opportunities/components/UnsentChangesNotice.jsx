import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { listEffects } from '../../../sync/outboxItems';
import { useOutboxItems } from '../../../sync/syncHooks';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { SALES_METRIC_ENTITIES } from '../hooks';

// An online edit syncs sooner than this, so the notice does not flash.
const DISPLAY_DELAY_MS = 800;

function affectsSalesMetrics(item) {
  return listEffects(item).some(({ entity }) => SALES_METRIC_ENTITIES.includes(entity));
}

/** Explains why the server's metrics differ from rows that show unsent edits. */
export function UnsentChangesNotice() {
  const { t } = useTranslation('opportunities');
  const itemCount = useOutboxItems().filter(affectsSalesMetrics).length;
  const isDelayed = useDebouncedValue(itemCount > 0, DISPLAY_DELAY_MS);

  if (itemCount === 0 || !isDelayed) {
    return null;
  }
  return (
    <Notice tone="warning" icon={CloudUpload} message={t('totals.unsent', { count: itemCount })} />
  );
}
