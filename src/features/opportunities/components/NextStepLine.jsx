import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useTranslation } from 'react-i18next';
import { layoutStyles, Row, Typography, useTheme } from '../../../design-system';
import { formatDate } from '../../../utils/dates';

const ICON_BY_KIND = { task: SquareCheck, meeting: CalendarDays };

export function NextStepLine({ nextStep, currentTime, children }) {
  const { t } = useTranslation('opportunities');
  const { colors } = useTheme();
  const Icon = ICON_BY_KIND[nextStep?.kind] ?? CircleDashed;
  const isOverdue = nextStep?.kind === 'task' && Date.parse(nextStep.dueAt) < currentTime;
  const color = isOverdue ? 'danger' : 'textSecondary';
  const text = nextStep
    ? [nextStep.dueAt && formatDate(nextStep.dueAt), nextStep.body].filter(Boolean).join(' · ')
    : t('flags.noNextStep');

  return (
    <Row gap="xs">
      <Icon size={14} color={colors[color]} />
      <Typography variant="caption" color={color} numberOfLines={1} style={layoutStyles.fill}>
        {text}
      </Typography>
      {children}
    </Row>
  );
}
