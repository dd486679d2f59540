/** Builds a `tel:` URL. An extension is dialled after a pause, which a comma encodes. */
export function buildDialUrl(phone) {
  const dialString = phone
    // "+49 (0)30" shows a trunk prefix that an international call omits.
    .replace(/^(\s*\+\d+\s*)\(0\)/, '$1')
    .replace(/ext|x|#/i, ',')
    .replace(/[^\d+,]/g, '');
  return `tel:${dialString}`;
}
