import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { DetailSections } from '../../../core/recordDetail/DetailSections';
import * as ROUTES from '../../../core/routes';
import { TimelineList } from '../../../core/timeline/TimelineList';
import {
  RecordFallbackScreen,
  Screen,
  ScrollContent,
  SectionTitle,
  Typography,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { TicketFields } from '../components/TicketFields';
import { formatTicketNumber } from '../ticketPresentation';

/** System entries, such as workflow runs and conflict notes. Most tickets have none. */
function TicketHistory({ ticketId }) {
  const { t } = useTranslation('tickets');
  const list = useRecordList('activities', {
    parentType: 'ticket',
    parentId: ticketId,
    excludedKind: 'task',
  });

  if (list.records.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t('info.history')} />
      <TimelineList list={list} parentId={ticketId} />
    </>
  );
}

export function TicketInfoScreen({ navigation, route }) {
  const { t } = useTranslation('tickets');
  const { id } = route.params;
  const query = useRecord('tickets', id);
  const editAction = usePermission('tickets.edit') && {
    icon: Pencil,
    label: t('editor.editTitle'),
    onPress: () => navigation.navigate(ROUTES.TICKET_FORM, { id }),
  };

  const ticket = query.record;
  if (!ticket) {
    return <RecordFallbackScreen query={query} />;
  }
  return (
    <Screen
      title={t('commands.showInfo')}
      subtitle={formatTicketNumber(ticket)}
      actions={[editAction]}
    >
      <ScrollContent onRefresh={query.refresh}>
        <Typography selectable variant="title">
          {ticket.subject}
        </Typography>
        <DetailSections parentType="ticket" record={ticket} />
        <TicketFields ticket={ticket} />
        <TicketHistory ticketId={id} />
      </ScrollContent>
    </Screen>
  );
}
