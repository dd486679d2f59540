import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { requiredEmailRule } from '../../../api/validation';
import {
  APPEARANCE_BY_VENDOR,
  Button,
  Chip,
  ListFallback,
  ListGroup,
  ListItem,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Typography,
  useDialogs,
} from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useRecordList } from '../../../sync/useRecordList';
import { CopyableText } from '../../capture/components/CopyableText';
import { RouteCard } from '../components/RouteCard';
import { useForwardingTest } from '../hooks';

const ADDRESS_FIELD_BY_MAILBOX = { support: 'supportAddress', leads: 'captureAddress' };
const APPEARANCE_BY_PROVIDER = {
  gmail: APPEARANCE_BY_VENDOR.google,
  googleGroups: APPEARANCE_BY_VENDOR.google,
  microsoft: APPEARANCE_BY_VENDOR.microsoft,
  other: { icon: Mail, tone: 'neutral' },
};

function ProviderSteps({ steps }) {
  return <Typography color="textSecondary">{steps}</Typography>;
}

function ProviderGuides() {
  const { t } = useTranslation('inboxes');
  const { showSheet } = useDialogs();

  return (
    <ListGroup title={t('forwarding.guides')}>
      {Object.entries(APPEARANCE_BY_PROVIDER).map(([provider, appearance]) => {
        const title = t(`providers.${provider}.title`);
        const steps = t(`providers.${provider}.steps`);
        return (
          <ListItem
            key={provider}
            {...appearance}
            title={title}
            onPress={() => showSheet(ProviderSteps, { title, steps })}
          />
        );
      })}
    </ListGroup>
  );
}

function TestFooter({ mailbox }) {
  const { t } = useTranslation('inboxes');
  const { promptText } = useDialogs();
  const offlineReason = useOfflineReason();
  const [sendTest, isSending] = useForwardingTest();

  async function startTest() {
    const address = await promptText({
      title: t('forwarding.test'),
      subtitle: t('forwarding.testHelp'),
      label: t('forwarding.testLabel'),
      placeholder: t(`mailboxes.${mailbox}.example`),
      kind: 'email',
      rule: requiredEmailRule,
      confirmLabel: t('forwarding.testConfirm'),
    });
    if (address) {
      await sendTest({ address, mailbox });
    }
  }

  return (
    <>
      {Boolean(offlineReason) && <Notice tone="neutral" icon={CloudOff} message={offlineReason} />}
      <Button
        icon={Send}
        label={t('forwarding.test')}
        disabled={Boolean(offlineReason)}
        isLoading={isSending}
        onPress={startTest}
      />
    </>
  );
}

function ForwardingSetup({ list }) {
  const { t } = useTranslation('inboxes');
  const { workspace } = useProfile();
  const unconfirmedRoute = list.records.find(({ status }) => status === 'requested');
  const [mailbox, setMailbox] = useState(unconfirmedRoute?.mailbox ?? 'support');

  return (
    <Screen title={t('forwarding.title')} footer={<TestFooter mailbox={mailbox} />}>
      <ScrollContent gap="md" onRefresh={list.refresh}>
        <Row role="radiogroup" wrap>
          {Object.keys(ADDRESS_FIELD_BY_MAILBOX).map((name) => (
            <Chip
              key={name}
              role="radio"
              aria-checked={name === mailbox}
              label={t(`mailboxes.${name}.label`)}
              isSelected={name === mailbox}
              onPress={() => setMailbox(name)}
            />
          ))}
        </Row>
        <CopyableText
          title={t('forwarding.addressTitle')}
          help={t(`mailboxes.${mailbox}.help`)}
          text={workspace[ADDRESS_FIELD_BY_MAILBOX[mailbox]]}
          copyLabel={t('forwarding.copyAddress')}
        />
        {list.records
          .filter((route) => route.mailbox === mailbox)
          .map((route) => (
            <RouteCard key={route.id} route={route} />
          ))}
        <ProviderGuides />
      </ScrollContent>
    </Screen>
  );
}

export function ForwardingScreen() {
  const { t } = useTranslation('inboxes');
  const list = useRecordList('forwarding-routes');

  if (list.isLoading || list.error) {
    return (
      <Screen title={t('forwarding.title')}>
        <ListFallback list={list} />
      </Screen>
    );
  }
  return <ForwardingSetup list={list} />;
}
