import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePermission } from '../../../api/sessionHooks';
import {
  Divider,
  RecordFallbackScreen,
  Screen,
  spacing,
  SyncMarker,
  useWindowSize,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { CustomerCard } from '../components/CustomerCard';
import { PresenceBanner } from '../components/PresenceBanner';
import { TicketChips } from '../components/TicketChips';
import { TicketComposer } from '../components/TicketComposer';
import { TicketThread } from '../components/TicketThread';
import { formatTicketNumber } from '../ticketPresentation';
import { useReadReceipt } from '../useReadReceipt';
import { useTicketHeaderActions } from '../useTicketHeaderActions';

function TicketDetail({ ticket }) {
  const { t } = useTranslation('tickets');
  const canAddNote = usePermission('tickets.addNote');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const { isShort } = useWindowSize();
  const headerActions = useTicketHeaderActions(ticket);
  const { record: contact } = useRecord('contacts', ticket.contactId);
  const summary = [formatTicketNumber(ticket), t(`types.${ticket.type}`), ...ticket.tags];
  useReadReceipt(ticket);

  // In a short window, it scrolls with the thread.
  const customerCard = <CustomerCard ticket={ticket} contact={contact} />;

  return (
    <Screen
      title={ticket.subject}
      subtitle={
        ticket.syncStatus ? <SyncMarker record={ticket} /> : summary.filter(Boolean).join(' · ')
      }
      actions={headerActions}
      footer={canAddNote && <TicketComposer ticket={ticket} contact={contact} />}
    >
      {/* With the keyboard open, a small phone has room only for the thread. */}
      <View style={isKeyboardVisible && styles.hidden}>
        <TicketChips ticket={ticket} />
        {!isShort && <View style={styles.customer}>{customerCard}</View>}
      </View>
      <Divider />
      <TicketThread ticket={ticket} contact={contact} header={isShort && customerCard} />
      <PresenceBanner ticketId={ticket.id} />
    </Screen>
  );
}

/** The id of a merged ticket opens its survivor. */
export function TicketDetailScreen({ route }) {
  const { t } = useTranslation('tickets');
  const { id } = route.params;
  const mergeEvent = useCachedRecords('activities').find(({ event }) => event?.duplicateId === id);
  const query = useRecord('tickets', mergeEvent?.parentId ?? id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('ticket')} query={query} />;
  }
  return <TicketDetail key={query.record.id} ticket={query.record} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  customer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
