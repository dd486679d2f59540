import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../../api/sessionHooks';
import { useCompanySummary } from '../../../core/companies/hooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import { Card, Column, spacing, Typography, useWindowSize } from '../../../design-system';
import { isRecordCounted } from '../../../sync/recordViews';
import { useRecordList } from '../../../sync/useRecordList';
import { formatRate } from '../../../utils/numbers';
import { summarizePipeline } from '../../opportunities/opportunityTotals';

/** Sums the opportunities, with their unsent edits, when the phone has all that the member reads. */
function useSalesTotals(company) {
  const { sales } = useCompanySummary(company);
  const list = useRecordList('opportunities', { companyId: company.id });
  const hasAllOpportunities =
    usePermission('opportunities.read') && !(list.isLoading || list.hasMore || list.isPartial);
  if (sales && !hasAllOpportunities) {
    return sales;
  }

  const { open, won } = summarizePipeline(list.records.filter(isRecordCounted), []);
  return { ...sales, openCount: open.count, openAmount: open.amount, wonAmount: won.amount };
}

function Metric({ value, label }) {
  const { isNarrow } = useWindowSize();

  return (
    <Column accessible aria-label={`${label}: ${value}`} style={styles.metric}>
      <Typography variant={isNarrow ? 'amount' : 'amountLarge'}>{value}</Typography>
      <Typography variant="caption" color="textTertiary">
        {label}
      </Typography>
    </Column>
  );
}

export function CompanyMetrics({ company }) {
  const { t } = useTranslation('companies');
  const { support } = useCompanySummary(company);
  const { openCount, openAmount, wonAmount, colleagueCounts = [] } = useSalesTotals(company);
  const formatAmount = useMoneyFormat([openAmount, wonAmount]);
  const scope = colleagueCounts.length > 0 ? 'own' : 'all';

  return (
    <Card style={styles.card}>
      <Metric
        value={formatAmount(openAmount)}
        label={t(`metrics.${scope}.open`, { count: openCount })}
      />
      <Metric value={formatAmount(wonAmount)} label={t(`metrics.${scope}.won`)} />
      <Metric value={formatRate(support?.csat ?? null)} label={t('metrics.satisfaction')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  metric: { flexGrow: 1 },
});
