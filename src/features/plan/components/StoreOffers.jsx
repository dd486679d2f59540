import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import { Button, MetricsShimmer, Notice, SectionTitle } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useStoreAccount } from '../hooks';
import { describeBillingError, describeReceiptError } from '../plans';
import { OfferCard } from './OfferCard';
import { SubscriptionTerms } from './SubscriptionTerms';

/** Says who can change a subscription that this phone's store account does not hold. */
function useOtherPayerMessage({ subscription }, storeAccount) {
  const { t } = useTranslation('plan');
  const { member } = useProfile();
  const buyer = useMember(subscription?.buyerMemberId);

  // Another admin can take over from a buyer who has left.
  if (!buyer?.active || !storeAccount || storeAccount.receipt) {
    return undefined;
  }
  return t(buyer.id === member.id ? 'otherStoreAccount' : 'otherBuyer', {
    name: buyer.displayName,
    store: t(`stores.${subscription.store}`),
  });
}

/** @param {object} props `planChange` is the result of usePlanChange. */
export function StoreOffers({ plan, planChange }) {
  const { t } = useTranslation('plan');
  const { data: storeAccount, error, isLoading, refetch } = useStoreAccount();
  const { activeRequest, outcome, purchasePlan, restorePurchases } = planChange;
  const offlineReason = useOfflineReason();
  const otherPayerMessage = useOtherPayerMessage(plan, storeAccount);
  const disabledReason = offlineReason ?? otherPayerMessage;
  const receiptError = storeAccount?.receiptError;
  const isRestoring = activeRequest === 'restore';

  const offers = storeAccount?.offers.flatMap((storeOffer) =>
    plan.offers
      .filter(({ planId }) => planId === storeOffer.planId)
      .map((offer) => ({ ...offer, ...storeOffer })),
  );
  const problem =
    (error && describeBillingError(error)) || (receiptError && describeReceiptError(receiptError));

  return (
    <>
      <SectionTitle title={t('offersTitle')} />
      {Boolean(problem) && problem.message !== outcome?.message && (
        <Notice {...problem} action={{ label: t('actions.tryAgain'), onPress: () => refetch() }} />
      )}
      {Boolean(disabledReason) && !activeRequest && (
        <Notice tone="neutral" icon={offlineReason && CloudOff} message={disabledReason} />
      )}
      {isLoading && <MetricsShimmer />}
      {offers?.length === 0 && <Notice tone="neutral" message={t('noOffers')} />}
      {offers?.map((offer) => (
        <OfferCard
          key={offer.planId}
          offer={offer}
          isCurrent={offer.planId === plan.planId}
          isPaidHere={offer.planId === storeAccount.planId}
          isPurchasing={activeRequest === offer.planId}
          disabled={Boolean(activeRequest || disabledReason || receiptError)}
          onPurchase={purchasePlan}
        />
      ))}
      <Button
        variant="text"
        label={t('restore')}
        isLoading={isRestoring}
        disabled={Boolean(activeRequest || offlineReason) && !isRestoring}
        onPress={restorePurchases}
      />
      <SubscriptionTerms />
    </>
  );
}
