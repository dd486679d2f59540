import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../../api/sessionHooks';
import { OwnerField } from '../../../core/members/OwnerField';
import { PostalAddressField } from '../../../core/people/PostalAddressField';
import { RecordTagField } from '../../../core/recordDetail/RecordTagField';
import { TagsEditor } from '../../../core/recordDetail/TagsEditor';
import * as ROUTES from '../../../core/routes';
import { FormScreen, RecordFallbackScreen, TextField, useFeedback } from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { useCachedRecords } from '../../../sync/useRecordList';
import { CustomFieldInputs } from '../../customFields/components/CustomFieldInputs';
import { companyResolver, getCompanyFormValues } from '../companyForm';

function CompanyEditor({ company }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const { member } = useProfile();
  const { showSuccess } = useFeedback();
  const { createRecord, updateRecord } = useRecordEdits();
  const defaultOwnerId = usePermission('opportunities.edit') ? member.id : null;
  const form = useForm({
    resolver: companyResolver,
    context: { companies: useCachedRecords('companies'), companyId: company?.id },
    defaultValues: getCompanyFormValues(company ?? { ownerId: defaultOwnerId }),
  });
  const getFieldProps = (name) => ({ form, name, label: t(`fields.${name}`) });

  async function saveCompany(values) {
    if (company) {
      await updateRecord('companies', company, values);
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.COMPANY_DETAIL, { id: await createRecord('companies', values) });
    }
    showSuccess(t('editor.saved'));
  }

  return (
    <FormScreen
      title={t(company ? 'editor.editTitle' : 'editor.createTitle')}
      form={form}
      submitLabel={t('editor.save')}
      onSubmit={saveCompany}
    >
      <TextField {...getFieldProps('name')} kind="name" nextField="domain" />
      <TextField
        {...getFieldProps('domain')}
        kind="verbatim"
        inputMode="url"
        placeholder={t('editor.domainPlaceholder')}
        hint={t('editor.domainHint')}
        nextField="phone"
      />
      <TextField {...getFieldProps('phone')} kind="phone" nextField="address" />
      <PostalAddressField form={form} />
      <OwnerField form={form} entity="companies" currentOwnerId={company?.ownerId} />
      <RecordTagField form={form} entity="companies" />
      <CustomFieldInputs form={form} entity="companies" />
    </FormScreen>
  );
}

export function CompanyFormScreen({ route }) {
  const companyId = route.params?.id;
  const query = useEditedRecord('companies', companyId);
  const canEdit = usePermission('companies.edit');

  if (companyId && !query.record) {
    return <RecordFallbackScreen query={query} />;
  }
  if (companyId && !canEdit) {
    return <TagsEditor entity="companies" record={query.record} name={query.record.name} />;
  }
  return <CompanyEditor company={query.record} />;
}
