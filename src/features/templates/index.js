export const templatesFeature = { name: 'templates' };
