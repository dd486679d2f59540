import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  getRequiredMessage,
  tagsRule,
} from '../../api/validation';
import { customFieldsRule } from '../customFields/customFieldValues';

const ticketResolver = yupResolver(
  object({
    subject: buildRequiredTextRule('TicketFields.subject').trim(),
    contactId: string().required(getRequiredMessage),
    note: buildOptionalTextRule('LongText'),
    tags: tagsRule,
    customFields: customFieldsRule,
  }),
);

/** @param {Partial<import('../../api/schema').components['schemas']['Ticket']>} ticket */
export function useTicketForm(ticket) {
  return useForm({
    resolver: ticketResolver,
    defaultValues: {
      subject: ticket.subject ?? '',
      contactId: ticket.contactId ?? null,
      note: '',
      type: ticket.type ?? 'inquiry',
      priority: ticket.priority ?? 'normal',
      assigneeId: ticket.assigneeId ?? null,
      tags: ticket.tags ?? [],
      customFields: ticket.customFields ?? {},
    },
  });
}
