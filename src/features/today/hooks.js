import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/sessionHooks';
import { buildDuePresets } from '../../core/timeline/duePresets';
import { useActivityEdits } from '../../core/timeline/hooks';
import { useDialogs, useFeedback } from '../../design-system';
import { useMemberPreference, useMemberPreferenceStore } from '../../preferences/usePreference';
import { useCachedMatches, useCachedRecords } from '../../sync/useRecordList';
import { formatInstant, toDate } from '../../utils/dates';
import { buildAgenda, listTodayItems } from './dayPlan';

const SNOOZE_PREFERENCE_NAME = 'snoozeTimesById';

/** Reads only the cache. */
export function useTodayItems(currentTime) {
  const memberId = useProfile().member.id;
  const activities = useCachedRecords('activities');
  const leads = useCachedRecords('leads');
  const contacts = useCachedRecords('contacts');
  const opportunities = useCachedRecords('opportunities');
  const [snoozeTimesById] = useMemberPreference(SNOOZE_PREFERENCE_NAME);

  return useMemo(
    () =>
      listTodayItems(
        { activities, leads, contacts, opportunities },
        { memberId, currentTime, snoozeTimesById },
      ),
    [activities, leads, contacts, opportunities, memberId, currentTime, snoozeTimesById],
  );
}

export function useOwnActivities() {
  return useCachedMatches('activities', { assigneeId: useProfile().member.id });
}

/** @param {string} date "YYYY-MM-DD" */
export function useAgenda(date, currentTime) {
  const activities = useOwnActivities();
  return useMemo(
    () => buildAgenda(activities, toDate(date), currentTime),
    [activities, date, currentTime],
  );
}

/**
 * Returns `snoozeItem(item)`, which resolves to true unless the user cancels. A task gets a new due
 * time; any other item is hidden on this phone.
 */
export function useSnooze() {
  const { t } = useTranslation('today');
  const { chooseOption } = useDialogs();
  const { showSuccess } = useFeedback();
  const { updateActivity } = useActivityEdits();
  const { getPreference, setPreference } = useMemberPreferenceStore();

  function hideItem(id, instant) {
    const activeEntries = Object.entries(getPreference(SNOOZE_PREFERENCE_NAME) ?? {}).filter(
      ([, time]) => time > Date.now(),
    );
    setPreference(
      SNOOZE_PREFERENCE_NAME,
      Object.fromEntries([...activeEntries, [id, Date.parse(instant)]]),
    );
  }

  return async function snoozeItem({ id, activity }) {
    const options = Object.entries(buildDuePresets()).map(([presetName, value]) => ({
      value,
      label: t(`activities:duePresets.${presetName}`),
      detail: formatInstant(value),
    }));
    const option = await chooseOption({ title: t('snooze.title'), options });
    if (!option) {
      return false;
    }

    if (activity?.kind === 'task') {
      await updateActivity(activity, { dueAt: option.value });
    } else {
      hideItem(id, option.value);
    }
    showSuccess(t('snooze.done', { time: option.detail }));
    return true;
  };
}
