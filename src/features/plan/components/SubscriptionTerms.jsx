import { useTranslation } from 'react-i18next';
import { Button, Column, Row, Typography, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';

/** The stores require these beside an offer of a subscription. */
export function SubscriptionTerms() {
  const { t } = useTranslation('plan');
  const { billing, links } = usePlatform();
  const [openUrl] = useAction(links.openUrl);

  return (
    <Column>
      <Typography variant="caption" color="textSecondary" align="center">
        {t('renewalTerms')}
      </Typography>
      <Row wrap justify="center">
        {Object.entries(billing.legalUrls).map(([documentName, url]) => (
          <Button
            key={documentName}
            role="link"
            variant="text"
            size="compact"
            label={t(`legalDocuments.${documentName}`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </Row>
    </Column>
  );
}
