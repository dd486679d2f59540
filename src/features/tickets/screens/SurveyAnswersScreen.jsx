import { useNavigation } from '@react-navigation/native';
import { subDays } from 'date-fns/subDays';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import { Card, EmptyState, RecordList, Screen, Typography } from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { useRecordList } from '../../../sync/useRecordList';
import { useExportMenu } from '../../dataTransfer/hooks';
import { SurveyAnswer } from '../components/SurveyAnswer';
import { useContactName } from '../hooks';

const CSAT_PERIOD_DAYS = 30;

function AnswerCard({ survey }) {
  const navigation = useNavigation();
  const { record: ticket } = useRecord('tickets', survey.ticketId);
  const contactName = useContactName(ticket ?? {});

  return (
    <Card gap="sm" onPress={() => navigation.push(ROUTES.TICKET_DETAIL, { id: survey.ticketId })}>
      <SurveyAnswer survey={survey} numberOfLines={4} />
      {ticket && (
        <Typography variant="caption" color="textTertiary" numberOfLines={2}>
          {`${contactName} · ${ticket.subject}`}
        </Typography>
      )}
    </Card>
  );
}

/** The answers behind the dashboard's satisfaction metric. */
export function SurveyAnswersScreen() {
  const { t } = useTranslation('tickets');
  const [periodStart] = useState(() => subDays(new Date(), CSAT_PERIOD_DAYS).toISOString());
  const filters = { answeredFrom: periodStart };
  const exportMenu = useExportMenu('surveys', filters, t('survey.answersTitle'));
  const list = useRecordList('surveys', filters);

  return (
    <Screen
      title={t('survey.answersTitle')}
      subtitle={t('dashboard.period')}
      actions={[exportMenu]}
    >
      <RecordList
        list={list}
        renderItem={({ item }) => <AnswerCard survey={item} />}
        emptyState={
          <EmptyState
            icon={Star}
            title={t('survey.emptyTitle')}
            message={t('survey.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
