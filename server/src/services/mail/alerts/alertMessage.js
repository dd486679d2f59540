import { isNil, omitBy, pick } from 'es-toolkit';
import { settings } from '../../../config/settings.js';
import { renderMailHtml } from '../../../views/render.js';
import { buildProductSender } from '../outgoing/senders.js';

const MAX_LISTED_ALERT_COUNT = 20;
const LINK_FIELDS = ['workspaceId', 'id', 'kind', 'parentType', 'parentId'];
const CLOSING = 'To choose which alerts are emailed, open Notification settings in Tercet.';

/** Has each value of the contract's EmailedNotificationKind. */
export const ALERT_LABEL_BY_KIND = {
  lead_assigned: 'New lead for you',
  opportunity_assigned: 'New deal for you',
  ticket_assigned: 'New ticket for you',
  task_assigned: 'New task for you',
  leads_assigned: 'Assigned to you',
  contacts_assigned: 'Assigned to you',
  companies_assigned: 'Assigned to you',
  opportunities_assigned: 'Assigned to you',
  tickets_assigned: 'Assigned to you',
  records_reassigned: 'You took over a teammate’s records',
  email_replied: 'Reply to your email',
  quote_accepted: 'Your quote was accepted',
  quote_declined: 'Your quote was declined',
  ticket_replied: 'Customer replied',
  ticket_unassigned: 'Ticket needs an agent',
  ticket_rated_low: 'Customer gave a low rating',
  mentioned: 'You were mentioned',
  email_failed: 'Email not delivered',
  campaign_failed: 'Campaign not sent to everyone',
  campaign_paused: 'Your campaign was paused',
  campaigns_paused: 'Campaigns paused after bounces or spam reports',
  workflow_disabled: 'Workflow switched off, because something it uses is gone',
  domain_refused: 'Email domain not accepted',
  domain_unverified: 'Email domain record missing',
  post_changed: 'Your scheduled post was changed',
  sequence_stopped: 'A sequence could not continue',
  workflow_alert: 'Workflow alert',
  workflow_failed: 'A workflow action failed',
  webhook_failing: 'Webhook deliveries are failing',
  webhook_disabled: 'Webhook paused after failures',
  plan_ended: 'Your paid plan has ended',
  post_failed: 'Your post ran into a problem',
  integration_reconnect_required: 'Reconnect to keep syncing',
  social_reconnect_required: 'Reconnect your page',
};

/** Returns the query string by which the app finds a notification's record. */
export function buildAlertQuery(notification) {
  return new URLSearchParams(omitBy(pick(notification, LINK_FIELDS), isNil)).toString();
}

/** Mail apps remove links with the app's own scheme, so each link goes through a page. */
export function buildAlertMessage(recipientAddress, notifications) {
  const alerts = notifications.slice(0, MAX_LISTED_ALERT_COUNT).map((notification) => ({
    label: ALERT_LABEL_BY_KIND[notification.kind],
    title: notification.title,
    workspaceName: notification.workspaceName,
    url: `${settings.publicUrl}/public/open?${buildAlertQuery(notification)}`,
  }));
  const subject =
    alerts.length === 1
      ? `${alerts[0].label}: ${alerts[0].title}`
      : `${notifications.length} unread alerts in Tercet`;
  const unlistedCount = notifications.length - alerts.length;
  const closing = unlistedCount > 0 ? `And ${unlistedCount} more in the app. ${CLOSING}` : CLOSING;
  const paragraphs = alerts.map(({ label, title, url }) => `${label}: ${title}\n${url}`);
  const sender = buildProductSender();

  return {
    from: sender,
    to: recipientAddress,
    subject,
    text: [...paragraphs, closing].join('\n\n'),
    html: renderMailHtml('alertMail', { subject, senderName: sender.name, alerts, closing }),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}
