import { yupResolver } from '@hookform/resolvers/yup';
import i18next from 'i18next';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { buildRequiredTextRule } from '../../../api/validation';
import * as ROUTES from '../../../core/routes';
import {
  FormScreen,
  RecordFallbackScreen,
  TextField,
  useCloseEditor,
  useFeedback,
} from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useEditedRecord } from '../../../sync/useRecord';
import { createEndpoint, updateEndpoint } from '../api';
import { EventTypesField } from '../components/EventTypesField';
import { SecretDisclosure } from '../components/SecretDisclosure';

const resolver = yupResolver(
  object({
    url: buildRequiredTextRule('WebhookEndpointFields.url').trim(),
    eventTypes: array().min(1, () => i18next.t('developers:webhooks.form.eventsRequired')),
  }),
);

const FIELDS_BY_ERROR_CODE = { WEBHOOK_URL_INVALID: 'url', WEBHOOK_ADDRESS_REFUSED: 'url' };

/** Only the server can check an address, so a save needs a connection. */
function EndpointForm({ endpoint }) {
  const { t } = useTranslation('developers');
  const { api, cache } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const [createdEndpoint, setCreatedEndpoint] = useState(null);
  const closeEditor = useCloseEditor(ROUTES.WEBHOOK_DETAIL, createdEndpoint?.id);
  const { url = '', eventTypes = [] } = endpoint ?? {};
  const form = useForm({ resolver, defaultValues: { url, eventTypes } });

  async function saveNewEndpoint(values) {
    // The cache is stored on the phone, so the secret stays out of it.
    const { secret, ...record } = await createEndpoint(api, values);
    cache.storeFetchedRecords('webhook-endpoints', [record]);
    setCreatedEndpoint({ id: record.id, secret });
  }

  async function saveChanges(values) {
    cache.storeFetchedRecords('webhook-endpoints', [
      await updateEndpoint(api, endpoint.id, values),
    ]);
    showSuccess(t('webhooks.form.saved'));
    closeEditor();
  }

  async function saveEndpoint(values) {
    try {
      await (endpoint ? saveChanges(values) : saveNewEndpoint(values));
    } catch (error) {
      // The address can be scrolled out of view.
      if (FIELDS_BY_ERROR_CODE[error.code]) {
        form.setFocus('url');
      }
      throw error;
    }
  }

  if (createdEndpoint) {
    return (
      <SecretDisclosure
        title={t('webhooks.form.createTitle')}
        heading={t('webhooks.created.title')}
        message={t('webhooks.created.message')}
        label={t('webhooks.created.label')}
        secret={createdEndpoint.secret}
        onDone={closeEditor}
      />
    );
  }

  return (
    <FormScreen
      title={t(endpoint ? 'webhooks.form.editTitle' : 'webhooks.form.createTitle')}
      form={form}
      submitLabel={t(endpoint ? 'actions.save' : 'webhooks.form.submit')}
      onSubmit={saveEndpoint}
      disabledReason={offlineReason}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
    >
      <TextField
        form={form}
        name="url"
        label={t('webhooks.fields.url')}
        placeholder={t('webhooks.form.urlPlaceholder')}
        hint={t('webhooks.form.urlHint')}
        kind="verbatim"
        inputMode="url"
      />
      <EventTypesField form={form} />
    </FormScreen>
  );
}

export function WebhookFormScreen({ route }) {
  const { t } = useTranslation('developers');
  const query = useEditedRecord('webhook-endpoints', route.params?.id);

  if (route.params?.id && !query.record) {
    return <RecordFallbackScreen title={t('webhooks.form.editTitle')} query={query} />;
  }
  return <EndpointForm endpoint={query.record} />;
}
