import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { RelatedList } from '../../../core/recordDetail/RelatedList';
import * as ROUTES from '../../../core/routes';
import { canEditParent } from '../../../core/timeline/activityPermissions';
import { usePhoneCall } from '../../../core/timeline/usePhoneCall';
import { Avatar, IconButton, ListItem, SyncMarker } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { getLeadName } from '../../leads/leadPresentation';
import { useCompanyPeople } from '../useCompanyPeople';

const DETAIL_SCREEN_BY_PARENT_TYPE = { contact: ROUTES.CONTACT_DETAIL, lead: ROUTES.LEAD_DETAIL };

function PersonRow({ parentType, person, name }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const canSendEmail = canEditParent(useProfile(), parentType);
  const { id, jobTitle, email, phone, otherPhones } = person;
  const parent = { parentType, parentId: id };
  const { startCall } = usePhoneCall({ ...parent, name, phone, otherPhones });
  const details = [parentType === 'lead' && t('leads:lead'), jobTitle || email];

  const callButton = phone && {
    icon: Phone,
    label: t('people.call', { name }),
    onPress: startCall,
  };
  const emailButton = email &&
    canSendEmail && {
      icon: Mail,
      label: t('people.email', { name }),
      onPress: () => navigation.navigate(ROUTES.COMPOSE_EMAIL, parent),
    };
  const button = callButton || emailButton;

  return (
    <ListItem
      leading={<Avatar name={name} size={40} />}
      title={insertBreakOpportunities(name)}
      details={[details.filter(Boolean).join(' · ')].filter(Boolean)}
      trailing={<SyncMarker record={person} />}
      control={Boolean(button) && <IconButton iconSize={18} color="primary" {...button} />}
      onPress={() => navigation.push(DETAIL_SCREEN_BY_PARENT_TYPE[parentType], { id })}
    />
  );
}

export function CompanyPeople({ record: company }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const { contacts, leads } = useCompanyPeople(company);
  const initialValues = { company: company.name, companyId: company.id };
  const addAction = usePermission('contacts.edit') && {
    label: t('people.add'),
    onPress: () => navigation.navigate(ROUTES.CONTACT_FORM, { initialValues }),
  };

  return (
    <RelatedList
      lists={[contacts, leads]}
      rows={[
        ...contacts.records.map((contact) => (
          <PersonRow key={contact.id} parentType="contact" person={contact} name={contact.name} />
        )),
        ...leads.records.map((lead) => (
          <PersonRow key={lead.id} parentType="lead" person={lead} name={getLeadName(lead)} />
        )),
      ]}
      emptyItem={{
        icon: Users,
        title: t('people.emptyTitle'),
        description: t('people.emptyMessage'),
      }}
      addAction={addAction}
    />
  );
}
