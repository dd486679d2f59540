import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import { toPersonValues } from '../../../core/people/personForm';
import { TagsEditor } from '../../../core/recordDetail/TagsEditor';
import * as ROUTES from '../../../core/routes';
import { FormScreen, RecordFallbackScreen, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { LeadInputs } from '../components/LeadInputs';
import { useLeadEdits } from '../hooks';
import { findDuplicateEmailField, getLeadFormValues, leadResolver } from '../leadForm';
import { getLeadName } from '../leadPresentation';

function LeadEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createLead, updateLead } = useLeadEdits();
  const { getRecordView } = useWorkspaceSync();
  const form = useForm({
    resolver: leadResolver,
    context: { lead },
    defaultValues: getLeadFormValues(lead),
  });

  async function saveLead(formValues) {
    const duplicateField = findDuplicateEmailField(
      lead,
      formValues,
      getRecordView('leads').records,
    );
    if (duplicateField) {
      form.setError(duplicateField, { message: t('errors:DUPLICATE_LEAD') }, { shouldFocus: true });
      return;
    }

    const values = toPersonValues(formValues);
    if (lead) {
      await updateLead(lead, values);
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.LEAD_DETAIL, { id: await createLead(values) });
    }
    showSuccess(t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(lead ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveLead}
    >
      <LeadInputs form={form} lead={lead} />
    </FormScreen>
  );
}

export function LeadFormScreen({ route }) {
  const leadId = route.params?.id;
  const query = useEditedRecord('leads', leadId);
  const canEdit = usePermission('leads.edit');

  if (leadId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (leadId && !canEdit) {
    return <TagsEditor entity="leads" record={query.record} name={getLeadName(query.record)} />;
  }
  return <LeadEditor lead={query.record} />;
}
