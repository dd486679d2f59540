import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTheme } from '../themes';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, layoutStyles, Row } from './Stack';
import { Typography } from './Typography';

/** One metric. Put two in a `<Row gap="md" align="stretch">`. */
export function StatTile({ icon, tone, value, label, onPress }) {
  const { colors } = useTheme();

  return (
    <Card
      accessible
      aria-label={`${label}: ${value}`}
      gap="sm"
      onPress={onPress}
      style={layoutStyles.fill}
    >
      <Row justify="space-between">
        <IconTile icon={icon} tone={tone} size={32} />
        {onPress && <ChevronRight size={18} color={colors.textTertiary} />}
      </Row>
      <Column>
        <Typography variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {label}
        </Typography>
      </Column>
    </Card>
  );
}
