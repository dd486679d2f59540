import { useTranslation } from 'react-i18next';
import { HeroPanel } from '../../../design-system';
import { formatNumber } from '../../../utils/numbers';
import { UNRESOLVED_STATUSES } from '../ticketRules';

/** `buildListOpener(filters)` returns a press handler, or undefined without access to the list. */
export function OpenTicketsPanel({ figures: { openCount, statusCounts }, buildListOpener }) {
  const { t } = useTranslation('tickets');

  return (
    <HeroPanel
      headline={{
        label: t('dashboard.openTickets'),
        value: formatNumber(openCount),
        onPress: buildListOpener({ unresolved: true }),
      }}
      figures={UNRESOLVED_STATUSES.map((status) => ({
        label: t(`statuses.${status}`),
        value: formatNumber(statusCounts[status]),
        onPress: buildListOpener({ status }),
      }))}
    />
  );
}
