import { randomBytes } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { settings } from '../../../config/settings.js';
import { NotFoundError } from '../../../errors.js';
import { Member } from '../../../models/Member.js';
import { buildMemberContext, getActingMember } from '../access/actors.js';
import { findVisibleRecords } from '../access/visibleRecords.js';
import { findEntity } from '../records/entityRegistry.js';
import { getRecord, updateRecords } from '../records/recordStore.js';
import { runInTransaction } from '../records/transactions.js';
import { hashToken } from '../secrets/tokenHashes.js';
import { addParentNames } from '../timeline/activityList.js';
import { findSystemContext } from '../workspaces/workspaceLookup.js';
import { buildFeedFile } from './calendarFiles.js';

const TOKEN_BYTE_COUNT = 24;
const FEED_HISTORY_DAYS = 90;
const MAX_FEED_MEETING_COUNT = 5000;

function saveTokenHash(requestContext, calendarTokenHash) {
  const { id } = getActingMember(requestContext);
  return runInTransaction(requestContext, (context) =>
    updateRecords(context, Member, { id }, { calendarTokenHash }),
  );
}

export async function getCalendarFeedStatus(context) {
  const member = await getRecord(context, Member, getActingMember(context).id);
  return { isActive: Boolean(member.calendarTokenHash) };
}

/** Ends the member's previous feed. Only the token's hash is stored, so the URL is returned once. */
export async function createCalendarFeed(context) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('hex');
  await saveTokenHash(context, hashToken(token));
  return { url: `${settings.publicUrl}/public/calendars/${token}/meetings.ics` };
}

export async function deleteCalendarFeed(context) {
  await saveTokenHash(context, null);
}

/** Returns the calendar file of the meetings that the token's member has and may still read. */
export async function renderCalendarFeed(token) {
  const member = await Member.findOne({
    where: { calendarTokenHash: hashToken(token), active: true },
    raw: true,
  });
  const systemContext = member && (await findSystemContext(member.workspaceId, 'account'));
  if (!systemContext) {
    throw new NotFoundError('token names no calendar feed');
  }

  const context = buildMemberContext(systemContext, member);
  const meetings = await findVisibleRecords(
    context,
    findEntity('activities'),
    {
      kind: 'meeting',
      assigneeId: member.id,
      dueAt: { [Op.gte]: subDays(new Date(), FEED_HISTORY_DAYS) },
    },
    { order: ['dueAt'], limit: MAX_FEED_MEETING_COUNT },
  );
  return buildFeedFile(context.workspace.name, await addParentNames(context, meetings));
}
