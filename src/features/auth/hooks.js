import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useProfile, useSession } from '../../api/sessionHooks';
import { DEVICE_ID_STORAGE_KEY } from '../../api/storageKeys';
import * as ROUTES from '../../core/routes';
import { useFeedback } from '../../design-system';
import { usePlatform } from '../../platform/PlatformContext';
import { generateId } from '../../utils/ids';
import { logInUser, registerUser, requestPasswordReset, resetPassword } from './api';
import { currentPasswordRule, twoStepCodeRule } from './authForms';

/** The id outlives a sign-out, so that a stranger's wrong passwords cannot lock this phone out. */
async function loadDevice({ storage, deviceName }) {
  const id = (await storage.getItem(DEVICE_ID_STORAGE_KEY)) ?? generateId();
  await storage.setItem(DEVICE_ID_STORAGE_KEY, id);
  return { id, name: deviceName };
}

/** The requests of a signed-out user. Each names this device. */
export function useAuthActions() {
  const { t } = useTranslation('auth');
  const platform = usePlatform();
  const { api, adoptTokens } = useSession();
  const { showSuccess } = useFeedback();

  async function sendWithDevice(sendRequest, values) {
    return sendRequest(api, { ...values, device: await loadDevice(platform) });
  }

  return {
    signIn: (credentials) => sendWithDevice(logInUser, credentials).then(adoptTokens),
    createAccount: (registration) => sendWithDevice(registerUser, registration).then(adoptTokens),
    requestResetCode: (email) => sendWithDevice(requestPasswordReset, { email }),

    async replacePassword(passwordReset) {
      await adoptTokens(await sendWithDevice(resetPassword, passwordReset));
      showSuccess(t('resetPassword.done'));
    },
  };
}

/**
 * Returns the action, which continues on the code screen for an account with two-step sign-in.
 * @param {'signIn' | 'replacePassword'} actionName
 */
export function useFirstStep(actionName) {
  const navigation = useNavigation();
  const runAction = useAuthActions()[actionName];

  return async function submitFirstStep(values) {
    try {
      await runAction(values);
    } catch (error) {
      if (error.code !== 'TWO_STEP_CODE_REQUIRED') {
        throw error;
      }
      navigation.navigate(ROUTES.SECOND_STEP, { actionName, values });
    }
  };
}

/** The form of IdentityFields. `otherRules` adds text fields, by name. */
export function useIdentityForm(otherRules) {
  const { hasTwoStep } = useProfile().user;
  const rules = {
    ...otherRules,
    password: currentPasswordRule,
    ...(hasTwoStep && { twoStepCode: twoStepCodeRule }),
  };

  return useForm({
    resolver: yupResolver(object(rules)),
    defaultValues: Object.fromEntries(Object.keys(rules).map((name) => [name, ''])),
  });
}
