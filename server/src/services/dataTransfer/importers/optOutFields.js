import { parseBoolean } from '../../core/text/booleanText.js';
import { isMissingValue } from '../importRows/rowEntries.js';
import { suggestByPattern } from '../importRows/valueSuggestions.js';
import { splitWords } from './headerAliases.js';

// Each status but the last is a suppression reason. An earlier one takes precedence.
const PATTERN_BY_EMAIL_STATUS = {
  complained: /complain|spam|abuse/,
  unsubscribed: /unsub|opt(?:ed)? ?out|revoked|withdrawn|denied|declined|refused|do not/,
  bounced: /bounce|cleaned|invalid|undeliverable/,
  manual:
    /manual|suppress|block|blacklist|archived|^(?:not|non|never) ?(?:subscribed|opted|consent)/,
  subscribed:
    /subscribed|opt(?:ed)? ?in|^(?:active|valid|verified|confirmed|implied|express)|consent|pending/,
};
const EMAIL_STATUSES = Object.keys(PATTERN_BY_EMAIL_STATUS);

function suggestEmailStatus(text) {
  const isSubscribed = parseBoolean(text);
  if (isSubscribed === undefined) {
    return suggestByPattern(text, PATTERN_BY_EMAIL_STATUS);
  }
  return isSubscribed ? 'subscribed' : 'manual';
}

function buildEmailStatusField(suggestValue) {
  return {
    isRepeatable: true,
    listOptions: () => EMAIL_STATUSES.toReversed().map((value) => ({ value })),
    suggestValue,
    warningCode: 'UNKNOWN_STATUS',
  };
}

/** Any cell but a negative one sets `status`, because some tools write the date or the cause. */
function buildFlagField(status) {
  const isNegative = (text) =>
    parseBoolean(text) === false ||
    isMissingValue(text) ||
    /^(?:subscribed|opted in|allow|not )/i.test(text);
  return buildEmailStatusField((text) => (isNegative(text) ? 'subscribed' : status));
}

/** @type {Record<string, import('./importers.js').ImportField>} */
export const OPT_OUT_FIELDS = {
  emailOptOut: {
    ...buildFlagField('unsubscribed'),
    aliases: splitWords('unsubscribed emailoptout'),
    headerPattern:
      /^(?!.*(?:sms|text|fax|call|phone|whatsapp|tracking|link|url|token)).*(?:unsub|opt(?:ed)?out|dono?t(?:e?mail|contact|allow(?:bulk)?emails))/,
  },
  emailStatus: {
    ...buildEmailStatusField(suggestEmailStatus),
    aliases: splitWords(
      `emailstatus emailsubscription emailsubscriptionstatus subscriptionstatus subscriberstatus
      marketingstatus emailmarketingstatus marketingconsent emailmarketingconsent emailconsent
      emailpermissionstatus acceptsmarketing acceptsemailmarketing subscribed optin emailoptin
      optedin marketingoptin emailmarketingoptin newsletteroptin`,
    ),
  },
  emailBounced: {
    ...buildFlagField('bounced'),
    aliases: splitWords('emailbounced isemailbounced emailbounceddate emailhardbouncereason'),
  },
};

/** Returns the row's most restrictive status, or undefined when it has none. */
export function getEmailStatus({ values }) {
  const statuses = Object.keys(OPT_OUT_FIELDS).flatMap((field) => values[field] ?? []);
  return EMAIL_STATUSES.find((status) => statuses.includes(status));
}
