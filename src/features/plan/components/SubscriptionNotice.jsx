import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';
import { useLastKnownPlanId, useOpenStoreSubscriptions } from '../hooks';
import { FREE_PLAN_ID, getPlanName } from '../plans';

/** Warns before a deletion that the store keeps billing a paid plan. */
export function SubscriptionNotice() {
  const { t } = useTranslation('plan');
  const [planId] = useLastKnownPlanId();
  const openSubscriptions = useOpenStoreSubscriptions();

  if (planId === FREE_PLAN_ID) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={t('stillBilled', { name: getPlanName(planId) })}
      action={{ label: t('openStore'), onPress: openSubscriptions }}
    />
  );
}
