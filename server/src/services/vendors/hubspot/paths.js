const API_VERSION = '2026-09';

export const ACCOUNT_PATH = `/account-info/${API_VERSION}/details`;
export const OWNERS_PATH = `/crm/owners/${API_VERSION}`;
export const CONTACT_PROPERTIES_PATH = `/crm/properties/${API_VERSION}/contacts`;
export const PIPELINES_PATH = `/crm/pipelines/${API_VERSION}/deals`;

export function buildObjectsPath(objectType) {
  return `/crm/objects/${API_VERSION}/${objectType}`;
}

export function buildAssociationsPath(fromType, toType) {
  return `/crm/associations/${API_VERSION}/${fromType}/${toType}`;
}
