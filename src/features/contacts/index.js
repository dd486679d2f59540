export const contactsFeature = { name: 'contacts' };
