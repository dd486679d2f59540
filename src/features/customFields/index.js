import strings from './strings.json';

export const customFieldsFeature = { name: 'customFields', strings };
