import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import { Chip, ChipRow, Pill, useDialogs } from '../../../design-system';
import { isTicketOverdue } from '../../../lists/ticketLists';
import { formatInstant } from '../../../utils/dates';
import { abbreviateName } from '../../../utils/names';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import {
  describeDueTime,
  listPriorityOptions,
  listStatusOptions,
  listTypeOptions,
  PRIORITY_TONES,
  STATUS_TONES,
} from '../ticketPresentation';
import { useAssigneeOptions } from '../useAssigneeOptions';
import { useTicketActions } from '../useTicketActions';

function FieldChip({ ticket, field, label, tone, options }) {
  const { t } = useTranslation('tickets');
  const canEdit = usePermission(field === 'assigneeId' ? 'tickets.assign' : 'tickets.edit');
  const { chooseOption } = useDialogs();
  const { changeStatus, changeFields } = useTicketActions(ticket);
  const title = t(`fields.${field}`);

  async function openChoices() {
    const option = await chooseOption({ title, options, selectedValue: ticket[field] });
    if (!option || option.value === ticket[field]) {
      return;
    }
    await (field === 'status'
      ? changeStatus(option.value)
      : changeFields({ [field]: option.value }));
  }

  return (
    <Chip
      label={label}
      aria-label={`${title}: ${label}`}
      tone={tone}
      isSelected={Boolean(tone)}
      trailingIcon={canEdit ? ChevronDown : undefined}
      disabled={!canEdit}
      onPress={openChoices}
    />
  );
}

/** Status, priority, assignee and type. Each opens its choices for a member who may edit. */
export function TicketChips({ ticket }) {
  const { t } = useTranslation('tickets');
  const { workspace } = useProfile();
  const currentTime = useCurrentTime();
  const assignee = useMember(ticket.assigneeId);
  const assigneeOptions = useAssigneeOptions();
  const { status, priority, type, firstReplyDueAt } = ticket;
  const awaitsFirstReply =
    Boolean(firstReplyDueAt) && !ticket.firstResponseAt && status !== 'resolved';
  const dueLabel = status !== 'resolved' && describeDueTime(ticket, currentTime).label;

  return (
    <ChipRow>
      <FieldChip
        ticket={ticket}
        field="status"
        label={t(`statuses.${status}`)}
        tone={STATUS_TONES[status]}
        options={listStatusOptions(status)}
      />
      {awaitsFirstReply && (
        <Pill
          icon={Clock}
          tone={Date.parse(firstReplyDueAt) < currentTime ? 'danger' : 'warning'}
          label={t('due.firstReply', { time: formatInstant(firstReplyDueAt) })}
          style={styles.pill}
        />
      )}
      <FieldChip
        ticket={ticket}
        field="priority"
        label={[t(`priorities.${priority}`), dueLabel].filter(Boolean).join(' · ')}
        tone={isTicketOverdue(ticket, currentTime) ? 'danger' : PRIORITY_TONES[priority]}
        options={listPriorityOptions(workspace)}
      />
      <FieldChip
        ticket={ticket}
        field="assigneeId"
        label={assignee ? abbreviateName(assignee.displayName) : t('unassigned')}
        options={assigneeOptions}
      />
      <FieldChip
        ticket={ticket}
        field="type"
        label={t(`types.${type}`)}
        options={listTypeOptions()}
      />
    </ChipRow>
  );
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center' } });
