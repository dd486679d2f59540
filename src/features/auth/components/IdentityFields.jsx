import { useProfile } from '../../../api/sessionHooks';
import { PasswordField } from './PasswordFields';
import { TwoStepCodeField } from './TwoStepCodeField';

export const IDENTITY_FIELDS_BY_ERROR_CODE = {
  INCORRECT_PASSWORD: 'password',
  INVALID_TWO_STEP_CODE: 'twoStepCode',
};

/** Confirms a sensitive change with what a sign-in takes. `form` comes from useIdentityForm. */
export function IdentityFields({ form, ...passwordProps }) {
  const { hasTwoStep } = useProfile().user;

  return (
    <>
      <PasswordField
        form={form}
        name="password"
        nextField={hasTwoStep ? 'twoStepCode' : undefined}
        {...passwordProps}
      />
      {hasTwoStep && <TwoStepCodeField form={form} />}
    </>
  );
}
