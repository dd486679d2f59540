import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { DatePickerDialog, Notice } from '../../../design-system';
import { getTodayInTimeZone, toCalendarDate, toDate } from '../../../utils/dates';
import { describeCloseDate, isPastCloseDate } from '../opportunityPresentation';
import { useProgressActions } from '../useProgressActions';

function OverdueNotice({ opportunity, timeZone }) {
  const { t } = useTranslation('opportunities');
  const { changeCloseDate } = useProgressActions(opportunity);
  const [minimumDate, setMinimumDate] = useState(null);

  const openPicker = () => setMinimumDate(toDate(getTodayInTimeZone(timeZone)));
  const closePicker = () => setMinimumDate(null);

  function confirmDate(date) {
    closePicker();
    changeCloseDate(toCalendarDate(date));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon={CalendarX}
        message={t('detail.overdue')}
        action={{ label: t('detail.reschedule'), onPress: openPicker }}
      />
      {minimumDate && (
        <DatePickerDialog
          value={minimumDate}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onDismiss={closePicker}
        />
      )}
    </>
  );
}

/** Says that the opportunity is won, lost or overdue. Renders nothing for any other. */
export function StatusNotice({ opportunity }) {
  const { timeZone } = useProfile().workspace;
  const { status, lostReason } = opportunity;

  if (isPastCloseDate(opportunity, timeZone)) {
    return <OverdueNotice opportunity={opportunity} timeZone={timeZone} />;
  }
  if (status === 'open') {
    return null;
  }

  const { icon, tone, label } = describeCloseDate(opportunity, timeZone);
  return (
    <Notice
      tone={tone}
      icon={icon}
      message={status === 'lost' ? `${label} · ${lostReason}` : label}
    />
  );
}
