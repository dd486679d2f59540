import { t } from 'i18next';

/** Reads `key` from the entity's own strings. The suppression list has its strings in this feature. */
export function getEntityText(entity, key) {
  return t([`${entity}:${key}`, `dataTransfer:entities.${entity}.${key}`]);
}
