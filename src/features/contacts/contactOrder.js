import { compareAscendingBy } from '../../utils/comparators';
import { normalizeSearchText } from '../../utils/search';

const compareSortKeys = compareAscendingBy('name');
const sortKeysByContact = new WeakMap();

function getSortKey(contact) {
  if (!sortKeysByContact.has(contact)) {
    sortKeysByContact.set(contact, { id: contact.id, name: normalizeSearchText(contact.name) });
  }
  return sortKeysByContact.get(contact);
}

/** Ignores case and accents. Keys are cached, because a search sorts again after each keystroke. */
export function compareContactsByName(first, second) {
  return compareSortKeys(getSortKey(first), getSortKey(second));
}
