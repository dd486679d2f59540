import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { Button, layoutStyles, Row } from '../../../design-system';

export function OutcomeButtons({ wonVariant, onMarkWon, onMarkLost }) {
  const { t } = useTranslation('opportunities');

  return (
    <Row align="stretch">
      <Button
        variant="tonal"
        tone="danger"
        label={t('commands.markLost')}
        onPress={onMarkLost}
        style={layoutStyles.fill}
      />
      <Button
        variant={wonVariant}
        tone="success"
        icon={Trophy}
        label={t('commands.markWon')}
        onPress={onMarkWon}
        style={layoutStyles.fill}
      />
    </Row>
  );
}
