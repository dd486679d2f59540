import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { useOwnerFilterOptions } from '../../../core/members/hooks';
import { useScreenAmounts } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import {
  ChipRow,
  FilterChip,
  ListGroup,
  ListItem,
  QueryContent,
  Screen,
  ScrollContent,
  SectionTitle,
} from '../../../design-system';
import { usePdfSharing } from '../../../sync/usePdfSharing';
import { getTodayInTimeZone } from '../../../utils/dates';
import { UnsentChangesNotice } from '../../opportunities/components/UnsentChangesNotice';
import { PipelineChip } from '../../stages/components/PipelineChip';
import { TargetCard } from '../../targets/components/TargetCard';
import { FlaggedOpportunityCard } from '../components/FlaggedOpportunityCard';
import { WaterfallCard } from '../components/WaterfallCard';
import { usePipelineReview } from '../hooks';
import { getPeriodInstants, PERIOD_NAMES } from '../reviewPeriods';

const COLLAPSED_CARD_COUNT = 5;

function listShownAmounts({
  startAmount,
  endAmount,
  targetAmount,
  forecast,
  flaggedOpportunities,
}) {
  const cardAmounts = flaggedOpportunities.flatMap(({ amount, reducedAmount }) => [
    amount,
    reducedAmount,
  ]);
  const targetAmounts = targetAmount
    ? [targetAmount, forecast.wonAmount, forecast.totalAmount]
    : [];
  return [startAmount, endAmount, ...targetAmounts, ...cardAmounts];
}

function FlaggedList({ review: { flaggedOpportunities, hasMoreFlagged } }) {
  const { t } = useTranslation('review');
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_CARD_COUNT);
  const count = flaggedOpportunities.length;
  const expandAction = {
    label: t(hasMoreFlagged ? 'flagged.showLargest' : 'flagged.showAll', { count }),
    onPress: () => setVisibleCount(Infinity),
  };

  return (
    <>
      <SectionTitle
        title={t('flagged.title')}
        action={count > visibleCount ? expandAction : undefined}
      />
      {flaggedOpportunities.slice(0, visibleCount).map((opportunity) => (
        <FlaggedOpportunityCard key={opportunity.id} opportunity={opportunity} />
      ))}
      {count === 0 && (
        <ListGroup>
          <ListItem
            icon={CircleCheck}
            tone="success"
            title={t('flagged.emptyTitle')}
            description={t('flagged.emptyMessage')}
          />
        </ListGroup>
      )}
    </>
  );
}

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation('review');
  const { timeZone } = useProfile().workspace;
  const today = getTodayInTimeZone(timeZone);
  const canReadAll = usePermission('opportunities.readAll');
  const [periodName, setPeriodName] = useState(PERIOD_NAMES[0]);
  const [ownerId, setOwnerId] = useState();
  const [pipelineId, setPipelineId] = useState();
  const ownerOptions = useOwnerFilterOptions('opportunities', ownerId);

  const instants = useMemo(
    () => getPeriodInstants(periodName, today, timeZone),
    [periodName, today, timeZone],
  );
  const parameters = { ...instants, ownerId, pipelineId };
  const query = usePipelineReview(periodName, parameters);
  useScreenAmounts(query.data ? listShownAmounts(query.data) : []);
  const [sharePdf, isSharing] = usePdfSharing({
    path: '/pipeline-review/pdf',
    parameters,
    fileName: `${t('title')} ${today}.pdf`,
  });

  return (
    <Screen
      title={t('title')}
      actions={[
        query.data && { icon: Share, label: t('share'), disabled: isSharing, onPress: sharePdf },
      ]}
    >
      <ChipRow>
        <FilterChip
          label={t('period')}
          options={PERIOD_NAMES.map((value) => ({ value, label: t(`periods.${value}`) }))}
          value={periodName}
          onChange={setPeriodName}
        />
        {canReadAll && (
          <FilterChip
            label={t(ownerId ? 'rep' : 'wholeTeam')}
            anyLabel={t('wholeTeam')}
            options={ownerOptions}
            value={ownerId}
            onChange={setOwnerId}
          />
        )}
        <PipelineChip isOptional value={pipelineId} onChange={setPipelineId} />
      </ChipRow>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <QueryContent query={query}>
          {(review) => (
            <>
              <UnsentChangesNotice />
              {!pipelineId && (
                <TargetCard forecast={review.forecast} targetAmount={review.targetAmount} />
              )}
              <WaterfallCard
                review={review}
                onOpenPart={(part) =>
                  navigation.navigate(ROUTES.REVIEW_ENTRIES, { periodName, parameters, part })
                }
              />
              <FlaggedList review={review} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
