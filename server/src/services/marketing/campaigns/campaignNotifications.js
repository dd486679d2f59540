import { notifyResponsibleMembers } from '../../core/notifications/notifications.js';

export function notifyCampaignAuthor(context, campaign, kind) {
  const notification = {
    kind,
    title: campaign.name,
    parentType: 'campaign',
    parentId: campaign.id,
  };
  const recipients = { memberIds: [campaign.sentByMemberId], permission: 'marketing.edit' };
  return notifyResponsibleMembers(context, recipients, notification);
}
