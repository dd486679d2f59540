import Joi from 'joi';

const secretSchema = Joi.string().hex().length(64).required();
const rateSchema = Joi.number().integer().min(1);
const countSchema = Joi.number().integer().min(0);

const planSchema = Joi.object({
  members: countSchema.min(1),
  storageMb: countSchema,
  monthlyCampaignMails: countSchema,
}).required();
const planLimitsSchema = Joi.object({ free: planSchema, team: planSchema, business: planSchema });
const addressListSchema = Joi.array().items(Joi.string().trim().ip({ cidr: 'forbidden' }));

/** For an optional variable whose text `parseText` converts to a value of `valueSchema`. */
function buildParsedSchema(parseText, valueSchema) {
  return Joi.string()
    .empty('')
    .custom((text) => {
      const { value, error } = valueSchema.validate(parseText(text));
      if (error) {
        throw error;
      }
      return value;
    });
}

const environmentSchema = Joi.object({
  DATABASE_URL: Joi.string().required(),
  // Import batches and a campaign hold up to five connections while each waits for one more.
  DATABASE_POOL_SIZE: Joi.number().integer().min(6).default(10),
  DATABASE_TIMEOUT_SECONDS: Joi.number().integer().min(30).max(3600).default(60),
  PROCESS_ROLE: Joi.string().valid('all', 'api', 'worker').default('all'),
  HOST: Joi.string().required(),
  PORT: Joi.number().port().required(),
  METRICS_HOST: Joi.string().empty('').default('127.0.0.1'),
  METRICS_PORT: Joi.number().port().empty('').invalid(Joi.ref('PORT')),
  PUBLIC_URL: Joi.string()
    .uri({ scheme: ['http', 'https'] })
    .replace(/\/+$/, '')
    .required(),
  TRUSTED_PROXY_COUNT: Joi.number().integer().min(0).default(0),
  JWT_SECRET: secretSchema,
  ENCRYPTION_KEY: secretSchema,
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .required(),
  MAIL_DOMAIN: Joi.string().hostname().lowercase().required(),
  INBOUND_SMTP_PORT: Joi.number().port().required(),
  INBOUND_SMTP_CERT_FILE: Joi.string().empty(''),
  INBOUND_SMTP_KEY_FILE: Joi.string().empty(''),
  DNS_SERVERS: Joi.string().empty(''),
  WEBHOOK_ALLOWED_ADDRESSES: buildParsedSchema((text) => text.split(','), addressListSchema),
  STORAGE_LIMIT_MB: countSchema.default(102_400),
  UNVERIFIED_STORAGE_LIMIT_MB: countSchema.default(100),
  PLAN_LIMITS: buildParsedSchema(JSON.parse, planLimitsSchema),
  STORE_APP_ID: Joi.string().default('com.tercet.crm'),
  APP_STORE_ROOT_CERT_FILE: Joi.string().empty(''),
  PLAY_LICENSE_KEY: Joi.string().empty(''),
  PLAY_SERVICE_ACCOUNT_FILE: Joi.string().empty(''),
  CAMPAIGN_SEND_RATE: rateSchema.default(1000),
  AUTH_RATE_LIMIT: rateSchema.default(30),
  PUBLIC_RATE_LIMIT: rateSchema.default(60),
  API_RATE_LIMIT: rateSchema.default(3000),
  MAIL_DAILY_LIMIT: rateSchema.default(250_000),
  NEW_WORKSPACE_MAIL_LIMIT: rateSchema.default(5000),
  FORM_MAIL_DAILY_LIMIT: rateSchema.default(2000),
  FORM_MAIL_CLIENT_LIMIT: rateSchema.default(20),
  UNVERIFIED_MAIL_LIMIT: rateSchema.default(100),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
})
  .and('INBOUND_SMTP_CERT_FILE', 'INBOUND_SMTP_KEY_FILE')
  .and('PLAY_LICENSE_KEY', 'PLAY_SERVICE_ACCOUNT_FILE')
  .label('environment')
  .unknown();

export function readSettings(environment) {
  const { value: variables, error } = environmentSchema.validate(environment, {
    abortEarly: false,
  });
  if (error) {
    // Joi's error object holds the whole environment, secrets included; keep only its message.
    throw new Error(`Invalid environment variables: ${error.message}`);
  }

  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    databaseTimeoutMs: variables.DATABASE_TIMEOUT_SECONDS * 1000,
    processRole: variables.PROCESS_ROLE,
    host: variables.HOST,
    port: variables.PORT,
    metricsHost: variables.METRICS_HOST,
    metricsPort: variables.METRICS_PORT,
    publicUrl: variables.PUBLIC_URL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    jwtSecret: variables.JWT_SECRET,
    encryptionKey: variables.ENCRYPTION_KEY,
    smtpUrl: variables.SMTP_URL,
    mailDomain: variables.MAIL_DOMAIN,
    inboundSmtpPort: variables.INBOUND_SMTP_PORT,
    inboundSmtpCertFile: variables.INBOUND_SMTP_CERT_FILE,
    inboundSmtpKeyFile: variables.INBOUND_SMTP_KEY_FILE,
    dnsServers: variables.DNS_SERVERS?.split(',').map((address) => address.trim()) ?? [],
    webhookAllowedAddresses: variables.WEBHOOK_ALLOWED_ADDRESSES ?? [],
    storageLimitMb: variables.STORAGE_LIMIT_MB,
    unverifiedStorageLimitMb: variables.UNVERIFIED_STORAGE_LIMIT_MB,
    planLimits: variables.PLAN_LIMITS,
    stores: {
      appId: variables.STORE_APP_ID,
      appStoreRootCertFile: variables.APP_STORE_ROOT_CERT_FILE,
      playLicenseKey: variables.PLAY_LICENSE_KEY,
      playServiceAccountFile: variables.PLAY_SERVICE_ACCOUNT_FILE,
    },
    campaignMessagesPerSecond: variables.CAMPAIGN_SEND_RATE,
    authRequestsPerMinute: variables.AUTH_RATE_LIMIT,
    publicRequestsPerMinute: variables.PUBLIC_RATE_LIMIT,
    apiRequestsPerMinute: variables.API_RATE_LIMIT,
    mailsPerDay: variables.MAIL_DAILY_LIMIT,
    newWorkspaceMailsPerDay: variables.NEW_WORKSPACE_MAIL_LIMIT,
    formMailsPerDay: variables.FORM_MAIL_DAILY_LIMIT,
    formMailsPerClientHour: variables.FORM_MAIL_CLIENT_LIMIT,
    unverifiedMailsPerDay: variables.UNVERIFIED_MAIL_LIMIT,
    logLevel: variables.LOG_LEVEL,
  };
}

export const settings = readSettings(process.env);
