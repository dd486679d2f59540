import { getDeliveryState } from '../deliveryPresentation';
import { AttachmentList } from './AttachmentList';
import { EmailDeliveryStatus } from './EmailDeliveryStatus';
import { EmailReplyButton } from './EmailReplyButton';

export function ActivityAttachments({ activity }) {
  return <AttachmentList attachments={activity.attachments} />;
}

export function EmailActions({ activity }) {
  return (
    <>
      {getDeliveryState(activity) !== 'sent' && <EmailDeliveryStatus activity={activity} />}
      <EmailReplyButton activity={activity} />
    </>
  );
}
