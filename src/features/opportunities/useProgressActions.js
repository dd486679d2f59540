import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { buildOptionalTextRule } from '../../api/validation';
import { useMoneyFormat } from '../../core/money/MoneyFormat';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { formatDate, getTodayInTimeZone } from '../../utils/dates';
import { StageChoices } from './components/StageChoices';
import { useOpportunityEdits } from './useOpportunityEdits';

/** The actions that take an opportunity through the pipeline, with their sheets and toasts. */
export function useProgressActions(opportunity) {
  const { t } = useTranslation('opportunities');
  const { timeZone } = useProfile().workspace;
  const { showSheet, promptText } = useDialogs();
  const { showSuccess, showError } = useFeedback();
  const { updateOpportunity } = useOpportunityEdits();
  const formatAmount = useMoneyFormat([opportunity.amount]);
  const subtitle = `${opportunity.title} · ${formatAmount(opportunity.amount)}`;

  /** `changes` are what the edit did to the record, including the values that the server sets. */
  function buildUndoAction(changes) {
    const { status, stageId, closeDate } = opportunity;
    return {
      label: t('actions.undo'),
      onPress: () =>
        updateOpportunity({ ...opportunity, ...changes }, { status, stageId, closeDate }).catch(
          showError,
        ),
    };
  }

  async function closeOpportunity(values) {
    await updateOpportunity(opportunity, values);
    showSuccess(
      t(`events.${values.status}`),
      buildUndoAction({ ...values, closeDate: getTodayInTimeZone(timeZone) }),
    );
  }

  const [markWon] = useAction(() => closeOpportunity({ status: 'won' }));

  const [markLost] = useAction(async () => {
    const lostReason = await promptText({
      title: t('commands.lossTitle'),
      subtitle,
      label: t('commands.lossReason'),
      rule: buildOptionalTextRule('OpportunityFields.lostReason')
        .trim()
        .required(t('errors:REASON_REQUIRED')),
      suggestions: t('lossReasons', { returnObjects: true }),
      confirmLabel: t('commands.markLost'),
      tone: 'danger',
    });
    if (lostReason) {
      await closeOpportunity({ status: 'lost', lostReason });
    }
  });

  const [reopenOpportunity] = useAction(async () => {
    await updateOpportunity(opportunity, { status: 'open' });
    showSuccess(t('events.reopened'));
  });

  const [moveToStage] = useAction(async ({ value: stageId, label }) => {
    if (stageId !== opportunity.stageId) {
      await updateOpportunity(opportunity, { stageId });
      showSuccess(t('commands.moved', { stage: label }), buildUndoAction({ stageId }));
    }
  });

  const [changeCloseDate] = useAction(async (closeDate) => {
    await updateOpportunity(opportunity, { closeDate });
    showSuccess(
      t('closeDates.open', { date: formatDate(closeDate) }),
      buildUndoAction({ closeDate }),
    );
  });

  function chooseStage() {
    showSheet(StageChoices, {
      title: t('commands.moveStage'),
      subtitle,
      stageId: opportunity.stageId,
      onChooseStage: moveToStage,
      onMarkWon: markWon,
      onMarkLost: markLost,
    });
  }

  return { chooseStage, changeCloseDate, markWon, markLost, reopenOpportunity };
}
