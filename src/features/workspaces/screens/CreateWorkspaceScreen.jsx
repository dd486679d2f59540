import Building from 'lucide-react-native/icons/building';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { FormScreen, TextField } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import { createWorkspace } from '../api';
import { CurrencyField } from '../components/CurrencyField';
import { suggestCurrency } from '../currencies';
import { usePushPendingChanges } from '../hooks';
import { getPhoneTimeZone } from '../timeZones';
import { creationResolver } from '../workspaceForms';

export function CreateWorkspaceScreen() {
  const { t } = useTranslation('workspaces');
  const session = useSession();
  const offlineReason = useOfflineReason();
  const pushPendingChanges = usePushPendingChanges();
  const [timeZone] = useState(getPhoneTimeZone);
  const form = useForm({
    resolver: creationResolver,
    defaultValues: { name: '', currency: suggestCurrency(timeZone) },
  });

  async function saveWorkspace(values) {
    await pushPendingChanges();
    await session.adoptTokens(await createWorkspace(session.api, { ...values, timeZone }));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('create.submit')}
      onSubmit={saveWorkspace}
      disabledReason={offlineReason}
    >
      <FormIntroduction
        icon={Building}
        title={t('create.title')}
        message={t('create.introduction')}
      />
      <TextField
        form={form}
        name="name"
        kind="name"
        label={t('fields.name')}
        hint={t('create.nameHint')}
        autoComplete="organization"
      />
      <CurrencyField
        form={form}
        name="currency"
        label={t('fields.currency')}
        hint={t('create.currencyHint')}
      />
    </FormScreen>
  );
}
