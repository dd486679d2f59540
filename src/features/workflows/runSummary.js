import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';

// The server keeps this many finished runs of each workflow.
export const RUN_HISTORY_SIZE = 100;

const SUMMARY_PERIOD_DAYS = 7;

/** @param {import('../../api/schema').components['schemas']['WorkflowRun'][]} runs */
export function summarizeRuns(runs) {
  const periodStart = subDays(new Date(), SUMMARY_PERIOD_DAYS).toISOString();
  const recentCount = runs.filter((run) => run.createdAt >= periodStart).length;
  const failedCount = runs.filter((run) => run.status === 'failed').length;

  if (runs.length === 0) {
    return { failedCount, text: t('workflows:summary.noRuns') };
  }

  const runText =
    recentCount >= RUN_HISTORY_SIZE
      ? t('workflows:summary.fullHistory', { count: RUN_HISTORY_SIZE })
      : t('workflows:summary.runs', { count: recentCount });
  const failureText = t('workflows:summary.failures', { count: failedCount });
  return { failedCount, text: failedCount > 0 ? `${runText} · ${failureText}` : runText };
}
