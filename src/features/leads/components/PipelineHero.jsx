import { useNavigation } from '@react-navigation/native';
import { endOfMonth } from 'date-fns/endOfMonth';
import { useTranslation } from 'react-i18next';
import { describeHeadlineTrend } from '../../../core/headlineTrend';
import { useMoneyFormat, useScreenAmounts } from '../../../core/money/MoneyFormat';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { HeroPanel } from '../../../design-system';
import { formatMonth, toCalendarDate, toDate } from '../../../utils/dates';
import { TargetCard } from '../../targets/components/TargetCard';
import { useTargetAmount } from '../../targets/hooks';

function buildForecastFilters(month) {
  return {
    status: 'open,won',
    closeFrom: `${month}-01`,
    closeTo: toCalendarDate(endOfMonth(toDate(month))),
  };
}

/** Each metric opens its opportunities, for a member who may read opportunities. */
function PipelinePanel({ openPipeline, openPipelineTrend, forecast }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const formatAmount = useMoneyFormat();
  const canOpenList = useCanOpenScreen()(ROUTES.OPPORTUNITIES);

  const buildListHandler = (filters) =>
    canOpenList ? () => navigation.navigate(ROUTES.OPPORTUNITIES, { filters }) : undefined;

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.openPipeline', { count: openPipeline.count }),
        value: formatAmount(openPipeline.amount),
        ...describeHeadlineTrend(openPipelineTrend, 'change.sinceWeek'),
        onPress: buildListHandler({ status: 'open' }),
      }}
      metrics={forecast.map(({ month, totalAmount }) => ({
        label: t('dashboard.forecast', { month: formatMonth(month) }),
        value: formatAmount(totalAmount),
        onPress: buildListHandler(buildForecastFilters(month)),
      }))}
    />
  );
}

/** The open pipeline and the forecast, and the month's target when there is one. */
export function PipelineHero({ dashboard }) {
  const { openPipeline, forecast } = dashboard;
  const [currentForecast] = forecast;
  const targetAmount = useTargetAmount(currentForecast?.month);
  const targetAmounts = targetAmount ? [targetAmount, currentForecast.wonAmount] : [];
  const forecastAmounts = forecast.map(({ totalAmount }) => totalAmount);
  useScreenAmounts([openPipeline.amount, ...forecastAmounts, ...targetAmounts]);

  return (
    <>
      <PipelinePanel {...dashboard} />
      {targetAmount && <TargetCard forecast={currentForecast} targetAmount={targetAmount} />}
    </>
  );
}
