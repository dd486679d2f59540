import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { FormScreen, RecordFallbackScreen, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { hasDuplicateEmail } from '../../../utils/emails';
import { LeadInputs, LeadTagField } from '../components/LeadInputs';
import { useLeadEdits } from '../hooks';
import {
  canEmailBeDuplicate,
  getLeadFormValues,
  leadResolver,
  leadTagsResolver,
} from '../leadForm';
import { getLeadName } from '../leadPresentation';

function LeadEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createLead, updateLead } = useLeadEdits();
  const { getRecordView } = useWorkspaceSync();
  const form = useForm({ resolver: leadResolver, defaultValues: getLeadFormValues(lead) });

  function isEmailDuplicate(email) {
    const isDuplicate = (otherLead) => hasDuplicateEmail(otherLead, { id: lead?.id, email });
    return canEmailBeDuplicate(lead, email) && getRecordView('leads').records.some(isDuplicate);
  }

  async function saveLead(values) {
    if (isEmailDuplicate(values.email)) {
      form.setError('email', { message: t('errors:DUPLICATE_LEAD') }, { shouldFocus: true });
      return;
    }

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

function LeadTagsEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { updateLead } = useLeadEdits();
  const form = useForm({ resolver: leadTagsResolver, defaultValues: { tags: lead.tags } });

  async function saveTags(values) {
    await updateLead(lead, values);
    showSuccess(t('editor.tagsSaved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('editor.tagsTitle')}
      subtitle={getLeadName(lead)}
      form={form}
      submitLabel={t('editor.saveTags')}
      onSubmit={saveTags}
    >
      <LeadTagField form={form} />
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
    return <LeadTagsEditor lead={query.record} />;
  }
  return <LeadEditor lead={query.record} />;
}
