import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../design-system';
import { useOfflineReason } from './useOfflineReason';

/** Explains a disabled action while offline. `message` replaces the general wording. */
export function OfflineNotice({ message }) {
  const offlineReason = useOfflineReason();

  if (!offlineReason) {
    return null;
  }
  return <Notice tone="neutral" icon={CloudOff} message={message ?? offlineReason} />;
}
