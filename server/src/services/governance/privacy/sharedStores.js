import { ApiKey } from '../../../models/ApiKey.js';
import { Member } from '../../../models/Member.js';
import { findRecords } from '../../core/records/recordStore.js';
import { queryRows } from '../../core/records/transactions.js';
import { replaceStoredResponses } from '../../core/sync/idempotencyKeys.js';

// These stores have no workspace column, so the table scan cannot read them.

const ERASED_RESPONSE = {
  status: 409,
  body: JSON.stringify({
    error: { code: 'RECORD_ERASED', message: 'The response was erased', details: [] },
  }),
};

/** The key stays, so that a repeat of the request cannot create the person again. */
export async function eraseStoredResponses(context, { person, redactor }) {
  const callers = [
    ...(await findRecords(context, Member)),
    ...(await findRecords(context, ApiKey)),
  ];
  const ownIds = new Set(person.recordIds);
  const isAboutPerson = ({ data }) => ownIds.has(data?.id) || redactor.isMentionedIn(data);

  for (const { id: callerId } of callers) {
    await replaceStoredResponses(context, callerId, (body) =>
      typeof body === 'string' && body.startsWith('{') && isAboutPerson(JSON.parse(body))
        ? ERASED_RESPONSE
        : null,
    );
  }
}

/** A job has only ids, but the error of a failed attempt can quote a mail server's answer. */
export async function eraseJobErrors(context, { person: { emails } }) {
  const buildMentionSql = (textSql) =>
    `EXISTS (SELECT FROM unnest($emails::text[]) AS email WHERE strpos(lower(${textSql}), email) > 0)`;

  await queryRows(context, `DELETE FROM bullmq.event WHERE ${buildMentionSql('data::text')}`, {
    emails,
  });
  await queryRows(
    context,
    `UPDATE bullmq.job SET failed_reason = NULL, stacktrace = NULL
     WHERE ${buildMentionSql('concat(failed_reason, stacktrace)')}`,
    { emails },
  );
}
