import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup } from '../../design-system';
import { usePhoneCall } from '../timeline/usePhoneCall';
import { AddressRow } from './AddressRow';
import { ConsentRow } from './ConsentRow';

function PhoneRow({ label, phone, callee }) {
  const { startCall } = usePhoneCall({ ...callee, phone });
  return <DetailRow label={label} value={phone} onPress={startCall} />;
}

/** The fields that leads and contacts share. A phone number starts a call. */
export function PersonDetails({ parentType, person, name }) {
  const { t } = useTranslation();
  const { otherEmails = [], otherPhones = [], address, jobTitle } = person;
  const callee = { parentType, parentId: person.id, name };

  return (
    <ListGroup>
      <DetailRow label={t('person.email.label')} value={person.email} />
      {otherEmails.map((email, index) => (
        <DetailRow
          key={email}
          label={t('person.email.numbered', { number: index + 2 })}
          value={email}
        />
      ))}
      <PhoneRow label={t('person.phone.label')} phone={person.phone} callee={callee} />
      {otherPhones.map((phone, index) => (
        <PhoneRow
          key={phone}
          label={t('person.phone.numbered', { number: index + 2 })}
          phone={phone}
          callee={callee}
        />
      ))}
      {Boolean(address) && <AddressRow address={address} />}
      <DetailRow label={t('person.company')} value={person.company} />
      {Boolean(jobTitle) && <DetailRow label={t('person.jobTitle')} value={jobTitle} />}
      {person.consent && <ConsentRow consent={person.consent} />}
    </ListGroup>
  );
}
