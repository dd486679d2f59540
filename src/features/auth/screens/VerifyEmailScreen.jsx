import { useCloseEditor } from '../../../design-system';
import { EmailVerificationStep } from '../components/EmailVerificationStep';

export function VerifyEmailScreen() {
  return <EmailVerificationStep onVerified={useCloseEditor()} />;
}
