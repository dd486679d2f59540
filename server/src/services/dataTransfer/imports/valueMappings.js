import { memoize, pick } from 'es-toolkit';
import { ValidationError } from '../../../errors.js';

/** The function returns the user's choice for a text, else the suggestion, else null. */
function createValueResolver({ valueMappings }, { field, suggestValue }, options) {
  // A chosen stage or member can have been removed since.
  const isAvailable = (value) => value === null || options.some((option) => option.value === value);
  const chosenValuesByText = new Map(
    valueMappings
      .filter((mapping) => mapping.field === field && isAvailable(mapping.value))
      .map(({ text, value }) => [text, value]),
  );

  return memoize((text) =>
    chosenValuesByText.has(text)
      ? chosenValuesByText.get(text)
      : (suggestValue(text, options) ?? null),
  );
}

/** Gives `resolveValue(text)` to each of the mapped columns whose field has options. */
export async function addValueResolvers(context, importRecord, mappedColumns) {
  const columns = [];
  for (const column of mappedColumns) {
    const options = await column.target.listOptions?.(context);
    const resolveValue = options && createValueResolver(importRecord, column.target, options);
    columns.push({ ...column, resolveValue });
  }
  return columns;
}

function getOptionField(fields, fieldName) {
  const target = fields.find(({ field, listOptions }) => field === fieldName && listOptions);
  if (!target) {
    throw new ValidationError(
      'INVALID_MAPPING',
      'field',
      `field must name a field with hasOptions, received "${fieldName}"`,
    );
  }
  return target;
}

/** Lists a field's options, and the one that each text of a column would get. */
export async function describeColumnValues(context, importRecord, fields, { columnIndex, field }) {
  const target = getOptionField(fields, field);
  const options = await target.listOptions(context);
  const resolveValue = createValueResolver(importRecord, target, options);
  const { distinctTexts = [] } = importRecord.columns[columnIndex] ?? {};

  return {
    options: options.map((option) => pick(option, ['value', 'label'])),
    values: distinctTexts.map((text) => ({ text, value: resolveValue(text) })),
  };
}

export async function assertValueMappingsValid(context, valueMappings, fields) {
  const listOptions = memoize((field) => getOptionField(fields, field).listOptions(context));

  for (const { field, value } of valueMappings) {
    const options = await listOptions(field);
    if (value !== null && !options.some((option) => option.value === value)) {
      throw new ValidationError(
        'INVALID_MAPPING',
        'valueMappings',
        `valueMappings has an unknown value for field "${field}": "${value}"`,
      );
    }
  }
}
