import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Pill, Row, Typography } from '../../../design-system';
import { useOpenStoreSubscriptions } from '../hooks';
import { getPlanName } from '../plans';

export function OfferCard({
  offer: { planId, priceLabel },
  isCurrent,
  isPurchasing,
  disabled,
  onPurchase,
}) {
  const { t } = useTranslation('plan');
  const openSubscriptions = useOpenStoreSubscriptions();
  const name = getPlanName(planId);

  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <Typography role="heading" variant="heading">
            {name}
          </Typography>
          {isCurrent && <Pill tone="success" icon={Check} label={t('subscribed')} />}
        </Row>
        <Row gap="xs" align="baseline" wrap>
          <Typography variant="title">{priceLabel}</Typography>
          <Typography variant="label" color="textTertiary">
            {t('perMonth')}
          </Typography>
        </Row>
        <Typography variant="label" color="textSecondary">
          {t(`plans.${planId}.description`)}
        </Typography>
      </Column>
      {isCurrent ? (
        <Button variant="tonal" tone="neutral" label={t('manage')} onPress={openSubscriptions} />
      ) : (
        <Button
          variant="tonal"
          label={t('choose', { name })}
          isLoading={isPurchasing}
          disabled={disabled && !isPurchasing}
          onPress={() => onPurchase(planId)}
        />
      )}
    </Card>
  );
}
