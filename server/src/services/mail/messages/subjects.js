import { toComparableText } from '../../core/records/normalization.js';

const REPLY_PREFIX_PATTERN = /^(?:(?:re|fwd?|aw|wg|sv|tr|rv|res|antw) ?: *)+/i;

function removeReplyPrefixes(subject) {
  return subject.trim().replace(REPLY_PREFIX_PATTERN, '');
}

export function buildReplySubject(subject) {
  return `Re: ${removeReplyPrefixes(subject)}`;
}

export function isSameSubject(subject, otherSubject) {
  return (
    toComparableText(removeReplyPrefixes(subject)) ===
    toComparableText(removeReplyPrefixes(otherSubject))
  );
}
