import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useProfile } from '../../api/sessionHooks';
import { useAction, useAnnouncement } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { useDevicePreference } from '../../preferences/usePreference';
import { SERVER_QUERY_PREFIX } from '../../sync/serverQueries';
import { useApi } from '../../sync/syncHooks';
import { useServerQuery } from '../../sync/useServerQuery';
import { fetchWorkspacePlan, submitReceipt } from './api';
import {
  buildOutcome,
  describeBillingError,
  describePurchase,
  describeRestore,
  FREE_PLAN_ID,
} from './plans';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const PLAN_QUERY_NAME = 'plan';
const STORE_QUERY_KEY = ['store-account'];

/** The plan that this phone's store account pays for. It outlives a sign-out. */
export function useLastKnownPlanId() {
  return useDevicePreference('planId', FREE_PLAN_ID);
}

export function useOpenStoreSubscriptions() {
  const { links } = usePlatform();
  const [openSubscriptions] = useAction(() => links.openUrl(STORE_SUBSCRIPTIONS_URL));
  return openSubscriptions;
}

/** The plan in effect. The server holds it, so a store that is unreachable cannot change it. */
export function useWorkspacePlan() {
  return useServerQuery({
    queryKey: [PLAN_QUERY_NAME],
    fetchData: fetchWorkspacePlan,
    entities: ['members', 'invitations'],
  });
}

/** Returns `setWorkspacePlan(plan)`. It cancels an open request, whose answer would be older. */
function useSetWorkspacePlan() {
  const queryClient = useQueryClient();
  const queryKey = [SERVER_QUERY_PREFIX, PLAN_QUERY_NAME];

  return async function setWorkspacePlan(plan) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, plan);
  };
}

/**
 * Returns `applyStoreAnswer(answer)`, which sends the receipt of a BillingService answer to the
 * server. It resolves to the answer with `workspacePlanId`, or with `receiptError`.
 */
function useApplyStoreAnswer() {
  const api = useApi();
  const setWorkspacePlan = useSetWorkspacePlan();
  const [, setLastKnownPlanId] = useLastKnownPlanId();

  return async function applyStoreAnswer(answer) {
    setLastKnownPlanId(answer.planId);
    if (!answer.receipt) {
      return answer;
    }

    try {
      const workspacePlan = await submitReceipt(api, answer.receipt);
      await setWorkspacePlan(workspacePlan);
      return { ...answer, workspacePlanId: workspacePlan.planId };
    } catch (receiptError) {
      return { ...answer, receiptError };
    }
  };
}

/** Reads the store account's subscription and the offers through the BillingService. */
export function useStoreAccount() {
  const { billing } = usePlatform();
  const applyStoreAnswer = useApplyStoreAnswer();

  return useQuery({
    queryKey: STORE_QUERY_KEY,
    queryFn: async () => applyStoreAnswer(await billing.getPlan()),
    gcTime: 0,
  });
}

/** Buys and restores through the BillingService. `shownPlanId` is the plan on the screen. */
export function usePlanChange(shownPlanId) {
  const { billing } = usePlatform();
  const { workspace } = useProfile();
  const api = useApi();
  const queryClient = useQueryClient();
  const setWorkspacePlan = useSetWorkspacePlan();
  const applyStoreAnswer = useApplyStoreAnswer();

  async function purchasePlan(planId) {
    // Nobody is charged while the server is unreachable, or after another admin has bought a plan.
    const currentPlan = await fetchWorkspacePlan(api);
    if (currentPlan.planId !== shownPlanId) {
      await setWorkspacePlan(currentPlan);
      return buildOutcome('info', 'changed', currentPlan.planId);
    }
    return describePurchase(
      planId,
      await applyStoreAnswer(await billing.purchase(planId, workspace.id)),
    );
  }

  async function restorePurchases() {
    return describeRestore(await applyStoreAnswer(await billing.restore()));
  }

  const { data, variables, isPending, mutate } = useMutation({
    mutationFn: ({ planId }) =>
      (planId ? purchasePlan(planId) : restorePurchases()).catch(describeBillingError),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: STORE_QUERY_KEY }),
    gcTime: 0,
  });

  // Notice announces its own "danger" messages.
  useAnnouncement(data?.tone !== 'danger' && data?.message);

  return {
    /** The Notice props for the last purchase or restore. */
    outcome: data,
    /** The id of the plan that is being purchased, "restore", or null. */
    activeRequest: isPending ? (variables.planId ?? 'restore') : null,
    purchasePlan: (planId) => mutate({ planId }),
    restorePurchases: () => mutate({}),
  };
}
