import { addHours } from 'date-fns/addHours';
import { renderScreen } from '../../../../dev/testing/renderApp';
import { createSalesWorkspace } from '../../../../dev/testing/salesWorkspace';

export function getInstantInHours(hourCount) {
  return addHours(new Date(), hourCount).toISOString();
}

export async function createSupportWorkspace(options) {
  const workspace = await createSalesWorkspace(options);

  return {
    ...workspace,
    saveTicket: (values) =>
      workspace.saveRecord('tickets', {
        number: 1042,
        subject: 'Pallet arrived damaged',
        contactId: workspace.contact.id,
        status: 'new',
        priority: 'normal',
        type: 'complaint',
        source: 'email',
        assigneeId: null,
        tags: [],
        openedAt: getInstantInHours(-5.5),
        dueAt: getInstantInHours(18.5),
        ...values,
      }),
  };
}

/** Opens a ticket. `saveMessage` adds a message on the server and syncs. */
export async function renderTicket({ role, ...ticketValues } = {}) {
  const workspace = await createSupportWorkspace({ role });
  const ticket = workspace.saveTicket(ticketValues);
  const { syncNow } = await renderScreen(workspace, 'TicketDetail', { id: ticket.id });

  const buildMessage = (values) => ({
    ticketId: ticket.id,
    direction: 'out',
    body: 'Replacements leave today.',
    at: getInstantInHours(0),
    attachments: [],
    ...values,
  });

  async function saveMessage(values) {
    const message = workspace.saveRecord('ticket-messages', buildMessage(values));
    await syncNow();
    return message;
  }

  return { ...workspace, ticket, syncNow, buildMessage, saveMessage };
}
