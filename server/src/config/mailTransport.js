import nodemailer from 'nodemailer';

const CONNECTION_TIMEOUT_MS = 10_000;
const SOCKET_TIMEOUT_MS = 30_000;

const COMMON_OPTIONS = {
  connectionTimeout: CONNECTION_TIMEOUT_MS,
  greetingTimeout: CONNECTION_TIMEOUT_MS,
  socketTimeout: SOCKET_TIMEOUT_MS,
  disableFileAccess: true,
  disableUrlAccess: true,
};

/** Creates the server's mail dependencies for one relay. */
export function createMailTransports(smtpUrl) {
  return { mailTransport: nodemailer.createTransport({ ...COMMON_OPTIONS, url: smtpUrl }) };
}
