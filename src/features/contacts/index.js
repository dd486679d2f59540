import strings from './strings.json';

export const contactsFeature = { name: 'contacts', strings };
