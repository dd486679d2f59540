import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildRequiredTextRule, optionalEmailRule } from '../../../api/validation';
import { FormScreen, TextField, useCloseEditor, useFeedback } from '../../../design-system';
import { useWorkspaceSync } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { useCachedRecord } from '../../../sync/useRecord';
import { EmailField } from '../../auth/components/EmailField';
import { saveSendingDomain } from '../api';

const resolver = yupResolver(
  object({
    domain: buildRequiredTextRule(
      'SendingDomainRequest.domain',
      'emailDomain:form.invalidDomain',
    ).trim(),
    supportAddress: optionalEmailRule,
  }),
);

const FIELDS_BY_ERROR_CODE = { DOMAIN_TAKEN: 'domain', ADDRESS_NOT_ON_DOMAIN: 'supportAddress' };

export function EmailDomainFormScreen({ route }) {
  const { t } = useTranslation('emailDomain');
  const { api, cache, requestSync } = useWorkspaceSync();
  const offlineReason = useOfflineReason();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const storedDomain = useCachedRecord('sending-domains', route.params?.id);
  const { domain = '', supportAddress = '' } = storedDomain ?? {};
  const form = useForm({ resolver, defaultValues: { domain, supportAddress } });
  const typedDomain = useWatch({ control: form.control, name: 'domain' }).trim();

  async function saveDomain(values) {
    // The removal of the previous domain can still be in the outbox.
    await requestSync();
    cache.storeFetchedRecords('sending-domains', [await saveSendingDomain(api, values)]);
    showSuccess(t(storedDomain ? 'form.addressSaved' : 'form.added'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t(storedDomain ? 'form.editTitle' : 'form.createTitle')}
      form={form}
      submitLabel={t(storedDomain ? 'actions.save' : 'form.submit')}
      onSubmit={saveDomain}
      disabledReason={offlineReason}
      fieldsByErrorCode={FIELDS_BY_ERROR_CODE}
    >
      {!storedDomain && (
        <TextField
          form={form}
          name="domain"
          label={t('fields.domain')}
          hint={t('form.domainHint')}
          placeholder={t('form.exampleDomain')}
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          nextField="supportAddress"
        />
      )}
      <EmailField
        form={form}
        name="supportAddress"
        label={t('fields.supportAddress')}
        hint={t('form.addressHint')}
        placeholder={`support@${typedDomain || t('form.exampleDomain')}`}
        autoComplete="off"
      />
    </FormScreen>
  );
}
