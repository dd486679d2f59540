import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  IconButton,
  radii,
  Row,
  sizes,
  spacing,
  useDialogs,
  useTheme,
} from '../../../design-system';

const APPEARANCE_BY_STATUS = {
  pending: { icon: Hourglass, tone: 'warning' },
  resolved: { icon: CircleCheckBig, tone: 'success' },
};

/** `onSend` gets the status that the ticket takes, if any. */
export function SendButtons({ disabled, isSending, onSend }) {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const { showActions } = useDialogs();

  const actions = Object.entries(APPEARANCE_BY_STATUS).map(([status, appearance]) => ({
    ...appearance,
    label: t(`composer.sendAs.${status}`),
    description: t(`statusDescriptions.${status}`),
    onPress: () => onSend(status),
  }));

  return (
    <Row align="stretch" style={styles.buttons}>
      <Button
        variant="tonal"
        tone="neutral"
        label={t('composer.send')}
        aria-label={t('composer.reply.submit')}
        disabled={disabled || isSending}
        onPress={() => onSend()}
      />
      <Row fill align="stretch" style={styles.splitButton}>
        <Button
          label={t('composer.sendAs.resolved')}
          disabled={disabled}
          isLoading={isSending}
          onPress={() => onSend('resolved')}
          style={styles.mainPart}
        />
        <IconButton
          icon={ChevronUp}
          iconSize={20}
          color="onPrimary"
          label={t('composer.sendOptions')}
          disabled={disabled || isSending}
          onPress={() => showActions({ title: t('composer.sendOptions'), actions })}
          style={[styles.menuPart, { backgroundColor: colors.primary }]}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: spacing.xs },
  splitButton: { gap: 1, borderRadius: radii.control, overflow: 'hidden' },
  mainPart: { flex: 1, borderRadius: 0, paddingHorizontal: spacing.sm },
  menuPart: { width: sizes.control, height: 'auto', borderRadius: 0 },
});
