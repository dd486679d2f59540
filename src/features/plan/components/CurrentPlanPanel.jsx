import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Divider, GradientPanel, spacing, Typography } from '../../../design-system';
import { getPlanName } from '../plans';

export function CurrentPlanPanel({ label, planId }) {
  const { t } = useTranslation('plan');
  const planName = getPlanName(planId);

  return (
    <GradientPanel style={styles.panel}>
      <Column accessible aria-label={`${label}: ${planName}`}>
        <Typography variant="label" color="onGradientSecondary">
          {label}
        </Typography>
        <Typography variant="display" color="onGradient">
          {planName}
        </Typography>
      </Column>
      <Divider color="gradientBorder" />
      <Typography variant="label" color="onGradientSecondary">
        {t('includedFeatures')}
      </Typography>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
});
