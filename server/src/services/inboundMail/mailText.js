const MESSAGE_ID_PATTERN = /<[^\s<>]{1,500}>/g;

/** PostgreSQL cannot store NUL characters or unpaired surrogates, and real mail has both. */
export function sanitizeMailText(text = '') {
  return text.replaceAll('\0', '').toWellFormed().trim();
}

export function extractMessageIds(text) {
  return sanitizeMailText(text).match(MESSAGE_ID_PATTERN) ?? [];
}
