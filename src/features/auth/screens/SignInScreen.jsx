import { yupResolver } from '@hookform/resolvers/yup';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { object } from 'yup';
import { useSession } from '../../../api/sessionHooks';
import { buildRequiredTextRule, requiredEmailRule } from '../../../api/validation';
import {
  Button,
  Column,
  Notice,
  spacing,
  TextField,
  Typography,
  useFormSubmit,
} from '../../../design-system';
import { logInUser } from '../api';
import { BrandHero } from '../components/BrandHero';

const resolver = yupResolver(
  object({ email: requiredEmailRule, password: buildRequiredTextRule('Credentials.password') }),
);

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const session = useSession();
  const form = useForm({ resolver, defaultValues: { email: '', password: '' } });

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (credentials) => {
    await session.adoptTokens(await logInUser(session.api, credentials));
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
      <BrandHero />
      <Column gap="lg" style={styles.form}>
        <Column>
          <Typography role="heading" variant="title">
            {t('signIn.title')}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {t('signIn.subtitle')}
          </Typography>
        </Column>
        <TextField
          form={form}
          name="email"
          kind="email"
          icon={Mail}
          label={t('fields.email')}
          autoComplete="email"
          nextField="password"
        />
        <TextField
          form={form}
          name="password"
          kind="password"
          icon={Lock}
          label={t('fields.password')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
        {Boolean(errorMessage) && <Notice tone="danger" message={errorMessage} />}
        <Button label={t('signIn.title')} isLoading={isSubmitting} onPress={submitForm} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.xl },
});
