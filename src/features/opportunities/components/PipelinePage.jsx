import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { OutdatedDataNotice } from '../../../design-system';
import { useCachedRecords } from '../../../sync/useRecordList';
import { formatMoney } from '../../../utils/money';
import { formatProbability } from '../../stages/stageRules';
import { useOpportunityList } from '../hooks';
import { OpportunityList } from './OpportunityList';
import { TotalsLine } from './TotalsLine';
import { UnsentChangesNotice } from './UnsentChangesNotice';

function TabTotals({ tab: { total, stage, filters }, serverQuery }) {
  const { t } = useTranslation('opportunities');
  const { currency } = useProfile().workspace;
  const weight =
    stage &&
    t('totals.weighted', {
      amount: formatMoney(total.weightedAmount, currency),
      probability: formatProbability(stage.probability),
    });

  return (
    <>
      {serverQuery && <OutdatedDataNotice query={serverQuery} />}
      {serverQuery && <UnsentChangesNotice />}
      <TotalsLine
        amount={formatMoney(total.amount, currency)}
        label={t(`totals.${filters.status}`)}
        detail={weight}
      />
    </>
  );
}

/** One tab of listPipelineTabs. `serverQuery` is present when its totals come from the server. */
export function PipelinePage({ tab, filters, serverQuery, ...listProps }) {
  const list = useOpportunityList({ ...filters, ...tab.filters });
  const isPipelineEmpty = useCachedRecords('opportunities').length === 0;

  return (
    <OpportunityList
      list={list}
      header={tab.total && <TabTotals tab={tab} serverQuery={serverQuery} />}
      emptyVariant={isPipelineEmpty ? 'list' : tab.filters.status}
      stageId={tab.stage?.id}
      {...listProps}
    />
  );
}
