import { useTranslation } from 'react-i18next';
import { describeHeadlineTrend } from '../../../core/headlineTrend';
import { HeroPanel } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { UNRESOLVED_STATUSES } from '../ticketRules';

/** `buildListHandler(filters)` returns a press handler, or undefined without access to the list. */
export function OpenTicketsPanel({
  metrics: { openCount, openTrend, statusCounts },
  buildListHandler,
}) {
  const { t } = useTranslation('tickets');

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.openTickets'),
        value: formatNumber(openCount),
        ...describeHeadlineTrend(openTrend, 'change.sinceWeek'),
        onPress: buildListHandler({ unresolved: true }),
      }}
      metrics={UNRESOLVED_STATUSES.map((status) => ({
        label: t(`statuses.${status}`),
        value: formatNumber(statusCounts[status]),
        onPress: buildListHandler({ status }),
      }))}
    />
  );
}
