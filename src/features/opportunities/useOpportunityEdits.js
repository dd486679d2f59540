import { useProfile } from '../../api/sessionHooks';
import { useAddContactCompany } from '../../core/companies/hooks';
import { useRecordEdits } from '../../sync/syncHooks';
import { getTodayInTimeZone } from '../../utils/dates';
import { generateId } from '../../utils/ids';
import { useStages } from '../stages/hooks';

/** The values that the server sets when an edit changes the status to `status`. */
function getDerivedValues(opportunity, status, timeZone) {
  if (!status || status === opportunity.status) {
    return {};
  }

  const plannedCloseDate = opportunity.plannedCloseDate ?? opportunity.closeDate;
  return status === 'open'
    ? { closeDate: plannedCloseDate, plannedCloseDate: null, lostReason: null }
    : { closeDate: getTodayInTimeZone(timeZone), plannedCloseDate };
}

/** Queues edits together with the values and history that the server will derive from them. */
export function useOpportunityEdits() {
  const { member, workspace } = useProfile();
  const stages = useStages();
  const addContactCompany = useAddContactCompany();
  const { createRecord, updateRecord } = useRecordEdits();

  function buildStageChangeEffect(opportunityId, stageId) {
    const payload = {
      id: generateId(),
      opportunityId,
      toStageId: stageId,
      toStageName: stages.find(({ id }) => id === stageId)?.name,
      at: new Date().toISOString(),
      byMemberId: member.id,
    };
    return { entity: 'stage-changes', op: 'create', payload };
  }

  return {
    createOpportunity(values) {
      const id = generateId();
      return createRecord(
        'opportunities',
        { id, ...addContactCompany(values) },
        {
          localValues: { status: 'open' },
          sideEffects: [buildStageChangeEffect(id, values.stageId)],
        },
      );
    },

    updateOpportunity(opportunity, values) {
      const { status, stageId = opportunity.stageId } = values;
      const isMoved = stageId !== opportunity.stageId;

      return updateRecord('opportunities', opportunity, values, {
        localValues: {
          ...getDerivedValues(opportunity, status, workspace.timeZone),
          ...(isMoved && { stageEnteredAt: new Date().toISOString() }),
        },
        sideEffects: isMoved ? [buildStageChangeEffect(opportunity.id, stageId)] : [],
      });
    },
  };
}
