import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useSession } from '../../../api/sessionHooks';
import { EmailVerificationStep } from '../../auth/components/EmailVerificationStep';
import { startTwoStepSetup } from '../api';
import { AuthenticatorStep } from '../components/AuthenticatorStep';
import { IdentityForm } from '../components/IdentityForm';
import { RecoveryCodesStep } from '../components/RecoveryCodesStep';

/** The recovery codes come first, so that two-step sign-in is never on without them. */
export function TwoStepSetupScreen() {
  const { t } = useTranslation('security');
  const { api } = useSession();
  const { user } = useProfile();
  const [setup, setSetup] = useState(null);
  const [areCodesSaved, setAreCodesSaved] = useState(false);

  function buildHeader(stepNumber) {
    return { title: t('twoStep.title'), subtitle: t('setup.step', { stepNumber }) };
  }

  if (!user.emailVerified) {
    return <EmailVerificationStep />;
  }
  if (!setup) {
    return (
      <IdentityForm
        {...buildHeader(1)}
        introduction={{
          icon: ShieldCheck,
          title: t('setup.identityTitle'),
          message: t('setup.identityMessage'),
        }}
        submitLabel={t('continue')}
        onSubmit={async (identity) => setSetup(await startTwoStepSetup(api, identity))}
      />
    );
  }
  if (!areCodesSaved) {
    return (
      <RecoveryCodesStep
        {...buildHeader(2)}
        recoveryCodes={setup.recoveryCodes}
        onSaved={() => setAreCodesSaved(true)}
      />
    );
  }
  return (
    <AuthenticatorStep {...buildHeader(3)} setup={setup} onBack={() => setAreCodesSaved(false)} />
  );
}
