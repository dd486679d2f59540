import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { DetailRow } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';

/** Links to the lead that a record was converted from, when the member may read that lead. */
export function SourceLeadRow({ leadId }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { record: lead } = useRecord('leads', leadId);

  return (
    <DetailRow
      label={t('detail.sourceLead')}
      value={[t('leads:lead'), lead && t(`leads:sources.${lead.source}`)]
        .filter(Boolean)
        .join(' · ')}
      onPress={lead && (() => navigation.navigate(ROUTES.LEAD_DETAIL, { id: leadId }))}
    />
  );
}
