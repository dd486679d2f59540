import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { getContractSchema } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  Divider,
  ListGroup,
  ListItem,
  Row,
  SectionTitle,
  Typography,
} from '../../../design-system';
import { formatUnitPrice } from '../../../utils/money';
import { formatNumber } from '../../../utils/numbers';
import { useQuoteAmounts } from '../hooks';

const MAX_LINE_COUNT = getContractSchema('QuoteFields.lineItems').maxItems;

function QuoteTotals({ totals }) {
  const { t } = useTranslation('quotes');
  const { formatAmount } = useQuoteAmounts();
  const rows = [
    { label: t('totals.subtotal'), amount: totals.subtotalAmount },
    ...totals.taxes.map(({ percent, amount }) => ({
      label: t('totals.tax', { percent: formatNumber(Number(percent)) }),
      amount,
    })),
  ];

  return (
    <Card gap="sm">
      {rows.map(({ label, amount }) => (
        <Row key={label} accessible justify="space-between">
          <Typography variant="label" color="textSecondary">
            {label}
          </Typography>
          <Typography variant="bodyStrong">{formatAmount(amount)}</Typography>
        </Row>
      ))}
      <Divider />
      <Row accessible wrap justify="space-between">
        <Typography variant="heading">{t('totals.total')}</Typography>
        <Typography variant="amountLarge">{formatAmount(totals.totalAmount)}</Typography>
      </Row>
    </Card>
  );
}

/** A quote's items and totals. A draft's items open their form. */
export function QuoteLines({ quote: { id, status, lineItems }, totals }) {
  const { t } = useTranslation('quotes');
  const navigation = useNavigation();
  const { currency } = useProfile().workspace;
  const { formatAmount } = useQuoteAmounts();
  const isDraft = status === 'draft';
  const openForm = (lineIndex) => navigation.navigate(ROUTES.QUOTE_LINE_FORM, { id, lineIndex });
  const addAction = { label: t('line.add'), onPress: () => openForm() };

  function describeLine({ quantity, unitPrice, discountPercent }) {
    const priceText = `${formatNumber(Number(quantity))} × ${formatUnitPrice(unitPrice, currency)}`;
    return Number(discountPercent)
      ? `${priceText} · ${t('line.discount', { percent: formatNumber(Number(discountPercent)) })}`
      : priceText;
  }

  return (
    <>
      <SectionTitle
        title={t('fields.lineItems')}
        action={isDraft && lineItems.length < MAX_LINE_COUNT ? addAction : undefined}
      />
      <ListGroup>
        {lineItems.map((line, index) => (
          <ListItem
            key={index}
            title={line.name}
            description={describeLine(line)}
            trailing={
              <Typography variant="bodyStrong">
                {formatAmount(totals.lineAmounts[index])}
              </Typography>
            }
            onPress={isDraft ? () => openForm(index) : undefined}
          />
        ))}
        {lineItems.length === 0 && (
          <ListItem
            icon={Plus}
            title={t('line.emptyTitle')}
            description={t('line.emptyMessage')}
            onPress={addAction.onPress}
          />
        )}
      </ListGroup>
      {lineItems.length > 0 && <QuoteTotals totals={totals} />}
    </>
  );
}
