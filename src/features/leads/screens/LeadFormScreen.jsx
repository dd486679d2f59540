import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FormScreen,
  RecordFallbackScreen,
  SelectField,
  TagField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useLeadEdits } from '../hooks';
import { getLeadFormValues, leadResolver } from '../leadForm';
import { listLeadSourceOptions } from '../leadPresentation';

function LeadEditor({ lead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { createLead, updateLead } = useLeadEdits();
  const form = useForm({ resolver: leadResolver, defaultValues: getLeadFormValues(lead) });

  async function saveLead(values) {
    await (lead ? updateLead(lead, values) : createLead(values));
    showSuccess(t('editor.saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(lead ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveLead}
    >
      <TextField
        form={form}
        name="firstName"
        kind="name"
        label={t('fields.firstName')}
        nextField="lastName"
      />
      <TextField
        form={form}
        name="lastName"
        kind="name"
        label={t('fields.lastName')}
        nextField="company"
      />
      <TextField
        form={form}
        name="company"
        kind="name"
        label={t('fields.company')}
        nextField="email"
      />
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('fields.email')}
        nextField="phone"
      />
      <TextField form={form} name="phone" kind="phone" label={t('fields.phone')} />
      <SelectField
        form={form}
        name="source"
        label={t('fields.source')}
        options={listLeadSourceOptions()}
      />
      <TagField form={form} name="tags" label={t('fields.tags')} />
    </FormScreen>
  );
}

export function LeadFormScreen({ route }) {
  const leadId = route.params?.id;
  const query = useEditedRecord('leads', leadId);

  if (leadId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <LeadEditor lead={query.record} />;
}
