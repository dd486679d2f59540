import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { buildRequiredTextRule } from '../../api/validation';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { ChipGroup } from '../components/ChipGroup';
import { TextField } from '../forms/TextField';

const DEFAULT_RULE = buildRequiredTextRule('Name');

/**
 * Asks for one short text, such as a reason or a name.
 * @param {import('yup').StringSchema} [props.rule] By default the text is required.
 * @param {string[]} [props.suggestions] Chips that fill the field.
 */
export function TextPrompt({
  initialText = '',
  rule = DEFAULT_RULE,
  suggestions = [],
  confirmLabel,
  tone,
  closeSheet,
  ...fieldProps
}) {
  const form = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(object({ text: rule })),
  });
  const submitText = form.handleSubmit(({ text }) => closeSheet(text.trim()));
  const currentText = form.watch('text');

  return (
    <>
      <TextField
        form={form}
        name="text"
        autoFocus={suggestions.length === 0}
        onSubmitEditing={submitText}
        {...fieldProps}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === currentText}
              onPress={() => form.setValue('text', suggestion, { shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      )}
      <Button label={confirmLabel} tone={tone} onPress={submitText} />
    </>
  );
}
