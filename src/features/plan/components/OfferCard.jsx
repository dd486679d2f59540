import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  layoutStyles,
  Pill,
  Row,
  Typography,
  useTheme,
} from '../../../design-system';
import { useOpenStoreSubscriptions } from '../hooks';
import { formatLimitValue, getPlanName, LIMIT_NAMES } from '../plans';

function LimitList({ limits }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();

  return (
    <Column gap="xs">
      {LIMIT_NAMES.map((name) => (
        <Row key={name}>
          <Check size={16} color={colors.success} />
          <Typography variant="label" color="textSecondary" style={layoutStyles.fill}>
            {limits[name] === null
              ? t(`usage.${name}.unlimited`)
              : t(`usage.${name}.limited`, { limit: formatLimitValue(name, limits[name]) })}
          </Typography>
        </Row>
      ))}
    </Column>
  );
}

/** `isCurrent` is true for the workspace's plan, and `isPaidHere` for this store account's. */
export function OfferCard({
  offer: { planId, priceLabel, limits },
  isCurrent,
  isPaidHere,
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
      </Column>
      <LimitList limits={limits} />
      {isPaidHere && (
        <Button variant="tonal" tone="neutral" label={t('manage')} onPress={openSubscriptions} />
      )}
      {!isPaidHere && !(isCurrent && disabled) && (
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
