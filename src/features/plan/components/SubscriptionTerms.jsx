import { useTranslation } from 'react-i18next';
import { Column, Typography } from '../../../design-system';
import { LegalLinks } from './LegalLinks';

/** The stores require these beside an offer of a subscription. */
export function SubscriptionTerms() {
  const { t } = useTranslation('plan');

  return (
    <Column>
      <Typography variant="caption" color="textSecondary" align="center">
        {t('renewalTerms')}
      </Typography>
      <LegalLinks />
    </Column>
  );
}
