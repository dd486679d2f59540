import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  layoutStyles,
  Notice,
  Row,
  Screen,
  ScrollContent,
  Typography,
  useCopyText,
  useDialogs,
} from '../../../design-system';
import { FormIntroduction } from '../../auth/components/FormIntroduction';

/** Replaces a form with the secret that its save returned, and asks before an uncopied one is lost. */
export function SecretDisclosure({ title, heading, message, label, secret, onDone }) {
  const { t } = useTranslation('developers');
  const navigation = useNavigation();
  const { confirmAction } = useDialogs();
  const copyText = useCopyText();
  const [isCopied, setIsCopied] = useState(false);

  usePreventRemove(!isCopied, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('secret.leaveTitle'),
      message: t('secret.leaveMessage'),
      confirmLabel: t('secret.leave'),
      cancelLabel: t('actions.goBack'),
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });

  async function copySecret() {
    await copyText(secret);
    setIsCopied(true);
  }

  const footer = (
    <Row align="stretch">
      <Button
        variant={isCopied ? 'tonal' : 'filled'}
        icon={Copy}
        label={t('actions.copy')}
        onPress={copySecret}
        style={layoutStyles.fill}
      />
      <Button
        variant={isCopied ? 'filled' : 'tonal'}
        label={t('actions.done')}
        onPress={onDone}
        style={layoutStyles.fill}
      />
    </Row>
  );

  return (
    <Screen
      title={title}
      backButton={{ icon: CloseIcon, label: t('actions.close') }}
      footer={footer}
    >
      <ScrollContent>
        <FormIntroduction icon={Check} tone="success" title={heading} message={message} />
        <Card gap="xs">
          <Typography variant="label" color="textTertiary">
            {label}
          </Typography>
          <Typography selectable style={styles.secret}>
            {secret}
          </Typography>
        </Card>
        <Notice tone="warning" message={t('secret.shownOnce')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  secret: { letterSpacing: 0.5 },
});
