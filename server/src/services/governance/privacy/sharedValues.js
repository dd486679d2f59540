import { queryRows } from '../../core/records/transactions.js';
import { buildAsciiLowerSql, buildContainsPattern, listFragmentPatterns } from './mentionSearch.js';
import {
  buildEmailPattern,
  buildPhrasePattern,
  compilePatterns,
  splitWords,
} from './textPatterns.js';

// The separator keeps a phrase from spanning two fields.
const DETAILS_SQL =
  "concat_ws(' | ', '', company, phone, other_phones, address, email, other_emails)";

const OTHERS_SQL = `
  SELECT workspace_id, id, concat_ws(' ', first_name, last_name, ${DETAILS_SQL}) AS text FROM leads
  UNION ALL SELECT workspace_id, id, concat_ws(' ', name, ${DETAILS_SQL}) FROM contacts
  UNION ALL SELECT workspace_id, id, concat_ws(' | ', phone, address) FROM companies
  UNION ALL SELECT workspace_id, id, concat_ws(' | ', title, fields ->> 'phone',
      fields ->> 'otherPhones', fields ->> 'address', fields ->> 'email', fields ->> 'otherEmails')
    FROM trash_entries WHERE entity IN ('leads', 'contacts')
  UNION ALL SELECT workspace_id, id, display_name FROM members
  UNION ALL SELECT id, id, concat_ws(' | ', name, postal_address) FROM workspaces`;

/** A name can also be stored as "Raman, Priya". */
function listLikePatterns(value) {
  const words = splitWords(value);
  return [words, words.toReversed()].map((form) => buildContainsPattern(...form));
}

/** Lists those of `values` that another person, a member or the business itself also has. */
export async function listSharedValues(context, personIds, values) {
  const rows = await queryRows(
    context,
    `SELECT text FROM (${OTHERS_SQL}) AS others
     WHERE workspace_id = $workspaceId AND id <> ALL($personIds::uuid[])
       AND ${buildAsciiLowerSql('text')} LIKE ANY($fragmentPatterns::text[])
       AND lower(text) LIKE ANY(ARRAY(SELECT lower(unnest($likePatterns::text[]))))`,
    {
      personIds,
      fragmentPatterns: values.map((value) => listFragmentPatterns(value)[0]),
      likePatterns: values.flatMap(listLikePatterns),
    },
  );

  return values.filter((value) => {
    const buildPattern = value.includes('@') ? buildEmailPattern : buildPhrasePattern;
    const pattern = compilePatterns([buildPattern(value)], 'iu');
    return rows.some(({ text }) => pattern.test(text));
  });
}
