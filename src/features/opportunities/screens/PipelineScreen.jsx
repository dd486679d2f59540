import ChartColumn from 'lucide-react-native/icons/chart-column';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import {
  ChipRow,
  FilterChip,
  ListFallback,
  Screen,
  TabPager,
  useMenuAction,
} from '../../../design-system';
import { formatMoney } from '../../../utils/money';
import { useExportAction } from '../../dataTransfer/hooks';
import { useStageList } from '../../stages/hooks';
import { PipelinePage } from '../components/PipelinePage';
import { usePipelineTotals } from '../hooks';
import { listPipelineTabs } from '../pipelineTabs';
import { listActiveFilterLabels, useFilterChips } from '../useFilterChips';

function usePipelineMenu(navigation, filters) {
  const { t } = useTranslation('opportunities');
  const canOpenScreen = useCanOpenScreen();
  const actions = [
    {
      icon: List,
      label: t('pipeline.allOpportunities'),
      onPress: () => navigation.navigate(ROUTES.OPPORTUNITIES, { filters }),
    },
    usePermission('records.import') && {
      icon: Upload,
      label: t('import'),
      onPress: () => navigation.navigate(ROUTES.IMPORT, { entity: 'opportunities' }),
    },
    useExportAction('opportunities', filters),
    canOpenScreen(ROUTES.STAGES) && {
      icon: Pencil,
      label: t('pipeline.editStages'),
      onPress: () => navigation.navigate(ROUTES.STAGES),
    },
  ];

  return useMenuAction(t('pipeline.title'), actions);
}

export function PipelineScreen({ navigation }) {
  const { t } = useTranslation('opportunities');
  const { currency } = useProfile().workspace;
  const [selectedKey, setSelectedKey] = useState();
  const [filters, setFilters] = useState({});
  const [areFiltersVisible, setAreFiltersVisible] = useState(false);
  const stageList = useStageList();
  const { totals, serverQuery } = usePipelineTotals(filters, stageList.records);
  const { owner, period } = useFilterChips(filters, setFilters);
  const menuAction = usePipelineMenu(navigation, filters);

  const chips = [owner, period].filter(Boolean);
  const filterLabels = listActiveFilterLabels(chips);
  const subtitle =
    totals &&
    t('pipeline.summary', {
      amount: formatMoney(totals.open.amount, currency),
      count: totals.open.count,
    });
  const actions = [
    {
      icon: ChartColumn,
      label: t('pipeline.forecast'),
      onPress: () => navigation.navigate(ROUTES.FORECAST),
    },
    {
      icon: SlidersHorizontal,
      label: t('pipeline.filter'),
      color: areFiltersVisible ? 'primary' : 'textPrimary',
      badgeCount: filterLabels.length,
      'aria-expanded': areFiltersVisible,
      onPress: () => setAreFiltersVisible(!areFiltersVisible),
    },
    menuAction,
  ];

  function renderPage(tab) {
    return (
      <PipelinePage
        tab={tab}
        filters={filters}
        serverQuery={serverQuery}
        filterLabels={filterLabels}
        onClearFilters={() => setFilters({})}
      />
    );
  }

  return (
    <Screen title={t('pipeline.title')} subtitle={subtitle} actions={actions}>
      {areFiltersVisible && (
        <ChipRow>
          {chips.map((chip) => (
            <FilterChip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      )}
      {stageList.isLoading || stageList.error ? (
        <ListFallback list={stageList} />
      ) : (
        <TabPager
          tabs={listPipelineTabs(stageList.records, totals)}
          selectedKey={selectedKey}
          onSelect={setSelectedKey}
          renderPage={renderPage}
        />
      )}
    </Screen>
  );
}
