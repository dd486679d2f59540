import { useMutation, useQuery } from '@tanstack/react-query';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAction } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useDevicePreference } from '../../preferences/usePreference';
import { describeBillingError, describePurchase, describeRestore, FREE_PLAN_ID } from './plans';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** A plan belongs to the phone's store account, so it outlives a sign-out. */
export function useLastKnownPlanId() {
  return useDevicePreference('planId', FREE_PLAN_ID);
}

export function useOpenStoreSubscriptions() {
  const { links } = usePlatform();
  const [openSubscriptions] = useAction(() => links.openUrl(STORE_SUBSCRIPTIONS_URL));
  return openSubscriptions;
}

/** Reads and changes the plan through the BillingService. Only its answers replace `planId`. */
export function useBilling() {
  const { billing } = usePlatform();
  const [planId, setPlanId] = useLastKnownPlanId();

  async function storePlan(planRequest) {
    const plan = await planRequest;
    setPlanId(plan.planId);
    return plan;
  }

  const planQuery = useQuery({
    queryKey: ['plan'],
    queryFn: () => storePlan(billing.getPlan()),
    gcTime: 0,
  });

  const planChange = useMutation({
    mutationFn: ({ requestPlan, describeOutcome }) =>
      storePlan(requestPlan()).then((plan) => describeOutcome(plan.planId), describeBillingError),
    onSuccess({ tone, message }) {
      // Notice announces its own "danger" messages.
      if (tone !== 'danger') {
        AccessibilityInfo.announceForAccessibility(message);
      }
      if (planQuery.isError) {
        planQuery.refetch();
      }
    },
    gcTime: 0,
  });

  return {
    planId,
    offers: planQuery.data?.offers,
    isLoading: planQuery.isLoading,
    loadError: planQuery.error,
    /** The Notice props for the last purchase or restore. */
    outcome: planChange.data,
    /** The id of the plan that is being purchased, "restore", or null. */
    activeRequest: planChange.isPending ? planChange.variables.name : null,

    reloadPlan() {
      planChange.reset();
      return planQuery.refetch();
    },
    purchasePlan: (purchasedPlanId) =>
      planChange.mutate({
        name: purchasedPlanId,
        requestPlan: () => billing.purchase(purchasedPlanId),
        describeOutcome: (activePlanId) => describePurchase(purchasedPlanId, activePlanId),
      }),
    restorePurchases: () =>
      planChange.mutate({
        name: 'restore',
        requestPlan: () => billing.restore(),
        describeOutcome: describeRestore,
      }),
  };
}
