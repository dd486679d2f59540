import { t } from 'i18next';
import { normalizeSearchText } from '../../utils/search';

const OTHER_INITIAL = '#';

/** Returns the letter under which a name is sorted, or "#" for digits and scripts without case. */
export function getSortInitial(name) {
  const [character = ''] = normalizeSearchText(name);
  const initial = character.toUpperCase();
  return initial === character ? OTHER_INITIAL : initial;
}

/** Returns a count such as "12 leads" for the result of useRecordList. */
export function formatListCount(entity, list) {
  if (list.isLoading) {
    return t('states.loading');
  }
  if (list.total !== undefined) {
    return t(`${entity}:count`, { count: list.total });
  }

  const subject = t(`${entity}:count`, { count: list.records.length });
  return list.records.length > 0 ? t('lists:minimumCount', { subject }) : undefined;
}
