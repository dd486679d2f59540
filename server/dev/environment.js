const DEFAULT_PORT = '4000';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tercet_dev';

/** Sets each unset variable. Call it before importing src/, which reads settings on import. */
export function applyDevEnvironment() {
  const port = process.env.PORT ?? DEFAULT_PORT;
  const defaults = {
    DATABASE_URL: DEFAULT_DATABASE_URL,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    DEV_TOOLS_PORT: '4001',
    INBOUND_SMTP_PORT: '2525',
    JWT_SECRET: 'a'.repeat(64),
    ENCRYPTION_KEY: 'b'.repeat(64),
    MAIL_DOMAIN: 'mail.tercet.example',
    WEBHOOK_ALLOWED_ADDRESSES: '127.0.0.1',
    LOG_LEVEL: 'warn',
  };

  for (const [name, value] of Object.entries(defaults)) {
    process.env[name] ??= value;
  }
}
