import { useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useBulkActionRunner } from '../../core/lists/selection/useBulkActionRunner';
import { useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { advanceLead, reopenLead } from './leadActions';
import { LEAD_BULK_ACTIONS } from './leadListDeclaration';

/**
 * Binds the actions on leads, and tells which of them the member may use. Each resolves to true
 * once it is queued. The result keeps its identity when a lead changes, so memoized rows can take it.
 */
export function useLeadActions() {
  const { permissions } = useProfile();
  const feedback = useFeedback();
  const edits = useRecordEdits();
  const { applyToRecords } = useBulkActionRunner('leads');

  return useMemo(() => {
    function bindAction(runAction) {
      return (...parameters) =>
        runAction({ feedback, edits }, ...parameters).catch(feedback.showError);
    }

    const applyToLeads = (action, leads) => applyToRecords(action, leads).catch(feedback.showError);

    return {
      canAssign: permissions.includes('leads.assign'),
      canEdit: permissions.includes('leads.edit'),
      canDelete: permissions.includes('leads.delete'),
      advanceLead: bindAction(advanceLead),
      reopenLead: bindAction(reopenLead),
      assignLeads: (leads) => applyToLeads(LEAD_BULK_ACTIONS.assign, leads),
      deleteLeads: (leads) => applyToLeads(LEAD_BULK_ACTIONS.delete, leads),
      tagLeads: (leads) => applyToLeads(LEAD_BULK_ACTIONS.addTags, leads),
      disqualifyLead: (lead) => applyToLeads(LEAD_BULK_ACTIONS.disqualify, [lead]),
    };
  }, [permissions, feedback, edits, applyToRecords]);
}
