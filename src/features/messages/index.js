export const messagesFeature = { name: 'messages' };
