import Joi from 'joi';

/**
 * One vendor's addresses and app credentials, handed to the server in `dependencies.vendors`.
 * @typedef {object} VendorSettings
 * @property {string} [clientId] Absent when the operator has not configured the vendor.
 * @property {string} [clientSecret]
 * @property {string} authorizeUrl
 * @property {string} tokenUrl
 * @property {string} [apiUrl]
 * @property {RegExp} [apiOriginPattern] The origins that the vendor may name as an account's API.
 * @property {string} [verifyToken] Meta's webhook handshake secret.
 * @property {string} [apiVersion] LinkedIn's version header.
 */

const META_API_VERSION = 'v26.0';

const optionalText = Joi.string().empty('');

const environmentSchema = Joi.object({
  SALESFORCE_LOGIN_URL: optionalText
    .uri({ scheme: 'https' })
    .replace(/\/+$/, '')
    .default('https://login.salesforce.com'),
  META_VERIFY_TOKEN: optionalText,
  LINKEDIN_API_VERSION: optionalText.pattern(/^\d{6}$/).default('202611'),
})
  .pattern(/^(SALESFORCE|HUBSPOT|PIPEDRIVE|META|LINKEDIN)_CLIENT_(ID|SECRET)$/, optionalText)
  .and('SALESFORCE_CLIENT_ID', 'SALESFORCE_CLIENT_SECRET')
  .and('HUBSPOT_CLIENT_ID', 'HUBSPOT_CLIENT_SECRET')
  .and('PIPEDRIVE_CLIENT_ID', 'PIPEDRIVE_CLIENT_SECRET')
  .and('META_CLIENT_ID', 'META_CLIENT_SECRET', 'META_VERIFY_TOKEN')
  .and('LINKEDIN_CLIENT_ID', 'LINKEDIN_CLIENT_SECRET')
  .unknown();

/** @returns {Record<string, VendorSettings>} The settings by provider. */
export function readVendorSettings(environment) {
  const { value: variables, error } = environmentSchema.validate(environment, {
    abortEarly: false,
  });
  if (error) {
    throw new Error(`Invalid vendor environment variables: ${error.message}`);
  }

  return {
    salesforce: {
      clientId: variables.SALESFORCE_CLIENT_ID,
      clientSecret: variables.SALESFORCE_CLIENT_SECRET,
      authorizeUrl: `${variables.SALESFORCE_LOGIN_URL}/services/oauth2/authorize`,
      tokenUrl: `${variables.SALESFORCE_LOGIN_URL}/services/oauth2/token`,
      apiOriginPattern: /^https:\/\/([a-z0-9-]+\.)+salesforce\.com$/,
    },
    hubspot: {
      clientId: variables.HUBSPOT_CLIENT_ID,
      clientSecret: variables.HUBSPOT_CLIENT_SECRET,
      authorizeUrl: 'https://app.hubspot.com/oauth/authorize',
      tokenUrl: 'https://api.hubapi.com/oauth/2026-09/token',
      apiUrl: 'https://api.hubapi.com',
    },
    pipedrive: {
      clientId: variables.PIPEDRIVE_CLIENT_ID,
      clientSecret: variables.PIPEDRIVE_CLIENT_SECRET,
      authorizeUrl: 'https://oauth.pipedrive.com/oauth/authorize',
      tokenUrl: 'https://oauth.pipedrive.com/oauth/token',
      apiUrl: 'https://api.pipedrive.com',
      apiOriginPattern: /^https:\/\/[a-z0-9-]+\.pipedrive\.com$/,
    },
    meta: {
      clientId: variables.META_CLIENT_ID,
      clientSecret: variables.META_CLIENT_SECRET,
      verifyToken: variables.META_VERIFY_TOKEN,
      authorizeUrl: `https://www.facebook.com/${META_API_VERSION}/dialog/oauth`,
      tokenUrl: `https://graph.facebook.com/${META_API_VERSION}/oauth/access_token`,
      apiUrl: `https://graph.facebook.com/${META_API_VERSION}`,
    },
    linkedin: {
      clientId: variables.LINKEDIN_CLIENT_ID,
      clientSecret: variables.LINKEDIN_CLIENT_SECRET,
      apiVersion: variables.LINKEDIN_API_VERSION,
      authorizeUrl: 'https://www.linkedin.com/oauth/v2/authorization',
      tokenUrl: 'https://www.linkedin.com/oauth/v2/accessToken',
      apiUrl: 'https://api.linkedin.com/rest',
      apiOriginPattern: /^https:\/\/(api|www)\.linkedin\.com$/,
    },
  };
}
