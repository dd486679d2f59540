import AtSign from 'lucide-react-native/icons/at-sign';
import Camera from 'lucide-react-native/icons/camera';
import Paperclip from 'lucide-react-native/icons/paperclip';
import CloseIcon from 'lucide-react-native/icons/x';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup, Column, IconButton, spacing, TextField } from '../../design-system';
import { formatFileSize } from '../files/attachments';
import { useFileAttachment } from '../files/useFileAttachment';
import { useMentionableMembers } from './hooks';
import { listMentionedMembers, listMentionSuggestions } from './mentions';

const MAX_SUGGESTION_COUNT = 5;

/** Edits the form's `body` and `attachments`, and completes @mentions of those who read `parent`. */
export function NoteField({ form, parent, ...textFieldProps }) {
  const { t } = useTranslation('activities');
  const members = useMentionableMembers(parent);
  const body = useWatch({ control: form.control, name: 'body' });
  const { field: filesField } = useController({ control: form.control, name: 'attachments' });
  const attachments = filesField.value;
  const chooseFiles = useFileAttachment(attachments, (nextAttachments) => {
    filesField.onChange(nextAttachments);
    form.clearErrors('body');
  });
  const suggestions = listMentionSuggestions(body, members).slice(0, MAX_SUGGESTION_COUNT);
  const names = listMentionedMembers(body, members).map(({ displayName }) => displayName);

  function completeMention(text) {
    form.setValue('body', text, { shouldDirty: true });
    form.setFocus('body');
  }

  return (
    <Column gap="xs">
      <TextField
        form={form}
        name="body"
        kind="multiline"
        hint={names.length > 0 && t('editor.mentionHint', { names: names.join(', ') })}
        trailing={
          <IconButton
            icon={Camera}
            iconSize={20}
            color="textSecondary"
            label={t('files:add')}
            onPress={chooseFiles}
            style={styles.fileButton}
          />
        }
        {...textFieldProps}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map(({ member, text }) => (
            <Chip
              key={member.id}
              isSelected
              icon={AtSign}
              label={member.displayName}
              aria-label={t('editor.mention', { name: member.displayName })}
              onPress={() => completeMention(text)}
            />
          ))}
        </ChipGroup>
      )}
      {attachments.length > 0 && (
        <ChipGroup>
          {attachments.map(({ id, fileName, size }) => (
            <Chip
              key={id}
              icon={Paperclip}
              trailingIcon={CloseIcon}
              label={`${fileName} · ${formatFileSize(size)}`}
              aria-label={t('actions.remove', { name: fileName })}
              onPress={() => filesField.onChange(attachments.filter((file) => file.id !== id))}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fileButton: { alignSelf: 'flex-start', marginRight: -spacing.md },
});
