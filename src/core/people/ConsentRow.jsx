import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, ListGroup, ListItem, Typography, useDialogs } from '../../design-system';
import { formatDate, formatDateTime } from '../../utils/dates';

const APPEARANCE_BY_STATUS = {
  granted: { icon: MailCheck, tone: 'success' },
  pending: { icon: MailWarning, tone: 'warning' },
  declined: { icon: MailX, tone: 'neutral' },
};

function ConsentDetails({ consent: { wording, sourceName, answeredAt, confirmedAt, privacyUrl } }) {
  const { t } = useTranslation();

  return (
    <>
      <Card>
        <Typography selectable>{`“${wording}”`}</Typography>
      </Card>
      <ListGroup>
        <DetailRow label={t('person.consent.form')} value={sourceName} />
        <DetailRow label={t('person.consent.answeredAt')} value={formatDateTime(answeredAt)} />
        {Boolean(confirmedAt) && (
          <DetailRow label={t('person.consent.confirmedAt')} value={formatDateTime(confirmedAt)} />
        )}
        {Boolean(privacyUrl) && (
          <DetailRow label={t('person.consent.privacyUrl')} value={privacyUrl} />
        )}
      </ListGroup>
    </>
  );
}

/** @param {{ consent: import('../../api/schema').components['schemas']['Consent'] }} props */
export function ConsentRow({ consent }) {
  const { t } = useTranslation();
  const { showSheet } = useDialogs();
  const { status, sourceName, answeredAt } = consent;
  const title = t(`person.consent.${status}`);
  const subtitle = status === 'granted' ? undefined : t('person.consent.excluded');

  return (
    <ListItem
      {...APPEARANCE_BY_STATUS[status]}
      title={title}
      description={`${sourceName} · ${formatDate(answeredAt)}`}
      onPress={() => showSheet(ConsentDetails, { title, subtitle, consent })}
    />
  );
}
