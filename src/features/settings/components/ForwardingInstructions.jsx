import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Button, Card, Typography, useCopyText, ValueText } from '../../../design-system';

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
        <ValueText variant="bodyStrong" color="primary" value={supportAddress} />
      </Card>
      <Typography color="textSecondary">{t('forwarding.check')}</Typography>
      <Button icon={Copy} label={t('forwarding.copy')} onPress={copyAddress} />
    </>
  );
}
