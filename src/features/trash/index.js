import strings from './strings.json';

export const trashFeature = { name: 'trash', strings };
