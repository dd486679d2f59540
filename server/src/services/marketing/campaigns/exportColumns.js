import { formatEnumValue } from '../../core/text/spreadsheetText.js';
import { addContactNames } from './recipientNames.js';

export const CAMPAIGN_EXPORT_COLUMNS = {
  Name: (campaign) => campaign.name,
  Subject: (campaign) => campaign.subject,
  Status: (campaign) => formatEnumValue(campaign.state),
  Started: (campaign) => campaign.startedAt,
  Sent: (campaign) => campaign.sentCount,
  Bounced: (campaign) => campaign.bouncedCount,
  Opened: (campaign) => campaign.openedCount,
  Clicked: (campaign) => campaign.clickedCount,
  Unsubscribed: (campaign) => campaign.unsubscribedCount,
  Converted: (campaign) => campaign.convertedCount,
  'Hard bounces': (campaign) => campaign.hardBouncedCount,
  'Spam complaints': (campaign) => campaign.complainedCount,
};

export const RECIPIENT_EXPORT_COLUMNS = {
  Email: (recipient) => recipient.email,
  'First name': (recipient) => addContactNames(recipient).firstName,
  'Last name': (recipient) => addContactNames(recipient).lastName,
  Company: (recipient) => recipient.company,
  Status: (recipient) => formatEnumValue(recipient.status),
  Sent: (recipient) => recipient.sentAt,
  Bounced: (recipient) => recipient.bouncedAt,
  Opened: (recipient) => recipient.openedAt,
  Clicked: (recipient) => recipient.clickedAt,
  Unsubscribed: (recipient) => recipient.unsubscribedAt,
  Converted: (recipient) => recipient.convertedAt,
  'Failure reason': ({ failureReason }) => failureReason && formatEnumValue(failureReason),
  'Marked as spam': (recipient) => recipient.complainedAt,
};
