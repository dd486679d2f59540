import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMember } from '../../../core/members/hooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import {
  Column,
  Divider,
  getTitleVariant,
  GradientPanel,
  Row,
  spacing,
  SyncMarker,
  Typography,
} from '../../../design-system';
import { formatDate } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useStages } from '../../stages/hooks';
import { formatProbability } from '../../stages/stagePresentation';
import { useCustomerName } from '../hooks';
import { getProbability, sumOpportunities } from '../opportunityTotals';
import { OriginBadges } from './OriginBadges';
import { StatusNotice } from './StatusNotice';

function LabeledMetric({ label, value }) {
  return (
    <Column accessible aria-label={`${label}: ${value}`}>
      <Typography variant="caption" color="onGradientSecondary">
        {label}
      </Typography>
      <Typography variant="amount" color="onGradient">
        {value}
      </Typography>
    </Column>
  );
}

/** The top of the detail screen: the title, the metrics and a closed or overdue state. */
export function OpportunitySummary({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const stages = useStages();
  const owner = useMember(opportunity.ownerId);
  const customerName = useCustomerName(opportunity);
  const ownerText = owner
    ? t('detail.owner', { name: abbreviateName(owner.displayName) })
    : t('unassigned');
  const { weightedAmount } = sumOpportunities([opportunity], stages);
  const formatAmount = useMoneyFormat([opportunity.amount, weightedAmount]);

  return (
    <>
      <Column gap="xxs">
        <Typography role="heading" variant={getTitleVariant(opportunity.title)}>
          {opportunity.title}
        </Typography>
        <Row wrap>
          <Typography variant="label" color="textSecondary">
            {[customerName, ownerText].filter(Boolean).join(' · ')}
          </Typography>
          <OriginBadges externalIds={opportunity.externalIds} />
          <SyncMarker record={opportunity} />
        </Row>
      </Column>
      <GradientPanel style={styles.panel}>
        <Typography variant="display" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
          {formatAmount(opportunity.amount)}
        </Typography>
        <Divider color="gradientBorder" />
        <Row wrap gap="md" justify="space-between">
          <LabeledMetric
            label={t('fields.probability')}
            value={formatProbability(getProbability(opportunity, stages))}
          />
          <LabeledMetric label={t('detail.weighted')} value={formatAmount(weightedAmount)} />
          <LabeledMetric label={t('fields.closeDate')} value={formatDate(opportunity.closeDate)} />
        </Row>
      </GradientPanel>
      <StatusNotice opportunity={opportunity} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg },
});
