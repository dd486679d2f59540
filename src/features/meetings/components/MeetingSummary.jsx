import { Typography } from '../../../design-system';
import { appendLocation, formatMeetingTime } from '../meetingPresentation';

/** The time and place in a meeting's timeline entry. */
export function MeetingSummary({ activity }) {
  if (activity.kind !== 'meeting') {
    return null;
  }
  return (
    <Typography variant="label" color="textSecondary" numberOfLines={2}>
      {appendLocation(formatMeetingTime(activity), activity)}
    </Typography>
  );
}
