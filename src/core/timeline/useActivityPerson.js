import { useCachedRecord } from '../../sync/useRecord';
import { useActivityParent } from './hooks';

const PARENT_TYPES_WITH_CONTACT = ['opportunity', 'ticket'];

/**
 * Describes who is behind an activity's record: the lead, contact or company itself, or the contact
 * of a deal or ticket. The result is a Callee, and reads only the cache.
 */
export function useActivityPerson({ parentType, parentId, parentName }) {
  const parent = useActivityParent({ parentType, parentId, parentName });
  const hasContact = PARENT_TYPES_WITH_CONTACT.includes(parentType);
  const contact = useCachedRecord('contacts', hasContact ? parent.record?.contactId : undefined);
  const person = (hasContact ? contact : parent.record) ?? {};
  const companyId =
    parentType === 'company' ? parentId : (parent.record?.companyId ?? person.companyId);
  const company = useCachedRecord('companies', companyId);
  const { phone, otherPhones, email, jobTitle } = person;

  return {
    parentType,
    parentId,
    parent,
    name: hasContact ? (contact?.name ?? parent.record?.contactName) : parent.name,
    phone,
    otherPhones,
    email,
    jobTitle,
    address: person.address || company?.address,
    contactId: contact?.id,
    companyId,
    companyName: company?.name ?? person.company,
  };
}
