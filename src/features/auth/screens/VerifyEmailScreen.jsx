import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import { FormContent, ScreenFrame, useCloseEditor } from '../../../design-system';
import { EmailVerificationForm } from '../components/EmailVerificationForm';
import { FormIntroduction } from '../components/FormIntroduction';

export function VerifyEmailScreen() {
  const { t } = useTranslation('auth');
  const { email } = useProfile().user;
  const closeEditor = useCloseEditor();

  return (
    <ScreenFrame>
      <FormContent>
        <FormIntroduction
          icon={MailCheck}
          title={t('verify.title')}
          message={t('verify.introduction', { email })}
        />
        <EmailVerificationForm onVerified={closeEditor} />
      </FormContent>
    </ScreenFrame>
  );
}
