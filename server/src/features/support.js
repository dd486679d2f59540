import { ticketsRouter } from '../routes/ticketsRouter.js';
import { templateEntity } from '../services/templates/entities.js';
import { surveyEntity, ticketEntity, ticketMessageEntity } from '../services/tickets/entities.js';

export const supportFeature = {
  entities: [ticketEntity, ticketMessageEntity, surveyEntity, templateEntity],
  workspaceRouters: [ticketsRouter],
};
