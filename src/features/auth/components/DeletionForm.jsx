import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { FormScreen } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { SubscriptionNotice } from '../../plan/components/SubscriptionNotice';
import { FormIntroduction } from './FormIntroduction';

/** A FormScreen that deletes an account or a workspace. `children` is the confirming field. */
export function DeletionForm({ title, message, children, ...formProps }) {
  return (
    <FormScreen submitTone="danger" disabledReason={useOfflineReason()} {...formProps}>
      <FormIntroduction icon={TriangleAlert} tone="danger" title={title} message={message} />
      <SubscriptionNotice />
      {children}
    </FormScreen>
  );
}
