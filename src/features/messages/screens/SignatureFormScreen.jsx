import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { buildOptionalTextRule } from '../../../api/validation';
import { FormScreen, TextField, useCloseEditor, useFeedback } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { updateMailSettings } from '../api';
import { useMailSettings } from '../useMailSettings';

const resolver = yupResolver(
  object({ signature: buildOptionalTextRule('MailSettingsUpdate.signature') }),
);

/** Route parameter: the current `signature`. */
export function SignatureFormScreen({ route }) {
  const { t } = useTranslation('messages');
  const api = useApi();
  const offlineReason = useOfflineReason();
  const { refresh } = useMailSettings();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const form = useForm({ resolver, defaultValues: { signature: route.params?.signature ?? '' } });

  async function saveSignature(values) {
    await updateMailSettings(api, values);
    await refresh();
    showSuccess(t('signature.saved'));
    closeEditor();
  }

  return (
    <FormScreen
      title={t('signature.title')}
      form={form}
      onSubmit={saveSignature}
      disabledReason={offlineReason}
    >
      <TextField
        form={form}
        name="signature"
        kind="multiline"
        label={t('signature.label')}
        placeholder={t('signature.placeholder')}
        hint={t('signature.help')}
        autoFocus
      />
    </FormScreen>
  );
}
