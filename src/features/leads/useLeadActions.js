import { useMemo } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { useAssignableMemberOptions } from '../../core/members/hooks';
import { useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useLeadTagLookup } from './hooks';
import {
  advanceLead,
  assignLeads,
  deleteLeads,
  disqualifyLead,
  reopenLead,
  tagLeads,
} from './leadActions';

/**
 * Binds the functions of leadActions.js, and tells which of them the member may use. The result
 * keeps its identity when a lead changes, so memoized rows can take it as a prop.
 */
export function useLeadActions() {
  const { permissions } = useProfile();
  const dialogs = useDialogs();
  const feedback = useFeedback();
  const edits = useRecordEdits();
  const ownerOptions = useAssignableMemberOptions('leads');
  const listTags = useLeadTagLookup();

  return useMemo(() => {
    const context = { dialogs, feedback, edits, ownerOptions, listTags };

    function bindAction(runAction) {
      return (...parameters) => runAction(context, ...parameters).catch(feedback.showError);
    }

    return {
      canAssign: permissions.includes('leads.assign'),
      canEdit: permissions.includes('leads.edit'),
      canDelete: permissions.includes('leads.delete'),
      advanceLead: bindAction(advanceLead),
      assignLeads: bindAction(assignLeads),
      deleteLeads: bindAction(deleteLeads),
      disqualifyLead: bindAction(disqualifyLead),
      reopenLead: bindAction(reopenLead),
      tagLeads: bindAction(tagLeads),
    };
  }, [permissions, dialogs, feedback, edits, ownerOptions, listTags]);
}
