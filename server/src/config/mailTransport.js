import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const GREETING_TIMEOUT_MS = 30_000;

// RFC 5321, section 4.5.3.2.6, gives a relay 10 minutes to acknowledge a message. A client that
// gives up earlier sends the message twice.
const SOCKET_TIMEOUT_MS = 600_000;

export const CAMPAIGN_CONNECTION_COUNT = 32;

const COMMON_OPTIONS = {
  connectionTimeout: CONNECTION_TIMEOUT_MS,
  greetingTimeout: GREETING_TIMEOUT_MS,
  socketTimeout: SOCKET_TIMEOUT_MS,
  disableFileAccess: true,
  disableUrlAccess: true,
};

const CAMPAIGN_POOL_OPTIONS = {
  pool: true,
  maxConnections: CAMPAIGN_CONNECTION_COUNT,
  // Each resend after a lost connection can be a duplicate, so the sender alone decides on it.
  maxRequeues: 0,
};

// Replies are threaded by Message-ID, which Postmark replaces without this header.
const MESSAGE_DEFAULTS = { headers: { 'X-PM-KeepID': 'true' } };

/**
 * Campaigns have their own connections to the relay, so that they never delay other mail.
 * @param {string} [heloName] Nodemailer's default on a host without a full name is "[127.0.0.1]",
 *   which Google's relay refuses.
 */
export function createMailTransports(smtpUrl, heloName) {
  const options = { ...COMMON_OPTIONS, url: smtpUrl, name: heloName };
  return {
    mailTransport: nodemailer.createTransport(options, MESSAGE_DEFAULTS),
    campaignTransport: nodemailer.createTransport({ ...options, ...CAMPAIGN_POOL_OPTIONS }),
  };
}
