import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  ListGroup,
  ListItem,
  radii,
  useCopyText,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { usePlatform } from '../../../platform/PlatformContext';

const QR_CODE_SIZE = 240;

function QrCodeImage({ uri }) {
  const { t } = useTranslation('security');
  return <Image accessible aria-label={t('setup.qrCode')} source={{ uri }} style={styles.qrCode} />;
}

/** The three ways to give an authenticator app the secret of a setup. */
export function AuthenticatorKey({ setup: { secret, url, qrCodeUrl } }) {
  const { t } = useTranslation('security');
  const { links } = usePlatform();
  const { showSheet } = useDialogs();
  const { showWarning } = useFeedback();
  const copyText = useCopyText();

  function openAuthenticator() {
    links.openUrl(url).catch(() => showWarning(t('setup.noApp')));
  }

  return (
    <ListGroup>
      <ListItem
        title={t('setup.openApp')}
        description={t('setup.openAppDescription')}
        icon={ExternalLink}
        onPress={openAuthenticator}
      />
      <ListItem
        title={t('setup.copyKey')}
        description={secret.match(/.{1,4}/g).join(' ')}
        icon={Copy}
        trailing={null}
        onPress={() => copyText(secret)}
      />
      <ListItem
        title={t('setup.showQrCode')}
        description={t('setup.qrCodeDescription')}
        icon={QrCode}
        onPress={() => showSheet(QrCodeImage, { title: t('setup.qrCodeTitle'), uri: qrCodeUrl })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    width: QR_CODE_SIZE,
    height: QR_CODE_SIZE,
    borderRadius: radii.card,
  },
});
