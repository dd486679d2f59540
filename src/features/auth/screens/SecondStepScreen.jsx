import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice } from '../../../design-system';
import { secondStepResolver } from '../authForms';
import { FormIntroduction } from '../components/FormIntroduction';
import { TwoStepCodeField } from '../components/TwoStepCodeField';
import { useAuthActions } from '../hooks';

/** Repeats the action of useFirstStep with the user's code. */
export function SecondStepScreen({ route }) {
  const { actionName, values } = route.params;
  const { t } = useTranslation('auth');
  const runAction = useAuthActions()[actionName];
  const form = useForm({ resolver: secondStepResolver, defaultValues: { twoStepCode: '' } });

  return (
    <FormScreen
      backButton={{ icon: ChevronLeft, label: t('actions.back') }}
      form={form}
      submitLabel={t('secondStep.submit')}
      onSubmit={({ twoStepCode }) => runAction({ ...values, twoStepCode })}
      fieldsByErrorCode={{ INVALID_TWO_STEP_CODE: 'twoStepCode' }}
    >
      <FormIntroduction
        icon={ShieldCheck}
        title={t('secondStep.title')}
        message={t('secondStep.introduction')}
      />
      <TwoStepCodeField form={form} autoFocus />
      <Notice tone="neutral" message={t('secondStep.lostAccess')} />
    </FormScreen>
  );
}
