import { useTranslation } from 'react-i18next';
import { getActivitySummary } from '../../core/timeline/activityPresentation';
import { createNextStepFinder } from '../../core/timeline/nextStep';
import { useDialogs } from '../../design-system';
import { listSourceLeadIds } from '../../lists/activityLists';
import { useWorkspaceSync } from '../../sync/syncHooks';
import { NextStepSheet } from './components/NextStepSheet';

/** Both functions open a sheet for a deal's next task, and resolve to true once it is saved. */
export function useNextStep() {
  const { t } = useTranslation('tasks');
  const { getRecordView } = useWorkspaceSync();
  const { showSheet } = useDialogs();

  function planNextStep(opportunity) {
    const step = createNextStepFinder(getRecordView('activities').records, Date.now())(opportunity);
    const plannedText = step && t('nextStep.alreadyPlanned', { step: getActivitySummary(step) });
    return showSheet(NextStepSheet, {
      title: t('nextStep.title'),
      subtitle: [opportunity.title, plannedText].filter(Boolean).join(' · '),
      parent: { parentType: 'opportunity', parentId: opportunity.id },
    });
  }

  /** Does nothing unless the completed task belongs to an open deal. */
  async function offerNextStep({ parentId }) {
    const opportunity = getRecordView('opportunities').records.find(
      (record) => record.id === parentId || listSourceLeadIds(record).includes(parentId),
    );
    return opportunity?.status === 'open' && planNextStep(opportunity);
  }

  return { planNextStep, offerNextStep };
}
