import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Notice } from '../../../design-system';
import { useIsOffline } from '../../../sync/syncHooks';

/** Explains a disabled action while offline; renders nothing otherwise. */
export function OfflineNotice({ message }) {
  return useIsOffline() ? <Notice tone="neutral" icon={CloudOff} message={message} /> : null;
}
