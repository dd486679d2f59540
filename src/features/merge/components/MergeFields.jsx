import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DetailRow, ListGroup, RadioGroup } from '../../../design-system';
import { insertBreakOpportunities } from '../../../utils/lineBreaks';
import { useMergeFieldText } from '../hooks';
import { hasConflict, listMergeFields } from '../mergeRules';

const MAIN_ADDRESS_FIELDS = ['email', 'phone'];

/** Edits the form's `fieldsFromDuplicate`, and lists the values that need no choice. */
export function MergeFields({ form, merge }) {
  const { t } = useTranslation('merge');
  const { field: selection } = useController({
    control: form.control,
    name: 'fieldsFromDuplicate',
  });
  const { getFieldLabel, formatFieldValue } = useMergeFieldText(merge.entity);
  const fields = listMergeFields(merge);
  const nonConflictingFields = fields.filter((field) => !hasConflict(field));

  function getChoiceLabel(field) {
    const keepsBothValues =
      merge.recordType.merge.hasOtherAddresses && MAIN_ADDRESS_FIELDS.includes(field.path);
    return keepsBothValues ? t(`mainAddresses.${field.path}`) : getFieldLabel(field);
  }

  function listSourceOptions(field) {
    const [survivorText, duplicateText] = field.values.map((value) =>
      insertBreakOpportunities(formatFieldValue(field, value)),
    );
    return [
      { value: 'survivor', label: survivorText },
      { value: 'duplicate', label: duplicateText, description: t('fromDuplicate') },
    ];
  }

  function selectSource({ path }, source) {
    const otherPaths = selection.value.filter((selectedPath) => selectedPath !== path);
    selection.onChange(source === 'duplicate' ? [...otherPaths, path] : otherPaths);
  }

  return (
    <>
      {fields.filter(hasConflict).map((field) => (
        <RadioGroup
          key={field.path}
          label={getChoiceLabel(field)}
          options={listSourceOptions(field)}
          value={selection.value.includes(field.path) ? 'duplicate' : 'survivor'}
          onChange={(source) => selectSource(field, source)}
        />
      ))}
      {nonConflictingFields.length > 0 && (
        <ListGroup title={t('combinedValues')}>
          {nonConflictingFields.map((field) => (
            <DetailRow
              key={field.path}
              label={getFieldLabel(field)}
              value={formatFieldValue(field, field.values[0])}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
