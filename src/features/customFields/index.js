export const customFieldsFeature = { name: 'customFields' };
