import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { Button, Card, Column, Notice, Typography } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useCurrentTime } from '../../../utils/useCurrentTime';
import { isSurveyExpired } from '../ticketRules';
import { useSurveySender } from '../useTicketActions';
import { SurveyAnswer } from './SurveyAnswer';

function SendSurveyButton({ ticket }) {
  const { t } = useTranslation('tickets');
  const offlineReason = useOfflineReason();
  const [sendTicketSurvey, isSending] = useSurveySender(ticket);

  return (
    <Column gap="xs">
      <Button
        variant="tonal"
        icon={Star}
        label={t('survey.send')}
        disabled={Boolean(offlineReason)}
        isLoading={isSending}
        onPress={sendTicketSurvey}
      />
      {Boolean(offlineReason) && (
        <Typography variant="caption" color="textTertiary" align="center">
          {offlineReason}
        </Typography>
      )}
    </Column>
  );
}

/** The survey's answer or state, or a button that sends it. */
export function TicketSurvey({ ticket, contact, survey }) {
  const { t } = useTranslation('tickets');
  const canEdit = usePermission('tickets.edit');
  const currentTime = useCurrentTime();

  if (survey?.rating) {
    return (
      <Card gap="sm">
        <SurveyAnswer survey={survey} />
      </Card>
    );
  }
  if (survey) {
    const state = isSurveyExpired(survey, currentTime) ? 'expired' : 'awaitingAnswer';
    return <Notice tone="neutral" icon={Star} message={t(`survey.${state}`)} />;
  }
  const canSend = canEdit && ticket.status === 'resolved' && Boolean(contact?.email);
  return canSend && <SendSurveyButton ticket={ticket} />;
}
