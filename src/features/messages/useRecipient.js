import { useRecord } from '../../sync/useRecord';
import { getLeadName } from '../leads/leadPresentation';

/** Returns the useRecord result for the lead or contact that receives a sales record's email. */
export function useRecipient({ parentType, parentId }) {
  const isLead = parentType === 'lead';
  const isOpportunity = parentType === 'opportunity';
  const opportunityQuery = useRecord('opportunities', isOpportunity ? parentId : undefined);
  const personQuery = useRecord(
    isLead ? 'leads' : 'contacts',
    isOpportunity ? opportunityQuery.record?.contactId : parentId,
  );

  if (isOpportunity && !opportunityQuery.record) {
    return opportunityQuery;
  }
  const { record } = personQuery;
  return isLead && record
    ? { ...personQuery, record: { ...record, name: getLeadName(record) } }
    : personQuery;
}
