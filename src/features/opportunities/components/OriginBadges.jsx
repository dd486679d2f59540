import { useTranslation } from 'react-i18next';
import { APPEARANCE_BY_VENDOR, Pill, Row } from '../../../design-system';

/** Names the sales tools that also hold the opportunity. */
export function OriginBadges({ externalIds = {} }) {
  const { t } = useTranslation('opportunities');
  const providers = Object.keys(externalIds);

  if (providers.length === 0) {
    return null;
  }
  return (
    <Row wrap gap="xs">
      {providers.map((provider) => (
        <Pill
          key={provider}
          icon={APPEARANCE_BY_VENDOR[provider]?.icon}
          label={t(`providers.${provider}`)}
        />
      ))}
    </Row>
  );
}
