import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { array, mixed, object } from 'yup';
import { buildRequiredTextRule, getContractSchema } from '../../api/validation';
import { addTags } from '../../utils/tags';

const MAX_OPTION_COUNT = getContractSchema('CustomFieldFields.options').maxItems;
const MAX_OPTION_LENGTH = getContractSchema('ShortText').maxLength;

// A longer list counts as replaced, so that the user need not answer for each option.
const MAX_UNDECIDED_OPTION_COUNT = 5;

/** Casts text with one option on each line to an array without blank or repeated options. */
const optionsRule = array()
  .transform((_value, text) => addTags([], text.split('\n')))
  .min(1, () => t('errors:OPTIONS_REQUIRED'))
  .max(MAX_OPTION_COUNT, () => t('validation.maxItems', { count: MAX_OPTION_COUNT }))
  .test(
    'optionLength',
    () => t('customFields:editor.optionTooLong', { count: MAX_OPTION_LENGTH }),
    (options) => options.every((option) => option.length <= MAX_OPTION_LENGTH),
  );

const emptyOptionsRule = array().transform(() => []);

/** Needs the form context `{ otherNames }`, the names of the entity's other fields in lower case. */
export const customFieldResolver = yupResolver(
  object({
    name: buildRequiredTextRule('CustomFieldFields.name')
      .trim()
      .test(
        'unused',
        () => t('errors:DUPLICATE_NAME'),
        (name, { options }) => !options.context.otherNames.includes(name.toLowerCase()),
      ),
    type: mixed(),
    options: array().when('type', ([type]) => (type === 'choice' ? optionsRule : emptyOptionsRule)),
  }),
);

export function getCustomFieldFormValues({ name = '', type = 'text', options = [] } = {}) {
  return { name, type, options: options.join('\n') };
}

/**
 * Returns `{ from, to }` for each option that is gone. `to` is null for a removal, and undefined
 * where only the user knows whether a new option renames it.
 */
export function listOptionChanges(oldOptions, newOptions) {
  const removedOptions = oldOptions.filter((option) => !newOptions.includes(option));
  const canBeRename =
    removedOptions.length <= MAX_UNDECIDED_OPTION_COUNT &&
    newOptions.some((option) => !oldOptions.includes(option));

  return removedOptions.map((from) => ({ from, to: canBeRename ? undefined : null }));
}
