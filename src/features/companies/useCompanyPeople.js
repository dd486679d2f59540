import { useRecordList } from '../../sync/useRecordList';

/** Returns the lists of a company's `contacts` and of its `leads` that are still to be worked. */
export function useCompanyPeople({ id: companyId }) {
  return {
    contacts: useRecordList('contacts', { companyId, sort: 'name' }),
    leads: useRecordList('leads', { companyId, status: 'new,contacted,qualified' }),
  };
}

/** Returns undefined while either list has no total. */
export function useCompanyPeopleCount(company) {
  const { contacts, leads } = useCompanyPeople(company);
  return [contacts.total, leads.total].includes(undefined)
    ? undefined
    : contacts.total + leads.total;
}
