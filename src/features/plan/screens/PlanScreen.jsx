import { useTranslation } from 'react-i18next';
import { Notice, QueryContent, Screen, ScrollContent } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { CurrentPlanPanel } from '../components/CurrentPlanPanel';
import { StoreOffers } from '../components/StoreOffers';
import { UsageCard } from '../components/UsageCard';
import { usePlanChange, useWorkspacePlan } from '../hooks';

function Offers({ plan, planChange }) {
  const { t } = useTranslation('plan');
  const { store } = usePlatform().billing;

  if (plan.offers.length === 0) {
    return null;
  }
  if (!plan.stores.includes(store)) {
    return (
      <Notice tone="neutral" message={t('storeNotSupported', { store: t(`stores.${store}`) })} />
    );
  }
  return <StoreOffers plan={plan} planChange={planChange} />;
}

export function PlanScreen() {
  const { t } = useTranslation('plan');
  const query = useWorkspacePlan();
  const planChange = usePlanChange(query.data?.planId);
  const isOutdated = query.isOffline || Boolean(query.error);

  return (
    <Screen title={t('title')} footer={planChange.outcome && <Notice {...planChange.outcome} />}>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <QueryContent query={query}>
          {(plan) => (
            <>
              <CurrentPlanPanel
                label={t(isOutdated ? 'lastKnownPlan' : 'currentPlan')}
                plan={plan}
              />
              <UsageCard plan={plan} />
              <Offers plan={plan} planChange={planChange} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
