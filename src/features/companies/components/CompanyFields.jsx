import { useTranslation } from 'react-i18next';
import { useMember } from '../../../core/members/hooks';
import { AddressRow } from '../../../core/people/AddressRow';
import { TagsRow } from '../../../core/recordDetail/TagsRow';
import { usePhoneCall } from '../../../core/timeline/usePhoneCall';
import { DetailRow, ListGroup, useAction } from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';
import { formatDate } from '../../../utils/dates';
import { CustomFieldRows } from '../../customFields/components/CustomFieldRows';

export function CompanyFields({ company }) {
  const { t } = useTranslation('companies');
  const { links } = usePlatform();
  const { id, name, domain, phone, address, ownerId, tags, createdAt } = company;
  const owner = useMember(ownerId);
  const { startCall } = usePhoneCall({ parentType: 'company', parentId: id, name, phone });
  const [openWebsite] = useAction(() => links.openUrl(`https://${domain}`));

  return (
    <>
      <ListGroup>
        <DetailRow label={t('fields.domain')} value={domain} onPress={openWebsite} />
        <DetailRow label={t('fields.phone')} value={phone} onPress={startCall} />
        <AddressRow address={address} />
        <DetailRow label={t('fields.ownerId')} value={owner?.displayName ?? t('unassigned')} />
        <TagsRow tags={tags} />
        <DetailRow label={t('detail.added')} value={formatDate(createdAt)} />
      </ListGroup>
      <CustomFieldRows entity="companies" record={company} />
    </>
  );
}
