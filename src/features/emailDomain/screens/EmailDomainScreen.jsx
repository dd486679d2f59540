import AtSign from 'lucide-react-native/icons/at-sign';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import * as ROUTES from '../../../core/routes';
import {
  DetailRow,
  EmptyState,
  ListFallback,
  ListGroup,
  Notice,
  Pill,
  RecordHeading,
  Screen,
  ScrollContent,
} from '../../../design-system';
import { useRecordList } from '../../../sync/useRecordList';
import { insertDomainBreaks } from '../../../utils/lineBreaks';
import { DnsRecordCard } from '../components/DnsRecordCard';
import { DomainFooter } from '../components/DomainFooter';
import { countFoundRecords } from '../domainPresentation';
import { useDomainMenu } from '../hooks';

function DomainDetail({ sendingDomain, onRefresh }) {
  const { t } = useTranslation('emailDomain');
  const menuAction = useDomainMenu(sendingDomain);
  const { domain, supportAddress, status, dnsRecords, hasLookupFailed, isRefusedByRelay } =
    sendingDomain;
  const isVerified = status === 'verified';
  const progress = { foundCount: countFoundRecords(sendingDomain), totalCount: dnsRecords.length };

  return (
    <Screen
      title={t('title')}
      actions={[menuAction]}
      footer={<DomainFooter sendingDomain={sendingDomain} />}
    >
      <ScrollContent onRefresh={onRefresh}>
        <RecordHeading
          record={sendingDomain}
          title={insertDomainBreaks(domain)}
          subtitle={t(`summaries.${isRefusedByRelay ? 'refused' : status}`)}
        >
          {isVerified ? (
            <Pill icon={Check} tone="success" label={t('verified')} />
          ) : (
            <Pill tone="warning" label={t('progress', progress)} />
          )}
        </RecordHeading>
        {hasLookupFailed && <Notice tone="warning" message={t('check.lookupFailed')} />}
        {isRefusedByRelay && <Notice tone="warning" message={t('refusal')} />}
        {isVerified && !isRefusedByRelay && (
          <ListGroup>
            <DetailRow label={t('senders.support')} value={supportAddress} />
            <DetailRow label={t('senders.members')} value={t('senders.ownAddress', { domain })} />
          </ListGroup>
        )}
        {dnsRecords.map((dnsRecord) => (
          <DnsRecordCard key={dnsRecord.purpose} dnsRecord={dnsRecord} domain={domain} />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function EmailDomainScreen({ navigation }) {
  const { t } = useTranslation('emailDomain');
  const list = useRecordList('sending-domains');
  const [sendingDomain] = list.records;

  if (sendingDomain) {
    return <DomainDetail sendingDomain={sendingDomain} onRefresh={list.refresh} />;
  }

  const addDomain = () => navigation.navigate(ROUTES.EMAIL_DOMAIN_FORM);
  return (
    <Screen title={t('title')}>
      {list.isLoading || list.error ? (
        <ListFallback list={list} />
      ) : (
        <ScrollContent onRefresh={list.refresh}>
          <EmptyState
            icon={AtSign}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('form.createTitle'), icon: Plus, onPress: addDomain }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
