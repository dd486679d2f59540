import { uniqBy } from 'es-toolkit';
import { Suppression } from '../../../models/Suppression.js';
import { insertRecords } from '../../core/records/recordStore.js';
import { listEmails } from '../../core/people/personAddresses.js';
import { queryRows } from '../../core/records/transactions.js';
import { listErasedAddresses } from './erasedAddresses.js';
import { saveErasedOptOuts, suppressEmail } from './suppressions.js';

/** Returns `{ matchKey, id, reason }` for each email. `id` is null unless it is suppressed. */
export function matchSuppressions(context, emails) {
  // A lookup for each email can scan the whole list each time while the statistics are outdated.
  return queryRows(
    context,
    `WITH matches AS MATERIALIZED (
       SELECT lower(email) AS match_key, id, reason FROM suppressions
       WHERE workspace_id = $workspaceId
         AND lower(email) = ANY(ARRAY(SELECT lower(unnest($emails::text[]))))
     )
     SELECT match_key AS "matchKey", id, reason
     FROM unnest($emails::text[]) WITH ORDINALITY AS input (email, position)
     CROSS JOIN lower(input.email) AS match_key
     LEFT JOIN matches USING (match_key)
     ORDER BY position`,
    { emails },
  );
}

/** Returns a function that gives the reason why one of `people` gets no marketing mail, if any. */
export async function loadSuppressionLookup(context, people) {
  const emails = people.flatMap(listEmails);
  const matches = emails.length > 0 ? await matchSuppressions(context, emails) : [];
  const reasonsByEmail = new Map(emails.map((email, index) => [email, matches[index].reason]));
  const erasedAddresses = emails.length > 0 ? await listErasedAddresses(context, emails) : [];
  for (const { email } of erasedAddresses.filter(({ isOptedOut }) => isOptedOut)) {
    reasonsByEmail.set(email, 'unsubscribed');
  }

  return function findSuppressionReason({ email, otherEmails }) {
    // A bounce concerns only its own address.
    const otherReasons = otherEmails.map((address) => reasonsByEmail.get(address));
    return (
      reasonsByEmail.get(email) ?? otherReasons.find((reason) => reason && reason !== 'bounced')
    );
  };
}

/** The bulk form of suppressEmail, for `{ email, reason }` pairs. */
export async function suppressEmails(context, pairs) {
  const optOuts = await saveErasedOptOuts(context, pairs);
  if (optOuts.length === 0) {
    return;
  }

  const emails = optOuts.map(({ email }) => email);
  const matches = (await matchSuppressions(context, emails)).map((match, index) => ({
    ...match,
    optOut: optOuts[index],
  }));
  const newMatches = uniqBy(
    matches.filter(({ id }) => !id),
    ({ matchKey }) => matchKey,
  );
  await insertRecords(
    context,
    Suppression,
    newMatches.map(({ optOut }) => optOut),
  );

  for (const match of matches) {
    if (!newMatches.includes(match) && match.reason !== match.optOut.reason) {
      await suppressEmail(context, match.optOut.email, match.optOut.reason);
    }
  }
}
