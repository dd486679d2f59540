import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { DependentsNotice } from '../../../core/dependents/DependentsNotice';
import * as ROUTES from '../../../core/routes';
import { MarkdownField } from '../../../core/content/MarkdownField';
import { ConflictNotice } from '../../../core/timeline/ConflictNotice';
import {
  FormScreen,
  RecordFallbackScreen,
  TextField,
  ToggleField,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useRecordDeletion } from '../../../sync/useRecordDeletion';
import { getNewTemplateValues, listMergeFields, useTemplateForm } from '../templateForm';
import { getTemplateName } from '../templatePresentation';

function useDeleteAction(template, form) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const confirmAndDelete = useRecordDeletion('templates');

  function deleteTemplate() {
    return confirmAndDelete(template, {
      title: t('editor.deleteTitle', { name: getTemplateName(template) }),
      message: t('editor.deleteMessage'),
      notice: <DependentsNotice ids={[template.id]} />,
      successMessage: t('editor.deleted'),
      form,
      onDeleted: () => navigation.goBack(),
    });
  }
  return template && { icon: Trash, label: t('editor.delete'), onPress: deleteTemplate };
}

function TemplateEditor({ template, kind, newId }) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const form = useTemplateForm(template ?? getNewTemplateValues(kind));
  const deleteAction = useDeleteAction(template, form);

  async function openPreview() {
    if (await form.trigger(['subject', 'body'], { shouldFocus: true })) {
      navigation.navigate(ROUTES.TEMPLATE_PREVIEW, { template: form.getValues() });
    }
  }

  async function saveTemplate(values) {
    if (template) {
      await updateRecord('templates', template, values);
    } else {
      await createRecord('templates', newId ? { ...values, id: newId } : values, {
        localValues: { authorId: member.id },
      });
    }
    showSuccess(t('editor.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(template ? 'editor.editTitle' : 'editor.createTitle')}
      subtitle={t(`kinds.${kind}`)}
      actions={[{ icon: Eye, label: t('preview.title'), onPress: openPreview }, deleteAction]}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveTemplate}
    >
      {template && <ConflictNotice parentId={template.id} />}
      <TextField
        form={form}
        name="name"
        label={t('fields.name')}
        hint={t('editor.nameHint')}
        nextField="subject"
      />
      <TextField
        form={form}
        name="subject"
        label={t('fields.subject')}
        hint={kind === 'saved_reply' && t('editor.optionalSubjectHint')}
        nextField="body"
      />
      <MarkdownField
        form={form}
        name="body"
        label={t('fields.body')}
        hint={t('editor.bodyHint', { skipInterpolation: true })}
        mergeFields={listMergeFields(kind)}
      />
      <ToggleField
        form={form}
        name="enabled"
        label={t('fields.enabled')}
        hint={t(`kindDetails.${kind}.enabledHint`)}
      />
    </FormScreen>
  );
}

/** Route parameters: `id`, or the `kind` and optional `newId` of a new template. */
export function TemplateFormScreen({ route }) {
  const { id, newId, kind = 'saved_reply' } = route.params ?? {};
  const query = useEditedRecord('templates', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <TemplateEditor template={query.record} kind={query.record?.kind ?? kind} newId={newId} />;
}
