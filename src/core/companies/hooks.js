import { useWorkspaceSync } from '../../sync/syncHooks';
import { useRecord } from '../../sync/useRecord';

/**
 * Returns the synced sections `sales`, `support` and `marketing`, which tell the member about
 * records that they may not read. Any of them can be absent.
 * @returns {Partial<import('../../api/schema').components['schemas']['CompanySummary']>}
 */
export function useCompanySummary(company) {
  return useRecord('company-summaries', company.id).record ?? {};
}

/**
 * Returns a function that gives a new opportunity or ticket its contact's company, as the server
 * does, so that the company lists it while offline.
 */
export function useAddContactCompany() {
  const { getRecordView } = useWorkspaceSync();

  return (values) => {
    const companyId =
      values.companyId ?? getRecordView('contacts').getRecord(values.contactId)?.companyId;
    return companyId ? { ...values, companyId } : values;
  };
}
