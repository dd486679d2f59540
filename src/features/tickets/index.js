export const ticketsFeature = { name: 'tickets' };
