import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../api/sessionHooks';
import { useCloseEditor } from '../../../design-system';
import { replaceRecoveryCodes } from '../api';
import { IdentityForm } from '../components/IdentityForm';
import { RecoveryCodesStep } from '../components/RecoveryCodesStep';

export function RecoveryCodesScreen() {
  const { t } = useTranslation('security');
  const session = useSession();
  const closeEditor = useCloseEditor();
  const [newCodes, setNewCodes] = useState(null);

  async function replaceCodes(identity) {
    const { recoveryCodes } = await replaceRecoveryCodes(session.api, identity);
    setNewCodes(recoveryCodes);
    await session.reloadProfileInBackground();
  }

  if (newCodes) {
    return <RecoveryCodesStep recoveryCodes={newCodes} onSaved={closeEditor} />;
  }
  return (
    <IdentityForm
      introduction={{
        icon: LifeBuoy,
        title: t('recoveryCodes.action'),
        message: t('recoveryCodes.replaceMessage'),
      }}
      submitLabel={t('recoveryCodes.replace')}
      onSubmit={replaceCodes}
    />
  );
}
