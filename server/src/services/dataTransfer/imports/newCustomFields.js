import { assertPermission, hasPermission } from '../../core/access/permissions.js';
import { createCustomField } from '../../core/customFields/customFields.js';
import { assertMatchesSchema, matchesSchema } from '../../core/records/contractSchemas.js';
import { generateRecordId } from '../../core/records/recordStore.js';
import { getCustomFieldPath } from '../../core/records/customFieldValues.js';

const NEW_FIELD_PREFIX = 'newCustomField.';
const PERMISSION = 'settings.manage';

export function canCreateCustomFields(context, { entity }) {
  return hasPermission(context, PERMISSION) && matchesSchema('CustomFieldEntity', entity);
}

/** Creates a custom field for each column that `mapping` asks one for, and maps the column to it. */
export async function createMappedCustomFields(context, { entity, columns }, mapping) {
  const fieldsByColumnName = new Map(Object.entries(mapping));

  for (const { name, distinctTexts = [] } of columns) {
    const field = fieldsByColumnName.get(name);
    if (field?.startsWith(NEW_FIELD_PREFIX)) {
      const type = field.slice(NEW_FIELD_PREFIX.length);
      const options = type === 'choice' ? distinctTexts : [];
      const input = { id: generateRecordId(), entity, name, type, options };

      assertPermission(context, PERMISSION);
      assertMatchesSchema('CustomFieldCreate', input);
      fieldsByColumnName.set(name, getCustomFieldPath(await createCustomField(context, input)));
    }
  }
  return Object.fromEntries(fieldsByColumnName);
}
