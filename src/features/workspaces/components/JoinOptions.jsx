import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import { Button, useAction, useFeedback } from '../../../design-system';
import { EmailVerificationForm } from '../../auth/components/EmailVerificationForm';
import { ReceivedInvitations } from './ReceivedInvitations';
import { WelcomeCard } from './WelcomeCard';

/** The user's invitations, or the step that is missing before one can appear. */
export function JoinOptions() {
  const { t } = useTranslation('workspaces');
  const navigation = useNavigation();
  const session = useSession();
  const { user, invitations } = useProfile();
  const { showWarning } = useFeedback();

  const [checkInvitations, isChecking] = useAction(async () => {
    await session.reloadProfile();
    if (session.getState().profile.invitations.length === 0) {
      showWarning(t('welcome.noInvitations'));
    }
  });

  if (!user.emailVerified) {
    return (
      <WelcomeCard
        icon={MailCheck}
        tone="info"
        title={t('auth:verify.title')}
        message={t('welcome.verifyMessage', { email: user.email })}
      >
        <EmailVerificationForm onChangeAddress={() => navigation.navigate(ROUTES.CHANGE_EMAIL)} />
      </WelcomeCard>
    );
  }
  if (invitations.length > 0) {
    return <ReceivedInvitations />;
  }
  return (
    <WelcomeCard
      icon={Users}
      tone="info"
      title={t('welcome.joinTitle')}
      message={t('welcome.joinMessage', { email: user.email })}
    >
      <Button
        variant="tonal"
        label={t('welcome.checkAgain')}
        isLoading={isChecking}
        onPress={checkInvitations}
      />
    </WelcomeCard>
  );
}
