import { useState } from 'react';
import { useController } from 'react-hook-form';
import { formatNumberInput, parseNumberInput } from '../../utils/numberInput';
import { TextField } from './TextField';

// A double holds 15 decimal digits exactly.
const MAX_INPUT_LENGTH = 15;

/** Its value is a number, null when empty, or NaN while the text is not a number. */
export function NumberField({ form, name, label }) {
  const { field } = useController({ control: form.control, name });
  const [text, setText] = useState(() => formatNumberInput(field.value));

  function handleTextChange(nextText) {
    setText(nextText);
    field.onChange(parseNumberInput(nextText));
  }

  return (
    <TextField
      form={form}
      name={name}
      label={label}
      value={text}
      onChangeText={handleTextChange}
      kind="signedNumber"
      maxLength={MAX_INPUT_LENGTH}
    />
  );
}
