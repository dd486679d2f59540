import { FormScreen } from '../../../design-system';
import { useOfflineReason } from '../../../sync/useOfflineReason';
import { FormIntroduction } from '../../auth/components/FormIntroduction';
import {
  IDENTITY_FIELDS_BY_ERROR_CODE,
  IdentityFields,
} from '../../auth/components/IdentityFields';
import { useIdentityForm } from '../../auth/hooks';

/** A FormScreen that confirms the user's identity. `introduction` has FormIntroduction's props. */
export function IdentityForm({ introduction, ...screenProps }) {
  const form = useIdentityForm();

  return (
    <FormScreen
      form={form}
      disabledReason={useOfflineReason()}
      fieldsByErrorCode={IDENTITY_FIELDS_BY_ERROR_CODE}
      {...screenProps}
    >
      <FormIntroduction {...introduction} />
      <IdentityFields form={form} autoFocus />
    </FormScreen>
  );
}
