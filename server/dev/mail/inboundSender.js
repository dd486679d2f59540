import nodemailer from 'nodemailer';
import { settings } from '../../src/config/settings.js';

const transport = nodemailer.createTransport({
  host: settings.host,
  port: settings.inboundSmtpPort,
  disableFileAccess: true,
  disableUrlAccess: true,
});

/**
 * Delivers a message to this server's own SMTP listener, as a customer's mail server does.
 * @param {import('nodemailer').SendMailOptions} message
 */
export function sendInboundMail(message) {
  return transport.sendMail(message);
}
