import { useTranslation } from 'react-i18next';
import { Button, Row, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';

export function LegalLinks() {
  const { t } = useTranslation('plan');
  const { legalUrls, links } = usePlatform();
  const [openUrl] = useAction(links.openUrl);

  return (
    <Row wrap justify="center">
      {Object.entries(legalUrls).map(([documentName, url]) => (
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
  );
}
