import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { Screen, ScrollContent } from '../../../design-system';
import { EmailVerificationForm } from '../components/EmailVerificationForm';
import { FormIntroduction } from '../components/FormIntroduction';

export function VerifyEmailScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const { email } = useProfile().user;

  return (
    <Screen>
      <ScrollContent>
        <FormIntroduction
          icon={MailCheck}
          title={t('verify.title')}
          message={t('verify.introduction', { email })}
        />
        <EmailVerificationForm onVerified={() => navigation.goBack()} />
      </ScrollContent>
    </Screen>
  );
}
