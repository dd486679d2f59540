import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getActivitySummary } from '../../../core/timeline/activityPresentation';
import { DateField, Notice } from '../../../design-system';
import { useCachedMatches } from '../../../sync/useRecordList';
import { listOverlappingMeetings } from '../meetingForm';
import { formatMeetingHours } from '../meetingPresentation';

/** Start and end, with a warning about the assignee's other meetings. The end follows the start. */
export function MeetingTimeFields({ form, meetingId, assigneeId }) {
  const { t } = useTranslation('meetings');
  const [dueAt, endsAt] = useWatch({ control: form.control, name: ['dueAt', 'endsAt'] });
  const previousDueAtRef = useRef(dueAt);
  const meetings = useCachedMatches('activities', { kind: 'meeting', assigneeId });
  const overlaps = listOverlappingMeetings(meetings, { id: meetingId, dueAt, endsAt });

  useEffect(() => {
    const offsetMs = Date.parse(dueAt) - Date.parse(previousDueAtRef.current);
    previousDueAtRef.current = dueAt;
    if (offsetMs !== 0) {
      const endTime = Date.parse(form.getValues('endsAt')) + offsetMs;
      form.setValue('endsAt', new Date(endTime).toISOString());
    }
  }, [form, dueAt]);

  return (
    <>
      <DateField form={form} name="dueAt" kind="instant" label={t('editor.starts')} />
      <DateField form={form} name="endsAt" kind="instant" label={t('editor.ends')} />
      {overlaps.length > 0 && (
        <Notice
          tone="warning"
          title={t('editor.overlapTitle')}
          message={overlaps
            .map((meeting) => `${getActivitySummary(meeting)}, ${formatMeetingHours(meeting)}`)
            .join('\n')}
        />
      )}
    </>
  );
}
