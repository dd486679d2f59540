import { listOverlappingMeetings } from '../meetingForm';

function buildMeeting(id, startHour, endHour) {
  const buildInstant = (hour) => `2027-01-12T${hour}:00:00.000Z`;
  return { id, dueAt: buildInstant(startHour), endsAt: buildInstant(endHour) };
}

test.each([
  [buildMeeting('new', 10, 13), 1],
  [buildMeeting('new', 11, 15), 1],
  [buildMeeting('new', 14, 15), 0],
  [buildMeeting('new', 10, 12), 0],
  [buildMeeting('stored', 12, 14), 0],
])('finds for %o %i overlaps with a meeting from 12 to 14', (meeting, expectedCount) => {
  expect(listOverlappingMeetings([buildMeeting('stored', 12, 14)], meeting)).toHaveLength(
    expectedCount,
  );
});
