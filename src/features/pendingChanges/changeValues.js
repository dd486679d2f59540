import i18next, { t } from 'i18next';
import { findFieldType, findReferencedEntity } from '../../api/entityDeclarations';
import { formatDate, formatDateTime } from '../../utils/dates';
import { formatExactMoney } from '../../utils/money';

/** The translation object, in the record type's own namespace, that labels an enum field's values. */
const LABELS_KEY_BY_ENUM_FIELD = {
  kind: 'kinds',
  outcome: 'outcomes',
  priority: 'priorities',
  role: 'roles',
  source: 'sources',
  status: 'statuses',
  trigger: 'triggers',
  type: 'types',
};

const FORMAT_FUNCTION_BY_FIELD_TYPE = {
  Amount: (value, { currency }) => formatExactMoney(value, currency),
  CalendarDate: (value) => formatDate(value),
  Instant: (value) => formatDateTime(value),
  OptionalInstant: (value) => formatDateTime(value),
  Id: () => undefined,
};

/** Their values are internal. A rule's title states its condition as a sentence instead. */
const OPAQUE_FIELDS = [
  'conditionField',
  'conditionValue',
  'field',
  'mode',
  'operator',
  'order',
  'value',
];

const READABLE_LIST_FIELDS = ['options', 'otherEmails', 'otherPhones', 'tags'];

export function findTranslation(keys) {
  return i18next.exists(keys, { returnObjects: false }) ? t(keys) : undefined;
}

export function isEmptyValue(value) {
  return value == null || value.length === 0;
}

/**
 * Returns a field's value in the user's words, or undefined when it has no short wording, as for a
 * workflow's actions or a record that is not on the phone.
 * @param {{ entity: string, namespace: string, currency: string, findRecord: Function }} context
 */
export function formatFieldValue(context, field, value) {
  if (isEmptyValue(value)) {
    return t('pendingChanges:values.empty');
  }

  const referencedEntity = findReferencedEntity(context.entity, field);
  if (Array.isArray(value) && (referencedEntity || READABLE_LIST_FIELDS.includes(field))) {
    return value.flatMap((element) => formatFieldValue(context, field, element) ?? []).join(', ');
  }
  if (typeof value === 'object' || OPAQUE_FIELDS.includes(field)) {
    return undefined;
  }
  if (typeof value === 'boolean') {
    return t(value ? 'pendingChanges:values.yes' : 'pendingChanges:values.no');
  }
  if (field === 'entity') {
    return findTranslation(`${value}:title`);
  }
  if (field in LABELS_KEY_BY_ENUM_FIELD) {
    return findTranslation(`${context.namespace}:${LABELS_KEY_BY_ENUM_FIELD[field]}.${value}`);
  }
  if (referencedEntity) {
    const record = context.findRecord(referencedEntity, value);
    return record?.displayName ?? record?.name ?? record?.title ?? record?.pageName;
  }

  const formatValue = FORMAT_FUNCTION_BY_FIELD_TYPE[findFieldType(context.entity, field)] ?? String;
  return formatValue(value, context);
}
