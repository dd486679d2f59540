import { expect } from '@playwright/test';
import { listMails } from './apiClient.mjs';

/** Delivers a message, given as nodemailer options, to the server's SMTP listener. */
export async function sendInboundMail(message) {
  const response = await fetch(`${process.env.E2E_DEV_TOOLS_URL}/mail/inbound`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(message),
  });
  if (!response.ok) {
    throw new Error(`POST /mail/inbound returned ${response.status}: ${await response.text()}`);
  }
}

/** Waits for the first mail to that address, and returns it. */
export async function waitForMail(recipientAddress) {
  await expect.poll(() => listMails(recipientAddress)).not.toHaveLength(0);
  const [mail] = await listMails(recipientAddress);
  return mail;
}

/** Publishes records, such as `{ TXT: ['v=spf1 -all'] }`, on the server's loopback DNS server. */
export async function publishDnsRecords(name, records) {
  await fetch(`${process.env.E2E_DEV_TOOLS_URL}/dns/${name}`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(records),
  });
}
