import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Typography } from '../../../design-system';

/** Closes with "release" or "delete". `releaseButton` replaces that button's icon and label. */
export function HeldMailSheet({ heldMail, offlineReason, releaseButton, closeSheet }) {
  const { t } = useTranslation('inboxes');

  return (
    <>
      <Typography selectable color="textSecondary">
        {heldMail.excerpt || t('held.noText')}
      </Typography>
      {Boolean(offlineReason) && <Notice tone="neutral" icon={CloudOff} message={offlineReason} />}
      <Button
        icon={UserPlus}
        label={t('held.release')}
        disabled={Boolean(offlineReason)}
        onPress={() => closeSheet('release')}
        {...releaseButton}
      />
      <Button
        variant="tonal"
        tone="danger"
        icon={Trash}
        label={t('held.delete')}
        onPress={() => closeSheet('delete')}
      />
    </>
  );
}
