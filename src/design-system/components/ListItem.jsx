import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themes';
import { spacing } from '../tokens/layout';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/**
 * A row of a ListGroup. With `onPress` and nothing at its end, it shows a chevron.
 * @param {object} props
 * @param {string[]} [props.details] Values that must not wrap, such as an email address.
 * @param {import('react').ReactNode} [props.leading] Replaces the tile of `icon` and `tone`.
 * @param {import('react').ReactNode} [props.trailing] Read-only content at the end.
 * @param {import('react').ReactNode} [props.control] A switch or button beside the pressable area.
 * @param {import('react').ReactNode} [props.footer] Read-only content under the text.
 */
export function ListItem({
  title,
  titleColor,
  description,
  details = [],
  icon,
  tone,
  leading,
  trailing,
  control,
  footer,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { onPress, disabled } = touchableProps;
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.item}>
      <Container accessible style={styles.content} {...touchableProps}>
        {leading ?? (icon && <IconTile icon={icon} tone={disabled ? 'neutral' : tone} />)}
        <Column fill>
          <Typography
            variant="bodyStrong"
            color={disabled ? 'textTertiary' : titleColor}
            numberOfLines={2}
          >
            {title}
          </Typography>
          {Boolean(description) && (
            <Typography variant="caption" color="textTertiary" numberOfLines={3}>
              {description}
            </Typography>
          )}
          {details.map((detail) => (
            <Typography key={detail} variant="caption" color="textTertiary" numberOfLines={1}>
              {detail}
            </Typography>
          ))}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Column>
        {trailing}
        {onPress && !disabled && trailing === undefined && !control && (
          <ChevronRight size={18} color={colors.textTertiary} />
        )}
      </Container>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
});
