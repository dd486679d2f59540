import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { listActiveChips } from '../../../core/lists/filters/filterFields';
import { DetailRow, ErrorNotice, ListGroup, ListItem, Notice } from '../../../design-system';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { formatDateTime } from '../../../utils/dates';
import { listSendErrors } from '../campaignForm';
import { describeSegment, normalizeSegment } from '../segments';
import { useTestSend } from '../sendHooks';
import { useSegmentFields } from '../useSegmentFields';
import { AudienceCount } from './AudienceCount';
import { EmailPreviewItem } from './EmailPreviewItem';

function DraftNotices({ campaign }) {
  const { t } = useTranslation('campaigns');
  const sendErrors = listSendErrors(campaign);

  return (
    <>
      {Boolean(campaign.errorCode) && (
        <ErrorNotice
          title={t('plan.scheduleFailed')}
          message={getErrorMessage({ code: campaign.errorCode })}
        />
      )}
      {sendErrors.length > 0 && (
        <Notice
          tone="warning"
          title={t('plan.incomplete')}
          message={sendErrors.map((error) => error.message).join(' ')}
        />
      )}
    </>
  );
}

/** What a draft or a scheduled campaign will send, to whom and when. */
export function CampaignPlan({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { user, workspace } = useProfile();
  const canEdit = usePermission('marketing.edit');
  const offlineReason = useOfflineReason();
  const [sendTest, isSendingTest] = useTestSend();
  const segment = normalizeSegment(campaign.segment);
  const filterLabels = listActiveChips(useSegmentFields(segment), segment).map(
    ({ label }) => label,
  );
  const time = campaign.scheduledAt && formatDateTime(campaign.scheduledAt);

  return (
    <>
      {campaign.state === 'draft' ? (
        <DraftNotices campaign={campaign} />
      ) : (
        <Notice
          icon={CalendarClock}
          title={t('plan.scheduledTitle', { time })}
          message={t('plan.scheduledMessage')}
        />
      )}
      <ListGroup>
        <DetailRow label={t('plan.sender')} value={workspace.name} />
        <DetailRow label={t('fields.segment')} value={describeSegment(segment, filterLabels)} />
        <DetailRow label={t('fields.scheduledAt')} value={time || t('plan.unscheduled')} />
      </ListGroup>
      <AudienceCount segment={segment} scheduledAt={campaign.scheduledAt} />
      <ListGroup>
        <EmailPreviewItem campaign={campaign} />
        {canEdit && (
          <ListItem
            icon={MailCheck}
            title={t('test.action')}
            description={offlineReason ?? user.email}
            disabled={Boolean(offlineReason) || isSendingTest}
            trailing={null}
            onPress={() => sendTest(campaign)}
          />
        )}
      </ListGroup>
    </>
  );
}
