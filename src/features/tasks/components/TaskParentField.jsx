import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { RecordPicker } from '../../../core/search/RecordPicker';
import { listEditableParentTypes } from '../../../core/timeline/activityPermissions';
import { useActivityParent } from '../../../core/timeline/hooks';
import { FieldFrame, ListGroup, ListItem, PickerButton, useDialogs } from '../../../design-system';

/** Opens the record of a saved task or meeting, which cannot move to another record. */
export function TaskParentLink({ task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recordType, name, detailScreen } = useActivityParent(task);

  if (!detailScreen) {
    return null;
  }
  return (
    <ListGroup>
      <ListItem
        icon={recordType.icon}
        title={name}
        description={t(recordType.labelKey)}
        onPress={() => navigation.navigate(detailScreen, { id: task.parentId })}
      />
    </ListGroup>
  );
}

/** Chooses the record of a new task or meeting. */
export function TaskParentField({ form }) {
  const { t } = useTranslation('tasks');
  const profile = useProfile();
  const { showSheet } = useDialogs();
  const { field, fieldState } = useController({ control: form.control, name: 'parent' });
  const { name } = useActivityParent(field.value ?? {});
  const label = t('editor.parent');

  async function openPicker() {
    const parent = await showSheet(RecordPicker, {
      title: label,
      parentTypes: listEditableParentTypes(profile),
    });
    if (parent) {
      field.onChange(parent);
      // The previous assignee may not read the new record.
      form.setValue('assigneeId', profile.member.id);
    }
  }

  return (
    <FieldFrame label={label} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={name}
        placeholder={t('editor.parentPlaceholder')}
        hasError={fieldState.invalid}
        onPress={openPicker}
      />
    </FieldFrame>
  );
}
