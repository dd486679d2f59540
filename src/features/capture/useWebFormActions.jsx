import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DependentsNotice } from '../../core/dependents/DependentsNotice';
import * as ROUTES from '../../core/routes';
import { useAction, useDialogs, useFeedback } from '../../design-system';
import { useRecordEdits } from '../../sync/syncHooks';
import { useRecordDeletion } from '../../sync/useRecordDeletion';

const NEW_FORM_LOCAL_VALUES = { kind: 'web_form', enabled: true, url: null, lastLeadAt: null };

export function useWebFormActions() {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  const { promptText } = useDialogs();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const confirmAndDelete = useRecordDeletion('capture-sources');
  const nameFieldProps = { label: t('fields.name'), placeholder: t('webForm.namePlaceholder') };

  const [createForm] = useAction(async () => {
    const name = await promptText({
      ...nameFieldProps,
      title: t('webForm.createTitle'),
      confirmLabel: t('webForm.create'),
    });
    if (name) {
      const options = { localValues: NEW_FORM_LOCAL_VALUES };
      const id = await createRecord('capture-sources', { name }, options);
      showSuccess(t('webForm.created'));
      navigation.navigate(ROUTES.CAPTURE_SOURCE_DETAIL, { id });
    }
  });

  const [renameForm] = useAction(async (source) => {
    const name = await promptText({
      ...nameFieldProps,
      title: t('webForm.rename'),
      initialText: source.name,
      confirmLabel: t('actions.save'),
    });
    if (name) {
      await updateRecord('capture-sources', source, { name });
      showSuccess(t('webForm.renamed'));
    }
  });

  function deleteForm(source) {
    return confirmAndDelete(source, {
      title: t('webForm.deleteTitle', { name: source.name }),
      message: t('webForm.deleteMessage'),
      notice: <DependentsNotice ids={[source.id]} />,
      successMessage: t('webForm.deleted'),
      onDeleted: () => navigation.goBack(),
    });
  }

  return { createForm, renameForm, deleteForm };
}
