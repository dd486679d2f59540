import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { FormContent, ScreenFrame } from '../../../design-system';
import { EmailVerificationForm } from './EmailVerificationForm';
import { FormIntroduction } from './FormIntroduction';

/** Fills a screen. A change of address replaces that screen, because it also verifies the user. */
export function EmailVerificationStep({ onVerified }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { email } = useProfile().user;

  return (
    <ScreenFrame>
      <FormContent>
        <FormIntroduction
          icon={MailCheck}
          title={t('verify.title')}
          message={t('verify.introduction', { email })}
        />
        <EmailVerificationForm
          onVerified={onVerified}
          onChangeAddress={() => navigation.replace(ROUTES.CHANGE_EMAIL)}
        />
      </FormContent>
    </ScreenFrame>
  );
}
