import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  Row,
  sizes,
  spacing,
  Touchable,
  Typography,
  useDialogs,
  useTheme,
} from '../../../design-system';
import { LEAD_STATUS_STEPS, listRemainingStatuses } from '../leadStatus';

function StatusStep({ status, isReached, isCurrent, onPress }) {
  const { t } = useTranslation('leads');
  const { colors } = useTheme();
  const label = t(`statuses.${status}`);
  const Container = onPress ? Touchable : View;
  const staticLabel = isCurrent ? `${t('fields.status')}: ${label}` : label;

  return (
    <Container
      accessible
      aria-label={onPress ? t(`advance.${status}.action`) : staticLabel}
      onPress={onPress}
      style={styles.step}
    >
      <View style={[styles.bar, { backgroundColor: isReached ? colors.primary : colors.border }]} />
      <Typography
        variant={isCurrent ? 'captionStrong' : 'caption'}
        color={isCurrent ? 'primary' : 'textTertiary'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Typography>
    </Container>
  );
}

/** Shows the lead's progress. Pressing a later step moves the lead there, which has no undo. */
export function StatusSteps({ lead, leadActions }) {
  const { t } = useTranslation('leads');
  const { confirmAction } = useDialogs();
  const currentIndex = LEAD_STATUS_STEPS.indexOf(lead.status);
  const selectableStatuses = leadActions.canEdit ? listRemainingStatuses(lead) : [];

  async function selectStatus(status) {
    const isConfirmed = await confirmAction({
      title: t(`advance.${status}.title`),
      message: t(`advance.${status}.message`),
      confirmLabel: t(`advance.${status}.action`),
      tone: 'primary',
    });
    if (isConfirmed) {
      await leadActions.advanceLead(lead, status);
    }
  }

  return (
    <Row gap="xs" style={styles.steps}>
      {LEAD_STATUS_STEPS.map((status, index) => (
        <StatusStep
          key={status}
          status={status}
          isReached={index <= currentIndex}
          isCurrent={index === currentIndex}
          onPress={selectableStatuses.includes(status) ? () => selectStatus(status) : undefined}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The steps keep their touch size without adding to the gaps around them.
  steps: { marginVertical: -spacing.sm },
  step: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', gap: spacing.xs },
  bar: { height: 6, borderRadius: radii.pill },
});
