import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { EmptyState, ListGroup, ListItem, SectionTitle, Typography } from '../../../design-system';
import { formatMoney } from '../../../utils/money';
import { formatRate } from '../../../utils/numbers';
import { getMonthRange } from '../../opportunities/closePeriods';
import {
  FORECAST_STATUSES,
  formatForecastMonth,
  hasForecastDeals,
  listRepFigures,
} from '../forecastFigures';
import { ForecastChartCard } from './ForecastChartCard';
import { RepTable } from './RepTable';

function PeriodFigures({ forecast, periodLabel, onOpenDeals }) {
  const { t } = useTranslation('forecast');
  const { currency } = useProfile().workspace;
  const { totalAmount, wonAmount, winRate, openCount, wonCount, lostCount } = forecast;
  const repFigures = forecast.repForecasts.filter(hasForecastDeals);

  return (
    <>
      <SectionTitle title={periodLabel} />
      <ListGroup>
        <ListItem
          icon={CalendarRange}
          title={t('periodTotal')}
          description={t('wonAndOpen', {
            amount: formatMoney(wonAmount, currency),
            count: openCount,
          })}
          trailing={<Typography variant="amount">{formatMoney(totalAmount, currency)}</Typography>}
          onPress={() => onOpenDeals({})}
        />
        <ListItem
          icon={Trophy}
          tone="success"
          title={t('winRate')}
          description={t('wonAndLost', { wonCount, lostCount })}
          trailing={<Typography variant="amount">{formatRate(winRate)}</Typography>}
          onPress={() => onOpenDeals({ status: ['won', 'lost'] })}
        />
      </ListGroup>
      {repFigures.length > 1 && (
        <RepTable periodLabel={periodLabel} repFigures={repFigures} onOpenDeals={onOpenDeals} />
      )}
    </>
  );
}

/** Every figure opens the opportunities that match the forecast's `filters` and add up to it. */
export function ForecastReport({ forecast, filters, periodLabel, selectedMonth, onSelectMonth }) {
  const { t } = useTranslation('forecast');
  const navigation = useNavigation();
  const { months, repForecasts } = forecast;
  const selectedIndex = Math.max(
    0,
    months.findIndex((figures) => figures.month === selectedMonth),
  );
  const { month } = months[selectedIndex];
  const monthLabel = formatForecastMonth(month);
  const repFigures = listRepFigures(forecast, month);

  function openDeals(title, extraFilters) {
    navigation.navigate(ROUTES.OPPORTUNITIES, {
      title,
      filters: { ...filters, status: FORECAST_STATUSES, ...extraFilters },
    });
  }

  function openMonth(openedMonth, extraFilters) {
    onSelectMonth(openedMonth);
    openDeals(t('dealsTitle', { period: formatForecastMonth(openedMonth) }), {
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
      <RepTable
        periodLabel={monthLabel}
        repFigures={repFigures}
        onOpenDeals={(extraFilters) => openMonth(month, extraFilters)}
      >
        {repFigures.length === 0 && (
          <ListItem
            icon={CalendarX}
            tone="neutral"
            title={t('noDealsTitle', { month: monthLabel })}
            description={t('noDealsMessage')}
          />
        )}
      </RepTable>
      <PeriodFigures
        forecast={forecast}
        periodLabel={periodLabel}
        onOpenDeals={(extraFilters) => openDeals(periodLabel, extraFilters)}
      />
    </>
  );
}
