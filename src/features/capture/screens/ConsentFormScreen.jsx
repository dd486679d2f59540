import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import {
  FormScreen,
  Notice,
  RecordFallbackScreen,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useRecordEdits } from '../../../sync/syncHooks';
import { useEditedRecord } from '../../../sync/useRecord';
import { ConsentInputs } from '../components/ConsentInputs';
import { CONSENT_RULES, getConsentFormValues } from '../consentForm';

const consentResolver = yupResolver(object(CONSENT_RULES));

function ConsentEditor({ source }) {
  const { t } = useTranslation('capture');
  const closeEditor = useCloseEditor();
  const { showSuccess } = useFeedback();
  const { updateRecord } = useRecordEdits();
  const form = useForm({ resolver: consentResolver, defaultValues: getConsentFormValues(source) });

  async function saveConsent(values) {
    // The server signs the new wording.
    await updateRecord('capture-sources', source, values, { localValues: { consentValue: null } });
    showSuccess(t('consent.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('consent.title')}
      subtitle={source.name}
      form={form}
      onSubmit={saveConsent}
    >
      <ConsentInputs form={form} />
      <Notice message={t('consent.webFormNotice')} />
    </FormScreen>
  );
}

/** Edits the consent box and privacy link of the web form with the route parameter `id`. */
export function ConsentFormScreen({ route }) {
  const query = useEditedRecord('capture-sources', route.params.id);

  return query.record ? (
    <ConsentEditor source={query.record} />
  ) : (
    <RecordFallbackScreen query={query} />
  );
}
