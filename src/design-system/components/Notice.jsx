import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useToneColors } from '../themes';
import { radii, spacing } from '../tokens/layout';
import { Button } from './Button';
import { Column, Row } from './Stack';
import { Typography } from './Typography';

const ICONS_BY_TONE = { success: CircleCheck, warning: CircleAlert, danger: CircleAlert };

// Beside a longer message, an action would leave it a narrow column.
const MAX_SHORT_MESSAGE_LENGTH = 64;

/** An inline message. `action` is `{ label, onPress }`. */
export function Notice({ title, message, tone = 'info', icon, action }) {
  const { color, containerColor } = useToneColors(tone);
  const Icon = icon ?? ICONS_BY_TONE[tone] ?? Info;
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert && message);

  const isLong = message?.length > MAX_SHORT_MESSAGE_LENGTH;
  const buttonProps = { variant: 'text', size: 'compact', tone, ...action };

  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: containerColor }]}
    >
      <Row>
        <Icon size={18} color={color} />
        <Column accessible fill style={styles.text}>
          {Boolean(title) && (
            <Typography variant="labelStrong" color={tone}>
              {title}
            </Typography>
          )}
          <Typography variant="label" color={tone}>
            {message}
          </Typography>
        </Column>
        {action && !isLong && <Button style={styles.sideAction} {...buttonProps} />}
      </Row>
      {action && isLong && <Button style={styles.bottomAction} {...buttonProps} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.control },
  text: { paddingVertical: spacing.md },
  sideAction: { marginRight: -spacing.sm },
  bottomAction: { alignSelf: 'flex-end', marginTop: -spacing.lg, marginRight: -spacing.sm },
});
