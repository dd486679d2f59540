import Plug from 'lucide-react-native/icons/plug';
import { useTranslation } from 'react-i18next';
import { Pill, Row } from '../../../design-system';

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
        <Pill key={provider} tone="info" icon={Plug} label={t(`providers.${provider}`)} />
      ))}
    </Row>
  );
}
