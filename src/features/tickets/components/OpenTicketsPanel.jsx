import { useTranslation } from 'react-i18next';
import { HeroPanel } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { UNRESOLVED_STATUSES } from '../ticketRules';

/** `buildListHandler(filters)` returns a press handler, or undefined without access to the list. */
export function OpenTicketsPanel({ metrics: { openCount, statusCounts }, buildListHandler }) {
  const { t } = useTranslation('tickets');

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.openTickets'),
        value: formatNumber(openCount),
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
