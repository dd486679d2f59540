import { t } from 'i18next';
import FilePen from 'lucide-react-native/icons/file-pen';
import { findCommandSubject } from '../../api/entityDeclarations';
import { listEffects, mergeValues } from '../../sync/outboxItems';
import { formatCustomFieldValue } from '../customFields/customFieldValues';
import { findTranslation, formatFieldValue, isEmptyValue } from './changeValues';

// A role change can take away the feature that made a change.
const UNKNOWN_RECORD_TYPE = {
  labelKey: 'pendingChanges:record',
  fieldsKey: 'pendingChanges:fields',
  icon: FilePen,
  getTitle: (record) => record.name ?? record.title ?? record.subject,
};

function listStandardFields(context, { payload, baseValues }, { fieldsKey }) {
  const { customFields, ...values } = payload;
  return Object.entries(values).map(([field, value]) => ({
    key: field,
    label: findTranslation([`${fieldsKey}.${field}`, `pendingChanges:fields.${field}`]),
    value,
    baseValue: baseValues?.[field],
    formatValue: (fieldValue) => formatFieldValue(context, field, fieldValue),
  }));
}

function listCustomFields(context, { payload, baseValues }) {
  return Object.entries(payload.customFields ?? {}).map(([id, value]) => {
    const customField = context.customFields.find((candidate) => candidate.id === id);
    return {
      key: id,
      label: customField?.name,
      value,
      baseValue: baseValues?.customFields?.[id],
      formatValue: (fieldValue) =>
        isEmptyValue(fieldValue)
          ? t('pendingChanges:values.empty')
          : formatCustomFieldValue(customField, fieldValue),
    };
  });
}

function describeFields(context, item, recordType) {
  return [...listStandardFields(context, item, recordType), ...listCustomFields(context, item)]
    .filter(({ label }) => label)
    .filter(
      ({ value, formatValue }) =>
        item.op === 'update' || (!isEmptyValue(value) && formatValue(value)),
    )
    .map(({ key, label, value, baseValue, formatValue }) => ({
      key,
      label,
      text: formatValue(value) ?? t('pendingChanges:values.changed'),
      previousText: isEmptyValue(baseValue) ? undefined : formatValue(baseValue),
    }));
}

/** Identifies the record that an item is about. */
export function getChangeSubject({ entity, record, payload }) {
  return { entity: findCommandSubject(entity) ?? entity, id: (record ?? payload).id };
}

/**
 * Reduces the items of one action to the `item` that stands for it: the first rejected one, or else
 * the first, with the action's other values for that record.
 */
export function combineItems(items) {
  const mainItem = items.find((item) => item.error) ?? items[0];
  const similarItems = items.filter(({ entity }) => entity === mainItem.entity);
  const getSubjectId = (item) => getChangeSubject(item).id;
  const recordItems = similarItems.filter((item) => getSubjectId(item) === getSubjectId(mainItem));

  const payloads = recordItems.map((item) => item.payload);
  const baseValueSets = recordItems.map((item) => item.baseValues ?? {});
  return {
    item: {
      ...mainItem,
      payload: payloads.reduce(mergeValues),
      baseValues: baseValueSets.reduceRight(mergeValues),
    },
    otherRecordCount: new Set(similarItems.map(getSubjectId)).size - 1,
  };
}

/**
 * Describes an outbox item in the user's words. The item holds its own copy of the record, so it
 * stays readable after the record has left the phone.
 * @param {object} context Has `recordTypes`, `customFields`, `currency` and `findRecord`.
 * @param {import('../../sync/outboxItems').OutboxItem} item
 */
export function describeChange(context, item) {
  const { entity, id } = getChangeSubject(item);
  const isCommand = entity !== item.entity;
  const findRecordType = (name) => context.recordTypes.find((type) => type.entity === name);
  const recordType = findRecordType(item.entity) ?? findRecordType(entity) ?? UNKNOWN_RECORD_TYPE;
  const [namespace] = recordType.labelKey.split(':');

  const record = isCommand
    ? item.record
    : mergeValues(item.record ?? {}, listEffects(item)[0].payload);
  const typeLabel =
    entity === 'activities' ? t(`activities:kinds.${record.kind}`) : t(recordType.labelKey);
  const formScreen = findRecordType(item.entity)?.formScreen;
  const isEditable = formScreen && ['create', 'update'].includes(item.op);

  return {
    icon: recordType.icon,
    title: recordType.getTitle(record, context.customFields) || typeLabel,
    summary: isCommand
      ? t(`pendingChanges:commands.${item.entity}`)
      : t(`pendingChanges:operations.${item.op}`, { type: typeLabel }),
    fields: describeFields({ ...context, entity: item.entity, namespace }, item, recordType),
    editRoute: isEditable ? { name: formScreen, params: { id } } : undefined,
  };
}
