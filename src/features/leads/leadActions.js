import { t } from 'i18next';
import { listStatusTransitions } from './leadStatus';

// Each action takes the context that useLeadActions binds, queues its edits and resolves to true.

export async function advanceLead({ edits, feedback }, lead, targetStatus) {
  await edits.groupEdits(async ({ updateRecord }) => {
    let currentLead = lead;
    for (const status of listStatusTransitions(lead, targetStatus)) {
      await updateRecord('leads', currentLead, { status });
      currentLead = { ...currentLead, status };
    }
  });
  feedback.showSuccess(t(`leads:advance.${targetStatus}.done`));
  return true;
}

export async function reopenLead({ edits, feedback }, lead) {
  const localValues = { disqualifyReason: null };
  await edits.updateRecord('leads', lead, { status: 'new' }, { localValues });
  feedback.showSuccess(t('leads:reopen.done'));
  return true;
}
