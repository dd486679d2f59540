import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { useMember } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import {
  FormScreen,
  RecordFallbackScreen,
  SelectField,
  TagField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { listTagsByUsage } from '../../../utils/tags';
import { ContactField } from '../../contacts/components/ContactField';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { useTicketForm } from '../ticketForm';
import { listPriorityOptions, listTypeOptions } from '../ticketPresentation';
import { useAssigneeOptions } from '../useAssigneeOptions';
import { useTicketEdits } from '../useTicketEdits';

function TicketEditor({ ticket, contactId }) {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  const { member, workspace } = useProfile();
  const { showSuccess } = useFeedback();
  const { createTicket, updateTicket, addInternalNote } = useTicketEdits();
  const assigneeOptions = useAssigneeOptions();
  const assignee = useMember(ticket?.assigneeId);
  const tickets = useCachedRecords('tickets');
  const usedTags = useMemo(() => listTagsByUsage(tickets), [tickets]);
  const form = useTicketForm(ticket ?? { contactId, assigneeId: member.id });

  async function saveTicket({ note, ...values }) {
    if (ticket) {
      await updateTicket(ticket, values);
      navigation.goBack();
    } else {
      const id = await createTicket(values);
      if (note.trim() !== '') {
        await addInternalNote(id, { body: note });
      }
      navigation.replace(ROUTES.TICKET_DETAIL, { id });
    }
    showSuccess(t('feedback.saved'));
  }

  return (
    <FormScreen
      title={t(ticket ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveTicket}
    >
      <TextField form={form} name="subject" label={t('fields.subject')} />
      <ContactField form={form} name="contactId" label={t('fields.contactId')} />
      {!ticket && (
        <TextField
          form={form}
          name="note"
          kind="multiline"
          label={t('editor.note')}
          hint={t('editor.noteHint')}
        />
      )}
      <SelectField
        form={form}
        name="priority"
        label={t('fields.priority')}
        options={listPriorityOptions(workspace)}
      />
      <SelectField form={form} name="type" label={t('fields.type')} options={listTypeOptions()} />
      <SelectField
        form={form}
        name="assigneeId"
        label={t('fields.assigneeId')}
        // A deactivated assignee is not among the options.
        placeholder={assignee?.displayName}
        options={assigneeOptions}
      />
      <TagField form={form} name="tags" label={t('fields.tags')} suggestions={usedTags} />
      <CustomFieldInputs form={form} entity="tickets" />
    </FormScreen>
  );
}

/** Route parameters: `id`, or the `contactId` of a new ticket. */
export function TicketFormScreen({ route }) {
  const { id, contactId } = route.params ?? {};
  const query = useEditedRecord('tickets', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <TicketEditor ticket={query.record} contactId={contactId} />;
}
