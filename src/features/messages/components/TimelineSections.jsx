import { AttachmentList } from './AttachmentList';
import { EmailDeliveryStatus } from './EmailDeliveryStatus';
import { EmailReplyButton } from './EmailReplyButton';

export function ActivityAttachments({ activity }) {
  return <AttachmentList attachments={activity.attachments} />;
}

export function EmailActions({ activity }) {
  return (
    <>
      {activity.deliveryStatus !== 'sent' && <EmailDeliveryStatus activity={activity} />}
      <EmailReplyButton activity={activity} />
    </>
  );
}
