import { t } from 'i18next';

/**
 * One row of the filter sheet, and its chip.
 * @typedef {object} FilterField
 * @property {string} key
 * @property {string} label
 * @property {'leads' | 'tags' | 'customFields'} [section] Its group in the sheet.
 * @property {(filters: object) => string | undefined} getValueLabel Undefined while it is unused.
 * @property {(valueLabel: string) => string} [getChipLabel] By default the chip shows the value.
 * @property {(filters: object) => object} getClearingChanges
 * @property {(dialogs: object, filters: object) => Promise<object | undefined>} [chooseChanges]
 *   Resolves to undefined on dismissal. Without it, only a link or a saved view sets the filter.
 * @property {{ label: string, changes?: object }[]} [shortcuts] Chips above the list while it is
 *   unused. One without `changes` calls `chooseChanges`.
 */

/** A filter that only a link or a saved view sets. */
export function buildLinkField({ name, formatValue, ...fieldOptions }) {
  return {
    key: name,
    getValueLabel: (filters) => (name in filters ? formatValue(filters[name]) : undefined),
    getClearingChanges: () => ({ [name]: undefined }),
    ...fieldOptions,
  };
}

/** Keeps `field` removable, for a filter that the member gets only from a link or a view. */
export function toLinkField({ chooseChanges, shortcuts, ...field }) {
  return field;
}

function findOptionLabel(options, value) {
  return options.find((option) => option.value === value)?.label ?? t('lists:filters.unnamedValue');
}

/** @param {() => import('../../../design-system/dialogs/ChoiceRow').Option[]} field.listOptions */
export function buildChoiceField({ name, label, listOptions, ...fieldOptions }) {
  async function chooseChanges({ chooseOption }, filters) {
    const options = listOptions();
    const option = await chooseOption({ title: label, options, selectedValue: filters[name] });
    return option && { [name]: option.value };
  }

  const formatValue = (value) => findOptionLabel(listOptions(), value);
  const shortcuts = [{ label }];
  return buildLinkField({ name, label, formatValue, chooseChanges, shortcuts, ...fieldOptions });
}

export function buildMultipleChoiceField({ name, label, listOptions, ...fieldOptions }) {
  async function chooseChanges({ chooseValues }, filters) {
    const selectedValues = filters[name] ?? [];
    const values = await chooseValues({ title: label, options: listOptions(), selectedValues });
    return values && { [name]: values };
  }

  const formatValue = (values) =>
    values.map((value) => findOptionLabel(listOptions(), value)).join(', ');
  return buildChoiceField({ name, label, formatValue, chooseChanges, ...fieldOptions });
}

export function buildToggleField({ name, label, ...fieldOptions }) {
  return buildLinkField({
    name,
    label,
    formatValue: () => t('lists:filters.yes'),
    getChipLabel: () => label,
    chooseChanges: async (_dialogs, filters) => ({ [name]: !filters[name] }),
    shortcuts: [{ label, changes: { [name]: true } }],
    ...fieldOptions,
  });
}

/** Returns `{ field, label }` for each of `fields` that `filters` use. */
export function listActiveChips(fields, filters) {
  return fields.flatMap((field) => {
    const valueLabel = field.getValueLabel(filters);
    return valueLabel ? { field, label: field.getChipLabel?.(valueLabel) ?? valueLabel } : [];
  });
}
