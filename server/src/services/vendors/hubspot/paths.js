const API_VERSION = '2026-09';

export const ACCOUNT_PATH = `/account-info/${API_VERSION}/details`;
export const OWNERS_PATH = `/crm/owners/${API_VERSION}`;
export const PIPELINES_PATH = `/crm/pipelines/${API_VERSION}/deals`;
export const CONTACTS_PATH = `/crm/objects/${API_VERSION}/contacts`;
export const DEALS_PATH = `/crm/objects/${API_VERSION}/deals`;
export const DEAL_CONTACTS_PATH = `/crm/associations/${API_VERSION}/deals/contacts`;
