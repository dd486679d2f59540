import { useNavigation } from '@react-navigation/native';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../design-system';

/** `formScreen` is the screen that edits `recipient`. */
export function MissingEmailNotice({ recipient: { id, name }, formScreen }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();

  return (
    <Notice
      tone="warning"
      icon={MailX}
      message={t('compose.missingEmail', { name })}
      action={{
        label: t('compose.addEmail'),
        onPress: () => navigation.navigate(formScreen, { id }),
      }}
    />
  );
}
