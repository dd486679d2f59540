import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../../api/sessionHooks';
import { SelectionMark, useSelectableRow } from '../../../core/lists/selection/selectableRows';
import { useMember } from '../../../core/members/hooks';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import {
  Card,
  layoutStyles,
  Pill,
  Row,
  spacing,
  SyncMarker,
  Touchable,
  Typography,
} from '../../../design-system';
import { useCachedRecord } from '../../../sync/useRecord';
import { abbreviateName } from '../../../utils/names';
import { formatProbability } from '../../stages/stagePresentation';
import { useCustomerName } from '../hooks';
import { describeCloseDate } from '../opportunityPresentation';
import { sumOpportunities } from '../opportunityTotals';
import { MoveStageButton } from './MoveStageButton';
import { OpportunityHealth } from './OpportunityHealth';
import { OriginBadges } from './OriginBadges';

function StageWeight({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const stage = useCachedRecord('stages', opportunity.stageId);
  const { weightedAmount } = sumOpportunities([opportunity], stage ? [stage] : []);
  const formatAmount = useMoneyFormat([weightedAmount]);
  if (!stage) {
    return null;
  }

  const weight = t('totals.weighted', {
    amount: formatAmount(weightedAmount),
    probability: formatProbability(stage.probability),
  });
  return (
    <Typography variant="caption" color="textSecondary" numberOfLines={2}>
      {`${stage.name} · ${weight}`}
    </Typography>
  );
}

/** `showsStage` adds the stage and weighted amount, for a list that mixes stages. */
export const OpportunityCard = memo(function OpportunityCard({
  opportunity,
  showsStage = false,
  ...rowProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useProfile().workspace;
  const owner = useMember(opportunity.ownerId);
  const customerName = useCustomerName(opportunity);
  const ownerName = owner ? abbreviateName(owner.displayName) : t('unassigned');
  const { id, title, amount, status, lostReason, externalIds } = opportunity;
  const formatAmount = useMoneyFormat([amount]);
  const { isSelecting, isSelected } = rowProps;
  const { pressProps, cardStyle } = useSelectableRow(opportunity, rowProps, () =>
    navigation.navigate(ROUTES.OPPORTUNITY_DETAIL, { id }),
  );

  return (
    <Card style={[styles.card, cardStyle]}>
      <Touchable {...pressProps} style={styles.summary}>
        <Row gap="md" align={isSelecting ? 'center' : 'flex-start'}>
          {isSelecting && <SelectionMark isSelected={isSelected} size={28} />}
          <Typography variant="bodyStrong" numberOfLines={2} style={layoutStyles.fill}>
            {title}
          </Typography>
          <Typography variant="amount">{formatAmount(amount)}</Typography>
        </Row>
        <Row>
          <Typography
            variant="caption"
            color="textTertiary"
            numberOfLines={1}
            style={layoutStyles.fill}
          >
            {[customerName, ownerName].filter(Boolean).join(' · ')}
          </Typography>
          <OriginBadges externalIds={externalIds} />
          <SyncMarker record={opportunity} />
        </Row>
        {showsStage && status === 'open' && <StageWeight opportunity={opportunity} />}
        {status === 'open' && <OpportunityHealth opportunity={opportunity} />}
      </Touchable>
      <Row wrap gap="xxs" justify="flex-end" style={styles.footer}>
        <Row wrap gap="xs" style={styles.badges}>
          <Pill {...describeCloseDate(opportunity, timeZone)} />
          {status === 'lost' && <Pill label={lostReason} />}
        </Row>
        {status === 'open' && !isSelecting && <MoveStageButton opportunity={opportunity} />}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  summary: { gap: spacing.xxs, padding: spacing.lg, paddingBottom: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  badges: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
