import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Button, Card, Typography, useCopyText } from '../../../design-system';

export function ForwardingInstructions({ closeSheet }) {
  const { t } = useTranslation('settings');
  const { supportAddress } = useProfile().workspace;
  const copyText = useCopyText();

  async function copyAddress() {
    await copyText(supportAddress);
    closeSheet();
  }

  return (
    <>
      <Typography color="textSecondary">{t('forwarding.instructions')}</Typography>
      <Card>
        <Typography variant="bodyStrong" color="primary" selectable>
          {supportAddress}
        </Typography>
      </Card>
      <Typography color="textSecondary">{t('forwarding.check')}</Typography>
      <Button icon={Copy} label={t('forwarding.copy')} onPress={copyAddress} />
    </>
  );
}
