import { useRecordList } from '../../sync/useRecordList';

/** Returns the contact's opportunities and tickets that the member may read. */
export function useRelatedRecords({ id: contactId }) {
  return {
    opportunities: useRecordList('opportunities', { contactId }).records,
    tickets: useRecordList('tickets', { contactId }).records,
  };
}
