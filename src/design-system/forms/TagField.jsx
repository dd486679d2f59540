import CloseIcon from 'lucide-react-native/icons/x';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getContractSchema } from '../../api/validation';
import { addTags, hasTag } from '../../utils/tags';
import { Chip } from '../components/Chip';
import { ChipGroup } from '../components/ChipGroup';
import { BareTextInput } from './BareTextInput';
import { FieldFrame, useControlStyle } from './FieldFrame';

const MAX_SUGGESTION_COUNT = 6;
const MAX_TAG_LENGTH = getContractSchema('ShortText').maxLength;

/** Its value is an array of tags. A comma or the return key ends a tag. */
export function TagField({ form, name, label, hint, suggestions = [], ...inputProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const [draft, setDraft] = useState(null);
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError: fieldState.invalid, isFocused });

  const committedTags = draft?.committedTags ?? field.value;
  const draftText = draft?.text ?? '';
  const visibleSuggestions = suggestions
    .filter(
      (tag) =>
        !hasTag(committedTags, tag) && tag.toLowerCase().includes(draftText.trim().toLowerCase()),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  // The form's value includes the unfinished text, so that saving never loses it.
  function updateTags(tags, text) {
    setDraft(text === '' ? null : { committedTags: tags, text });
    field.onChange(addTags(tags, [text]));
  }

  function handleTextChange(text) {
    const parts = text.split(',');
    updateTags(addTags(committedTags, parts.slice(0, -1)), parts.at(-1));
  }

  function removeTag(tag) {
    updateTags(
      committedTags.filter((otherTag) => otherTag !== tag),
      draftText,
    );
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <View style={controlStyle}>
        <BareTextInput
          ref={field.ref}
          aria-label={label}
          placeholder={t('form.addTag')}
          value={draftText}
          maxLength={MAX_TAG_LENGTH}
          autoCapitalize="none"
          submitBehavior="submit"
          onChangeText={handleTextChange}
          onSubmitEditing={() => setDraft(null)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      {committedTags.length + visibleSuggestions.length > 0 && (
        <ChipGroup>
          {committedTags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('actions.remove', { name: tag })}
              isSelected
              trailingIcon={CloseIcon}
              onPress={() => removeTag(tag)}
            />
          ))}
          {visibleSuggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon={Plus}
              onPress={() => updateTags([...committedTags, tag], '')}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
