import { t } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { formatInstant } from '../../utils/dates';
import { getTemplateExcerpt, labelMergeFields } from '../templates/templatePresentation';
import { formatClockTime, toFormValues } from '../tickets/businessHoursForm';

export const APPEARANCE_BY_STEP_TYPE = {
  send_email: { icon: Mail, tone: 'primary' },
  wait: { icon: Clock, tone: 'neutral' },
  create_task: { icon: SquareCheckBig, tone: 'success' },
};

/** The outcomes that each figure of a step counts. The first two figures are always shown. */
const OUTCOMES_BY_FIGURE_BY_STEP_TYPE = {
  send_email: {
    sent: ['sent', 'replied', 'bounced', 'unsubscribed'],
    replied: ['replied'],
    bounced: ['bounced'],
    unsubscribed: ['unsubscribed'],
    queued: ['queued'],
    failed: ['failed'],
  },
  create_task: { tasks: ['open', 'done'], done: ['done'] },
};

// The minimum length passes over an abbreviation, as in "Call Dr. Lund".
const FIRST_SENTENCE_PATTERN = /^.{20,}?[.?!](?=\s)/;

const DAYS_KEY_BY_WEEKDAYS = { '1,2,3,4,5': 'weekdays', '1,2,3,4,5,6,7': 'everyDay' };

export function isEmailStep(step) {
  return step.type === 'send_email';
}

function opensEveryDay(sendWindow) {
  return !sendWindow || new Set(sendWindow.intervals.map(({ weekday }) => weekday)).size === 7;
}

/** "2 days", or "2 working days" when the window skips days. */
export function formatDays(days, sendWindow) {
  return t(opensEveryDay(sendWindow) ? 'sequences:days' : 'sequences:workingDays', { count: days });
}

export function getStepTitle(step, sendWindow) {
  if (step.type === 'wait') {
    return t('sequences:waitTitle', { days: formatDays(step.days, sendWindow) });
  }
  const firstSentence = FIRST_SENTENCE_PATTERN.exec(step.body)?.[0];
  return (
    labelMergeFields(step.subject ?? '') ||
    getTemplateExcerpt({ body: firstSentence ?? step.body }) ||
    t(`sequences:stepTypes.${step.type}.name`)
  );
}

/** "3 emails · 1 task · 9 working days". */
export function summarizeSteps({ steps, sendWindow }) {
  const emailCount = steps.filter(isEmailStep).length;
  const taskCount = steps.filter(({ type }) => type === 'create_task').length;
  const dayCount = steps.reduce((total, { days = 0 }) => total + days, 0);

  return [
    emailCount > 0 && t('sequences:emails', { count: emailCount }),
    taskCount > 0 && t('sequences:figures.tasks.count', { count: taskCount }),
    dayCount > 0 && formatDays(dayCount, sendWindow),
  ]
    .filter(Boolean)
    .join(' · ');
}

function describePeriod({ weekdays, start, end }) {
  const sortedWeekdays = [...weekdays].sort();
  const daysKey = DAYS_KEY_BY_WEEKDAYS[sortedWeekdays.join()];
  const days = daysKey
    ? t(`sequences:window.${daysKey}`)
    : sortedWeekdays.map((weekday) => t(`tickets:hours.weekdays.${weekday}`)).join(', ');

  const times = { start: formatClockTime(start), end: formatClockTime(end) };
  return t('sequences:window.period', { days, ...times });
}

export function describeSendWindow(sendWindow) {
  return sendWindow
    ? toFormValues(sendWindow).periods.map(describePeriod).join('; ')
    : t('sequences:window.anyTime');
}

/** Says what happens to a person who is added now. */
export function describeStart({ enabled, steps: [firstStep], sendWindow }) {
  if (!enabled) {
    return t('sequences:start.paused');
  }
  if (firstStep.type === 'wait') {
    return t('sequences:start.wait', { days: formatDays(firstStep.days, sendWindow) });
  }
  return t(`sequences:start.${firstStep.type}`, { context: sendWindow ? 'window' : undefined });
}

/** Says where an enrollment stands. */
export function describeProgress(
  { status, stopReason, hasReplied, nextStepAt, awaitsConfirmation },
  sequence,
) {
  if (status === 'stopped') {
    return t('sequences:progress.stopped', { reason: t(`sequences:stopReasons.${stopReason}`) });
  }
  if (status === 'completed') {
    return t(hasReplied ? 'sequences:progress.completedWithReply' : 'sequences:statuses.completed');
  }
  if (!sequence.enabled) {
    return t('sequences:paused');
  }
  if (awaitsConfirmation) {
    return t('sequences:progress.awaitsConfirmation');
  }
  return Date.parse(nextStepAt) > Date.now()
    ? t('sequences:progress.scheduled', { time: formatInstant(nextStepAt) })
    : t('sequences:progress.due', { context: sequence.sendWindow ? 'window' : undefined });
}

/**
 * A count, with the `filters` of `GET /sequence-enrollments` that list what it counts.
 * @typedef {{ key: string, label: string, count?: number, filters: object }} Figure
 * @returns {Figure[]}
 */
export function listStepFigures(step, results) {
  const stepCounts = results?.stepCounts.filter(({ stepId }) => stepId === step.id);

  return Object.entries(OUTCOMES_BY_FIGURE_BY_STEP_TYPE[step.type])
    .map(([key, outcomes]) => ({
      key,
      label: t(`sequences:figures.${key}.label`),
      count: stepCounts
        ?.filter(({ outcome }) => outcomes.includes(outcome))
        .reduce((total, { count }) => total + count, 0),
      filters: { stepResult: `${step.id}:${outcomes.join()}` },
    }))
    .filter(({ count }, index) => index < 2 || count > 0);
}

/** "212 sent · 41 replied". */
export function describeStepResults(step, results) {
  const figures = listStepFigures(step, results);
  if (figures.every(({ count }) => count === 0)) {
    return t(`sequences:stepTypes.${step.type}.noResults`);
  }
  return figures
    .map(({ key, count }) => t(`sequences:figures.${key}.count`, { count }))
    .join(' · ');
}

/** @returns {Figure[]} */
export function listSequenceFigures(results) {
  return ['active', 'replied', 'completed', 'stopped'].map((key) => ({
    key,
    label: t(`sequences:statuses.${key}`),
    count: results?.[`${key}Count`],
    filters: key === 'replied' ? { hasReplied: true } : { status: key },
  }));
}
