/** An extension is dialled after a pause, which a comma encodes. */
function toDialString(phone) {
  return (
    phone
      // "+49 (0)30" shows a trunk prefix that an international call omits.
      .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
      .replace(/ext|x|#/i, ',')
      .replace(/[^\d+,]/g, '')
  );
}

function toMessageNumber(phone) {
  return toDialString(phone).split(',')[0];
}

export function buildDialUrl(phone) {
  return `tel:${toDialString(phone)}`;
}

export function buildTextUrl(phone) {
  return `sms:${toMessageNumber(phone)}`;
}

/** Returns null for a national number, which WhatsApp would read as one of another country. */
export function buildWhatsAppUrl(phone) {
  const [, digits] = /^(?:\+|00)(\d+)$/.exec(toMessageNumber(phone)) ?? [];
  return digits ? `https://wa.me/${digits}` : null;
}
