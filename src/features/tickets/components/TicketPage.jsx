import CheckCheck from 'lucide-react-native/icons/check-check';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { EmptyState, NoMatchesState, RecordList, useDialogs } from '../../../design-system';
import { useCachedRecords, useRecordList } from '../../../sync/useRecordList';
import { ForwardingInstructions } from '../../settings/components/ForwardingInstructions';
import { buildTabFilters } from '../ticketTabs';
import { TicketRow } from './TicketRow';

function NoTicketsState({ tabKey, addAction }) {
  const { t } = useTranslation('tickets');
  const { showSheet } = useDialogs();
  const hasOtherTickets = useCachedRecords('tickets').length > 0;
  const variant = hasOtherTickets ? tabKey : 'all';
  const forwardingAction = {
    label: t('list.setUpForwarding'),
    onPress: () => showSheet(ForwardingInstructions, { title: t('list.setUpForwarding') }),
  };

  return (
    <EmptyState
      icon={hasOtherTickets ? CheckCheck : LifeBuoy}
      title={t(`empty.${variant}.title`)}
      message={t(`empty.${variant}.message`)}
      action={!hasOtherTickets && addAction}
      secondaryAction={addAction && !hasOtherTickets && forwardingAction}
    />
  );
}

/** One tab of the ticket list. `controls` is the result of useListControls. */
export function TicketPage({ tab, controls, addAction }) {
  const { filters, filterLabels, selection, clearFilters } = controls;
  const list = useRecordList('tickets', { ...filters, ...buildTabFilters(tab, filters) });

  const emptyState =
    filterLabels.length > 0 ? (
      <NoMatchesState filterLabels={filterLabels} onClear={clearFilters} />
    ) : (
      <NoTicketsState tabKey={tab.key} addAction={addAction} />
    );

  return (
    <RecordList
      list={list}
      emptyState={emptyState}
      scrollResetKey={JSON.stringify(filters)}
      renderItem={({ item }) => (
        <TicketRow ticket={item} showsStatus={!tab.status} {...selection.getRowProps(item)} />
      )}
    />
  );
}
