import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartGantt from 'lucide-react-native/icons/chart-gantt';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import { useListFilters } from '../../../core/lists/filters/useListFilters';
import { useListControls } from '../../../core/lists/useListControls';
import { useCollapsibleFilters } from '../../../core/lists/useCollapsibleFilters';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { ChipRow, ListFallback, TabPager } from '../../../design-system';
import { ListScreen } from '../../lists/components/ListScreen';
import { PipelineChip } from '../../stages/components/PipelineChip';
import { useSelectedPipeline } from '../../stages/hooks';
import { PipelinePage } from '../components/PipelinePage';
import { usePipelineTotals } from '../hooks';
import { usePipelineFilterFields } from '../opportunityFilterFields';
import { PIPELINE_DECLARATION } from '../opportunityListDeclarations';
import { arePipelineFilters, listPipelineTabs } from '../pipelineTabs';
import { useAddOpportunityAction } from '../useAddOpportunityAction';

function useMenuActions(navigation, filters) {
  const { t } = useTranslation('opportunities');
  const canOpenScreen = useCanOpenScreen();

  return [
    {
      icon: List,
      label: t('pipeline.allOpportunities'),
      onPress: () => navigation.navigate(ROUTES.OPPORTUNITIES, { filters }),
    },
    {
      icon: ChartGantt,
      label: t('review:title'),
      onPress: () => navigation.navigate(ROUTES.REVIEW),
    },
    usePermission('records.import') && {
      icon: Upload,
      label: t('import'),
      onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'opportunities' }),
    },
    canOpenScreen(ROUTES.STAGES) && {
      icon: Pencil,
      label: t('pipeline.editStages'),
      onPress: () => navigation.navigate(ROUTES.STAGES),
    },
  ];
}

export function PipelineScreen({ navigation }) {
  const { t } = useTranslation('opportunities');
  const [selectedKey, setSelectedKey] = useState();
  const filterState = useListFilters(PIPELINE_DECLARATION);
  const { filterId: pipelineId, selectPipeline, stageList } = useSelectedPipeline();
  const pipelineFilter = pipelineId && { pipelineId };
  const listFilters = { ...filterState.filters, ...pipelineFilter };
  const { totals, serverQuery } = usePipelineTotals(listFilters, stageList.records);
  const tabs = listPipelineTabs(stageList.records, totals).map((tab) => ({
    ...tab,
    filters: { ...tab.filters, ...pipelineFilter },
  }));
  const selectedTab = tabs.find(({ key }) => key === selectedKey) ?? tabs[0];

  function applyView(filters) {
    if (arePipelineFilters(filters)) {
      filterState.replaceFilters(filters);
    } else {
      navigation.navigate(ROUTES.OPPORTUNITIES, { filters });
    }
  }

  const controls = useListControls(filterState, {
    fields: usePipelineFilterFields(filterState),
    tabFilters: selectedTab.filters,
    applyView,
  });
  const { filterAction, filterChips } = useCollapsibleFilters(controls, {
    label: t('pipeline.filter'),
  });
  const menuActions = useMenuActions(navigation, listFilters);
  const addAction = useAddOpportunityAction(selectedTab.stage?.id);
  const formatAmount = useMoneyFormat([totals?.open.amount]);

  const subtitle =
    totals &&
    t('pipeline.summary', {
      amount: formatAmount(totals.open.amount),
      count: totals.open.count,
    });
  const forecastAction = {
    icon: ChartColumn,
    label: t('pipeline.forecast'),
    onPress: () => navigation.navigate(ROUTES.FORECAST),
  };

  return (
    <ListScreen
      controls={controls}
      title={t('pipeline.title')}
      subtitle={subtitle}
      actions={[forecastAction, filterAction]}
      addAction={addAction}
      selectionAction={filterAction}
      menuActions={menuActions}
      tabLabel={selectedTab.label}
    >
      {pipelineId && (
        <ChipRow>
          <PipelineChip value={pipelineId} onChange={selectPipeline} />
        </ChipRow>
      )}
      {filterChips}
      {stageList.isLoading || stageList.error ? (
        <ListFallback list={stageList} />
      ) : (
        <TabPager
          key={pipelineId}
          tabs={tabs}
          selectedKey={selectedTab.key}
          onSelect={setSelectedKey}
          renderPage={(tab) => (
            <PipelinePage tab={tab} controls={controls} serverQuery={serverQuery} />
          )}
        />
      )}
    </ListScreen>
  );
}
