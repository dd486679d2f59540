import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../core/members/hooks';
import { Column, Divider, GradientPanel, spacing, Typography } from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { getPlanName } from '../plans';

function usePlanDescription({ subscription, offers }) {
  const { t } = useTranslation('plan');
  const buyer = useMember(subscription?.buyerMemberId);

  if (offers.length === 0) {
    return t('noPlans.description');
  }
  if (!subscription) {
    return t('includedFeatures');
  }
  return t(buyer ? 'paidByMember' : 'paid', {
    name: buyer?.displayName,
    store: t(`stores.${subscription.store}`),
    date: formatDate(subscription.expiresAt),
  });
}

export function CurrentPlanPanel({ label, plan }) {
  const { t } = useTranslation('plan');
  const planName = plan.offers.length > 0 ? getPlanName(plan.planId) : t('noPlans.name');
  const description = usePlanDescription(plan);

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
        {description}
      </Typography>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
});
