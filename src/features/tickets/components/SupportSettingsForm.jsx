import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { FormScreen, useCloseEditor, useFeedback } from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { updateWorkspace } from '../../workspaces/api';

/** A FormScreen that saves `buildChanges(values)` to the workspace. */
export function SupportSettingsForm({ buildChanges = (values) => values, ...screenProps }) {
  const { t } = useTranslation('tickets');
  const api = useApi();
  const session = useSession();
  const { workspace } = useProfile();
  const { showSuccess } = useFeedback();
  const closeEditor = useCloseEditor();
  const offlineReason = useOfflineReason();

  async function saveSettings(values) {
    await updateWorkspace(api, workspace.id, buildChanges(values));
    await session.reloadProfile();
    showSuccess(t('settings.saved'));
    closeEditor();
  }

  return <FormScreen onSubmit={saveSettings} disabledReason={offlineReason} {...screenProps} />;
}
