import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { CompanyField } from '../../../core/companies/CompanyField';
import { useOwnerOptions } from '../../../core/members/hooks';
import * as ROUTES from '../../../core/routes';
import {
  DateField,
  FormScreen,
  RecordFallbackScreen,
  SelectField,
  TagField,
  TextField,
  useFeedback,
} from '../../../design-system';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { listTagsByUsage } from '../../../utils/tags';
import { ContactField } from '../../contacts/components/ContactField';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { useStages } from '../../stages/hooks';
import { isStageRetained, listStageOptions } from '../../stages/stagePresentation';
import {
  getNewOpportunityValues,
  getOpportunityFormValues,
  opportunityResolver,
} from '../opportunityForm';
import { useOpportunityEdits } from '../useOpportunityEdits';

function useUsedTags() {
  const opportunities = useCachedRecords('opportunities');
  return useMemo(() => listTagsByUsage(opportunities), [opportunities]);
}

function OpportunityEditor({ opportunity, initialValues }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const profile = useProfile();
  const canAssign = usePermission('opportunities.assign');
  const stages = useStages();
  const ownerOptions = useOwnerOptions('opportunities', opportunity?.ownerId);
  const usedTags = useUsedTags();
  const { showSuccess } = useFeedback();
  const { createOpportunity, updateOpportunity } = useOpportunityEdits();
  const form = useForm({
    resolver: opportunityResolver,
    defaultValues: opportunity
      ? getOpportunityFormValues(opportunity)
      : getNewOpportunityValues(profile, {
          ...initialValues,
          stageId: initialValues.stageId ?? stages.find(isStageRetained)?.id,
        }),
  });

  async function saveOpportunity(values) {
    if (opportunity) {
      await updateOpportunity(opportunity, values);
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.OPPORTUNITY_DETAIL, { id: await createOpportunity(values) });
    }
    showSuccess(t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(opportunity ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveOpportunity}
    >
      <TextField form={form} name="title" label={t('fields.title')} nextField="amount" />
      <TextField
        form={form}
        name="amount"
        kind="amount"
        label={t('fields.amount')}
        suffix={profile.workspace.currency}
      />
      <ContactField
        form={form}
        name="contactId"
        label={t('fields.contactId')}
        companyId={initialValues.companyId}
      />
      <CompanyField
        form={form}
        label={t('fields.companyId')}
        placeholder={t('editor.companyPlaceholder')}
      />
      <SelectField
        form={form}
        name="stageId"
        label={t('fields.stageId')}
        options={listStageOptions(stages)}
      />
      <DateField form={form} name="closeDate" label={t('fields.closeDate')} />
      {canAssign && (
        <SelectField
          form={form}
          name="ownerId"
          label={t('fields.ownerId')}
          placeholder={t('unassigned')}
          options={ownerOptions}
        />
      )}
      <TagField form={form} name="tags" label={t('fields.tags')} suggestions={usedTags} />
      <CustomFieldInputs form={form} entity="opportunities" />
    </FormScreen>
  );
}

/** Route parameters: `id`, or a new opportunity's `contactId`, `companyId` and `stageId`. */
export function OpportunityFormScreen({ route }) {
  const { id, ...initialValues } = route.params ?? {};
  const query = useEditedRecord('opportunities', id);

  if (id && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  return <OpportunityEditor opportunity={query.record} initialValues={initialValues} />;
}
