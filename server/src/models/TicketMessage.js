import { DataTypes } from 'sequelize';
import { defineSyncedModel } from './defineModel.js';
import { MAIL_ATTRIBUTES } from './mailAttributes.js';

export const TicketMessage = defineSyncedModel('TicketMessage', 'ticket_messages', {
  ticketId: DataTypes.UUID,
  body: DataTypes.TEXT,
  at: DataTypes.DATE,
  byMemberId: DataTypes.UUID,
  ...MAIL_ATTRIBUTES,
});
