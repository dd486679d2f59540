import { EmailVerificationForm } from '../../auth/components/EmailVerificationForm';

export function EmailVerificationPrompt({ closeSheet }) {
  return <EmailVerificationForm onVerified={() => closeSheet(true)} />;
}
