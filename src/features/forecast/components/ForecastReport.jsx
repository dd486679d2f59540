import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useMoneyFormat } from '../../../core/money/MoneyFormat';
import * as ROUTES from '../../../core/routes';
import { EmptyState, ListGroup, ListItem, SectionTitle, Typography } from '../../../design-system';
import { formatRate } from '../../../utils/numbers';
import { getMonthRange } from '../../opportunities/closePeriods';
import { TargetCard } from '../../targets/components/TargetCard';
import { useTargetAmount } from '../../targets/hooks';
import {
  FORECAST_STATUSES,
  formatForecastMonth,
  hasForecastOpportunities,
  listRepMetrics,
} from '../forecastMetrics';
import { ForecastChartCard } from './ForecastChartCard';
import { RepTable } from './RepTable';

function PeriodMetrics({ forecast, periodLabel, onOpenOpportunities }) {
  const { t } = useTranslation('forecast');
  const formatAmount = useMoneyFormat();
  const { totalAmount, wonAmount, winRate, openCount, wonCount, lostCount } = forecast;
  const repMetrics = forecast.repForecasts.filter(hasForecastOpportunities);

  return (
    <>
      <SectionTitle title={periodLabel} />
      <ListGroup>
        <ListItem
          icon={CalendarRange}
          title={t('periodTotal')}
          description={t('wonAndOpen', {
            amount: formatAmount(wonAmount),
            count: openCount,
          })}
          trailing={<Typography variant="amount">{formatAmount(totalAmount)}</Typography>}
          onPress={() => onOpenOpportunities({})}
        />
        <ListItem
          icon={Trophy}
          tone="success"
          title={t('winRate')}
          description={t('wonAndLost', { wonCount, lostCount })}
          trailing={<Typography variant="amount">{formatRate(winRate)}</Typography>}
          onPress={() => onOpenOpportunities({ status: ['won', 'lost'] })}
        />
      </ListGroup>
      {repMetrics.length > 1 && (
        <RepTable
          periodLabel={periodLabel}
          repMetrics={repMetrics}
          onOpenOpportunities={onOpenOpportunities}
        />
      )}
    </>
  );
}

/** Every metric opens the opportunities that match the forecast's `filters` and add up to it. */
export function ForecastReport({ forecast, filters, periodLabel, selectedMonth, onSelectMonth }) {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { months, repForecasts } = forecast;
  const selectedIndex = Math.max(
    0,
    months.findIndex((metrics) => metrics.month === selectedMonth),
  );
  const { month } = months[selectedIndex];
  const monthLabel = formatForecastMonth(month);
  const repMetrics = listRepMetrics(forecast, month);
  const targetAmount = useTargetAmount(month, filters.ownerId);

  function openOpportunityList(title, extraFilters) {
    navigation.navigate(ROUTES.OPPORTUNITIES, {
      title,
      filters: { ...filters, status: FORECAST_STATUSES, ...extraFilters },
    });
  }

  function openMonth(openedMonth, extraFilters) {
    onSelectMonth(openedMonth);
    openOpportunityList(t('opportunitiesTitle', { period: formatForecastMonth(openedMonth) }), {
      ...getMonthRange(openedMonth),
      ...extraFilters,
    });
  }

  if (repForecasts.length === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{
          icon: Plus,
          label: t('opportunities:add'),
          onPress: () => navigation.navigate(ROUTES.OPPORTUNITY_FORM),
        }}
      />
    );
  }

  return (
    <>
      <ForecastChartCard
        months={months}
        selectedIndex={selectedIndex}
        onSelectMonth={onSelectMonth}
        onOpenMonth={openMonth}
      />
      {!filters.pipelineId && (
        <TargetCard forecast={months[selectedIndex]} targetAmount={targetAmount} />
      )}
      <RepTable
        periodLabel={monthLabel}
        repMetrics={repMetrics}
        onOpenOpportunities={(extraFilters) => openMonth(month, extraFilters)}
      >
        {repMetrics.length === 0 && (
          <ListItem
            icon={CalendarX}
            tone="neutral"
            title={t('noOpportunitiesTitle', { month: monthLabel })}
            description={t('noOpportunitiesMessage')}
          />
        )}
      </RepTable>
      <PeriodMetrics
        forecast={forecast}
        periodLabel={periodLabel}
        onOpenOpportunities={(extraFilters) => openOpportunityList(periodLabel, extraFilters)}
      />
    </>
  );
}
