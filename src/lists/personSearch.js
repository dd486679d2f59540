import { getPhoneDigits } from '../utils/search';
import { getCustomFieldText } from './customFieldText';

// Two words in the scripts from U+3001 on, which include Chinese, Japanese and Korean.
const EAST_ASIAN_NAME_PATTERN = /^([\u3001-\uffff]+)\s+([\u3001-\uffff]+)$/;

/** Such a name is typed without a space, with either part first. */
function getUnspacedNames({ name, firstName, lastName }) {
  const parts = EAST_ASIAN_NAME_PATTERN.exec(name ?? `${firstName} ${lastName}`);
  return parts && `${parts[1]}${parts[2]} ${parts[2]}${parts[1]}`;
}

/** The search fields of leads and contacts, besides their names. */
export const PERSON_SEARCH_FIELDS = [
  'company',
  'email',
  'jobTitle',
  'address',
  getUnspacedNames,
  (person) => person.otherEmails?.join(' '),
  getPhoneDigits,
  getCustomFieldText,
];
