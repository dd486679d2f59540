import { useTranslation } from 'react-i18next';
import { Button, MetricsShimmer, Notice, Screen, ScrollContent } from '../../../design-system';
import { CurrentPlanPanel } from '../components/CurrentPlanPanel';
import { OfferCard } from '../components/OfferCard';
import { SubscriptionTerms } from '../components/SubscriptionTerms';
import { useBilling } from '../hooks';
import { describeBillingError } from '../plans';

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const billing = useBilling();
  const { planId, offers, loadError, outcome, activeRequest } = billing;
  const isRestoring = activeRequest === 'restore';

  return (
    <Screen title={t('title')} footer={outcome && <Notice {...outcome} />}>
      <ScrollContent gap="md" onRefresh={billing.reloadPlan}>
        <CurrentPlanPanel label={t(loadError ? 'lastKnownPlan' : 'currentPlan')} planId={planId} />
        {loadError && (
          <Notice
            {...describeBillingError(loadError)}
            action={{ label: t('actions.tryAgain'), onPress: billing.reloadPlan }}
          />
        )}
        {billing.isLoading && <MetricsShimmer />}
        {offers?.length === 0 && <Notice tone="neutral" message={t('noOffers')} />}
        {offers?.map((offer) => (
          <OfferCard
            key={offer.planId}
            offer={offer}
            isCurrent={offer.planId === planId}
            isPurchasing={activeRequest === offer.planId}
            disabled={Boolean(activeRequest)}
            onPurchase={billing.purchasePlan}
          />
        ))}
        <Button
          variant="text"
          label={t('restore')}
          isLoading={isRestoring}
          disabled={Boolean(activeRequest) && !isRestoring}
          onPress={billing.restorePurchases}
        />
        <SubscriptionTerms />
      </ScrollContent>
    </Screen>
  );
}
