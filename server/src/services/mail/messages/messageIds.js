import { toStorableText } from '../../core/records/normalization.js';

const MESSAGE_ID_PATTERN = /<[^\s<>]{1,500}>/g;

export function extractMessageIds(text) {
  return toStorableText(text).match(MESSAGE_ID_PATTERN) ?? [];
}
