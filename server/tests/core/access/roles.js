export const ROLES = ['admin', 'manager', 'rep', 'agent', 'marketer'];

export const ADMIN = ['admin'];
export const MANAGERS = ['admin', 'manager'];
export const SALES = ['admin', 'manager', 'rep'];
export const SUPPORT = ['admin', 'agent'];
export const MARKETING = ['admin', 'marketer'];

export const LEAD_READERS = [...SALES, 'marketer'];
export const CONTACT_EDITORS = [...SALES, 'agent'];
export const SUPPORT_READERS = [...SUPPORT, 'manager'];
export const MARKETING_READERS = [...MARKETING, 'manager'];

/** Returns `{ [role]: await getValue(role) }`. */
export async function mapRoles(getValue) {
  const entries = ROLES.map(async (role) => [role, await getValue(role)]);
  return Object.fromEntries(await Promise.all(entries));
}
