import { useTranslation } from 'react-i18next';
import { layoutStyles, Row, Typography, useTheme } from '../../../design-system';
import { THREAD_EVENT_ICONS } from '../messagePresentation';

export function ThreadEvent({ event }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const Icon = THREAD_EVENT_ICONS[event.type];

  return (
    <Row justify="center">
      <Icon size={14} color={colors.textTertiary} />
      <Typography variant="caption" color="textTertiary" style={layoutStyles.shrink}>
        {t(`thread.events.${event.type}`, event)}
      </Typography>
    </Row>
  );
}
