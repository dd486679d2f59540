import { memoize } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { renderMailHtml } from '../../../views/render.js';
import { getBrand } from '../../core/brand/brand.js';
import { getGreetingNames } from '../../core/people/personNames.js';
import { blankValuesWithUrls } from '../../core/text/linkText.js';
import { buildMailboxAddress } from '../../mail/mailboxes/mailboxes.js';
import { buildSalesSender, resolveSender } from '../../mail/outgoing/senders.js';
import {
  buildUnsubscribeHeaders,
  buildUnsubscribeUrl,
} from '../../mail/suppressions/unsubscribeLinks.js';
import { compileMailBody } from '../../mail/templates/markdown.js';
import { mergeText } from '../../mail/templates/mergeFields.js';
import { compileMessageSource, encodeHeader } from './messageSource.js';
import { buildClickUrl, buildOpenUrl } from './tracking.js';

const MESSAGE_ID_PATTERN = /^<?campaign-([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})@/;

const SAMPLE_PERSON = { firstName: '', lastName: '', email: '', company: null };

/** Returns undefined for the Message-ID of any other mail. */
export function parseRecipientId(messageId) {
  return MESSAGE_ID_PATTERN.exec(messageId)?.[1];
}

/**
 * Parses the body once, for rendering with each person's values.
 * @returns {(person: object, links: { unsubscribeUrl?: string, openUrl?: string,
 *   rewriteLink?: Function }) => { subject: string, html: string, text: string }}
 */
export function compileCampaignContent(workspace, campaign) {
  const renderBody = compileMailBody(campaign.body, getBrand(workspace));
  const { name: senderName, postalAddress } = workspace;

  return function renderContent(person, { unsubscribeUrl, openUrl, rewriteLink } = {}) {
    const { company, email } = person;
    const personValues = blankValuesWithUrls({ ...getGreetingNames(person), company });
    const mergeValues = { ...personValues, email, workspaceName: senderName };

    const subject = mergeText(campaign.subject, mergeValues);
    const body = renderBody(mergeValues, { rewriteLink });
    const footerLines = [
      senderName,
      postalAddress,
      unsubscribeUrl && `Unsubscribe: ${unsubscribeUrl}`,
    ];
    return {
      subject,
      html: renderMailHtml('campaignMail', {
        subject,
        workspace,
        bodyHtml: body.html,
        postalAddress,
        unsubscribeUrl,
        openUrl,
      }),
      text: `${body.text}\n\n-- \n${footerLines.filter(Boolean).join('\n')}`,
    };
  };
}

export function resolveCampaignSender(context) {
  return resolveSender(context, buildSalesSender(context.workspace));
}

/** Returns Nodemailer's recipient options. Delivery reports go to the envelope sender. */
export function buildAddressOptions(workspace, email) {
  return {
    to: { name: '', address: email },
    envelope: { from: buildMailboxAddress(workspace, 'bounces'), to: [email] },
  };
}

/** Returns a function that builds the tracked Nodemailer message for one recipient. */
export function compileCampaignMessage(workspace, campaign) {
  const renderContent = compileCampaignContent(workspace, campaign);
  const buildMessageSource = compileMessageSource(renderContent(SAMPLE_PERSON));
  const encodeFromHeader = memoize((from) => encodeHeader('From', from));

  return function buildMessage(recipient, { from, replyTo }) {
    const unsubscribeUrl = buildUnsubscribeUrl(workspace.id, recipient.email, recipient.id);
    const { to, envelope } = buildAddressOptions(workspace, recipient.email);
    const content = renderContent(recipient, {
      unsubscribeUrl,
      openUrl: buildOpenUrl(workspace.id, recipient.id),
      rewriteLink: (targetUrl) => buildClickUrl(workspace.id, recipient.id, targetUrl),
    });

    // The id is stable, so that mailboxes can drop a message that is sent again after a crash.
    const messageId = `<campaign-${recipient.id}@${settings.mailDomain}>`;
    const headers = {
      ...(replyTo && { 'Reply-To': replyTo }),
      To: to,
      Subject: content.subject,
      ...buildUnsubscribeHeaders(unsubscribeUrl),
    };
    const headerLines = [
      encodeFromHeader(from),
      ...Object.entries(headers).map(([name, value]) => encodeHeader(name, value)),
      `Message-ID: ${messageId}`,
      'Precedence: bulk',
    ];
    // Without `messageId`, Nodemailer generates a random one that it never sends.
    return { envelope, messageId, raw: buildMessageSource(headerLines, content) };
  };
}
