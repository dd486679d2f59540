import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { usePermission } from '../../../api/sessionHooks';
import { Divider, RecordFallbackScreen, Screen, spacing, SyncMarker } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { CustomerCard } from '../components/CustomerCard';
import { TicketChips } from '../components/TicketChips';
import { TicketComposer } from '../components/TicketComposer';
import { TicketThread } from '../components/TicketThread';
import { formatTicketNumber } from '../ticketPresentation';
import { useTicketHeaderActions } from '../useTicketHeaderActions';

function TicketDetail({ ticket }) {
  const { t } = useTranslation('tickets');
  const canEdit = usePermission('tickets.edit');
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const headerActions = useTicketHeaderActions(ticket);
  const { record: contact } = useRecord('contacts', ticket.contactId);
  const summary = [formatTicketNumber(ticket), t(`types.${ticket.type}`), ...ticket.tags];

  return (
    <Screen
      title={ticket.subject}
      subtitle={
        ticket.syncStatus ? <SyncMarker record={ticket} /> : summary.filter(Boolean).join(' · ')
      }
      actions={headerActions}
      footer={canEdit && <TicketComposer ticket={ticket} contact={contact} />}
    >
      {/* With the keyboard open, a small phone has room only for the thread. */}
      <View style={isKeyboardVisible && styles.hidden}>
        <TicketChips ticket={ticket} />
        <View style={styles.customer}>
          <CustomerCard ticket={ticket} contact={contact} />
        </View>
      </View>
      <Divider />
      <TicketThread ticket={ticket} contact={contact} />
    </Screen>
  );
}

export function TicketDetailScreen({ route }) {
  const { t } = useTranslation('tickets');
  const query = useRecord('tickets', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen title={t('ticket')} query={query} />;
  }
  return <TicketDetail key={query.record.id} ticket={query.record} />;
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  customer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
