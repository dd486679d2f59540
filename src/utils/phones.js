// "+" or "00" and a country calling code. ITU-T E.164 assigns them so that none starts another.
const INTERNATIONAL_PREFIX_PATTERN =
  /^(\+|00)([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** Returns the digits that a number has in its national and in its international form. */
export function getNationalNumber(phone) {
  return phone
    .replace(/[^\d+]/g, '')
    .replace(INTERNATIONAL_PREFIX_PATTERN, '')
    .replace(/^[+0]+/, '');
}

/** Lists the phone numbers of a record, the main one first. */
export function listPhones({ phone, otherPhones = [] }) {
  return [phone, ...otherPhones].filter(Boolean);
}
