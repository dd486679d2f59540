import { useNavigation } from '@react-navigation/native';
import { endOfMonth } from 'date-fns/endOfMonth';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useCanOpenScreen } from '../../../core/featureRegistry';
import * as ROUTES from '../../../core/routes';
import { HeroPanel } from '../../../design-system';
import { formatMonth, toCalendarDate, toDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';

function buildForecastFilters(month) {
  return {
    status: 'open,won',
    closeFrom: `${month}-01`,
    closeTo: toCalendarDate(endOfMonth(toDate(month))),
  };
}

/** Each metric opens its opportunities, for a member who may read opportunities. */
export function PipelineHero({ openPipeline, forecast }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { currency } = useProfile().workspace;
  const canOpenList = useCanOpenScreen()(ROUTES.OPPORTUNITIES);

  const buildListHandler = (filters) =>
    canOpenList ? () => navigation.navigate(ROUTES.OPPORTUNITIES, { filters }) : undefined;

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.openPipeline', { count: openPipeline.count }),
        value: formatMoney(openPipeline.amount, currency),
        onPress: buildListHandler({ status: 'open' }),
      }}
      metrics={forecast.map(({ month, totalAmount }) => ({
        label: t('dashboard.forecast', { month: formatMonth(month) }),
        value: formatMoney(totalAmount, currency),
        onPress: buildListHandler(buildForecastFilters(month)),
      }))}
    />
  );
}
