/** The `permissions` of an entity that marketers edit and managers read. */
export const MARKETING_PERMISSIONS = {
  read: 'marketing.read',
  create: 'marketing.edit',
  update: 'marketing.edit',
  delete: 'marketing.edit',
};
