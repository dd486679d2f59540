import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { PersonDetails } from '../../../core/people/PersonDetails';
import { DetailSections } from '../../../core/recordDetail/DetailSections';
import { DetailTabs } from '../../../core/recordDetail/DetailTabs';
import { QuickActions } from '../../../core/recordDetail/QuickActions';
import { RejectionNotice } from '../../../core/recordDetail/RejectionNotice';
import { TagsRow } from '../../../core/recordDetail/TagsRow';
import {
  Avatar,
  Button,
  Column,
  DetailRow,
  getTitleVariant,
  ListGroup,
  Notice,
  RecordFallbackScreen,
  Row,
  Screen,
  ScrollContent,
  SyncMarker,
  ValueText,
} from '../../../design-system';
import { useRecord } from '../../../sync/useRecord';
import { formatDate } from '../../../utils/dates';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';
import { ContactTimeline } from '../components/ContactTimeline';
import { SourceLeadRow } from '../components/SourceLeadRow';
import { useContactActions } from '../useContactActions';
import { useContactSummary } from '../useContactSummary';
import { useRelatedRecords } from '../useRelatedRecords';

function ContactIdentity({ contact }) {
  const { name, jobTitle, company, email } = contact;
  const subtitle = [jobTitle, company].filter(Boolean).join(' · ') || email;

  return (
    <Row gap="md">
      <Avatar name={name} size={60} />
      <Column fill>
        <ValueText
          role="heading"
          variant={name === email ? 'heading' : getTitleVariant(name)}
          value={name}
        />
        {Boolean(subtitle) && subtitle !== name && (
          <ValueText variant="label" color="textSecondary" value={subtitle} />
        )}
        <SyncMarker record={contact} />
      </Column>
    </Row>
  );
}

function ContactFields({ contact }) {
  const { t } = useTranslation('contacts');
  const { name, ownerId, tags, leadId, createdAt } = contact;
  const owner = useMember(ownerId);

  return (
    <>
      <PersonDetails parentType="contact" person={contact} name={name} />
      <ListGroup>
        <DetailRow label={t('fields.ownerId')} value={owner?.displayName ?? t('unassigned')} />
        <TagsRow tags={tags} />
        {Boolean(leadId) && <SourceLeadRow leadId={leadId} />}
        <DetailRow label={t('detail.added')} value={formatDate(createdAt)} />
      </ListGroup>
      <CustomFieldRows entity="contacts" record={contact} />
    </>
  );
}

function SummaryErrorNotice({ contact }) {
  const { t } = useTranslation('contacts');
  const { error, refresh } = useContactSummary(contact);

  if (!error) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon={CloudOff}
      message={t('detail.summaryUnavailable')}
      action={{ label: t('actions.tryAgain'), onPress: refresh }}
    />
  );
}

function ContactDetail({ contact, onRefresh }) {
  const related = useRelatedRecords(contact);
  const { headerActions, mainAction } = useContactActions(contact, related);
  const { id, name, phone, email } = contact;

  return (
    <Screen actions={headerActions} footer={mainAction && <Button {...mainAction} />}>
      <ScrollContent gap="md" onRefresh={onRefresh}>
        <ContactIdentity contact={contact} />
        <RejectionNotice recordId={id} />
        <QuickActions parentType="contact" parentId={id} name={name} phone={phone} email={email} />
        <DetailSections parentType="contact" record={contact} />
        <SummaryErrorNotice contact={contact} />
        <DetailTabs
          parentType="contact"
          record={contact}
          timeline={<ContactTimeline contact={contact} {...related} />}
          details={<ContactFields contact={contact} />}
        />
      </ScrollContent>
    </Screen>
  );
}

export function ContactDetailScreen({ route }) {
  const query = useRecord('contacts', route.params.id);

  if (!query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <ContactDetail contact={query.record} onRefresh={query.refresh} />;
}
