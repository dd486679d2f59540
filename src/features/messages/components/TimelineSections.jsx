import { getDeliveryState } from '../deliveryPresentation';
import { useRecipient } from '../useRecipient';
import { AttachmentList } from './AttachmentList';
import { EmailDeliveryStatus } from './EmailDeliveryStatus';
import { EmailReplyButton } from './EmailReplyButton';
import { MailDetails } from './MailDetails';

export function ActivityAttachments({ activity }) {
  return <AttachmentList attachments={activity.attachments} />;
}

function ActivityMailDetails({ activity }) {
  const { record: person } = useRecipient(activity);
  return <MailDetails message={activity} personEmail={person?.email} />;
}

export function EmailDetails({ activity }) {
  return activity.mail ? <ActivityMailDetails activity={activity} /> : null;
}

export function EmailActions({ activity }) {
  return (
    <>
      {getDeliveryState(activity) !== 'sent' && <EmailDeliveryStatus activity={activity} />}
      <EmailReplyButton activity={activity} />
    </>
  );
}
