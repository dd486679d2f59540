import { settings } from '../../../config/settings.js';
import { toStorableText } from '../../core/records/normalization.js';

const MESSAGE_ID_PATTERN = /<[^\s<>]{1,500}>/g;

export function extractMessageIds(text) {
  return toStorableText(text).match(MESSAGE_ID_PATTERN) ?? [];
}

/** True for a Message-ID that this server issued. */
export function isOwnMessageId(messageId) {
  return messageId.endsWith(`@${settings.mailDomain}>`);
}
