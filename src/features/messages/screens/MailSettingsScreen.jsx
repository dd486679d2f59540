import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  Card,
  Column,
  QueryContent,
  Screen,
  ScrollContent,
  Typography,
  useAction,
  useDialogs,
  useFeedback,
} from '../../../design-system';
import { useApi } from '../../../sync/syncHooks';
import { CopyableText } from '../../capture/components/CopyableText';
import { replaceLoggingAddress } from '../api';
import { useMailSettings } from '../useMailSettings';

function SignatureCard({ signature, onEdit }) {
  const { t } = useTranslation('messages');

  return (
    <Card>
      <Column gap="xxs">
        <Typography role="heading" variant="bodyStrong">
          {t('signature.title')}
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {t('signature.help')}
        </Typography>
      </Column>
      {signature !== '' && <Typography color="textSecondary">{signature}</Typography>}
      <Button
        variant="tonal"
        icon={PenLine}
        label={t(signature ? 'signature.edit' : 'signature.add')}
        onPress={onEdit}
      />
    </Card>
  );
}

export function MailSettingsScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const api = useApi();
  const { email } = useProfile().user;
  const { confirmAction } = useDialogs();
  const { showSuccess } = useFeedback();
  const query = useMailSettings();

  const [replaceAddress, isReplacing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('logging.replaceTitle'),
      message: t('logging.replaceMessage'),
      confirmLabel: t('logging.replaceConfirm'),
    });
    if (isConfirmed) {
      await replaceLoggingAddress(api);
      await query.refresh();
      showSuccess(t('logging.replaced'));
    }
  });

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent gap="md" onRefresh={query.refresh}>
        <QueryContent query={query}>
          {({ signature, loggingAddress }) => (
            <>
              <SignatureCard
                signature={signature}
                onEdit={() => navigation.navigate(ROUTES.SIGNATURE_FORM, { signature })}
              />
              <CopyableText
                title={t('logging.title')}
                help={t('logging.help', { email })}
                text={loggingAddress}
                copyLabel={t('logging.copy')}
              />
              <Button
                variant="text"
                label={t('logging.replace')}
                disabled={query.isOffline}
                isLoading={isReplacing}
                onPress={replaceAddress}
              />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
