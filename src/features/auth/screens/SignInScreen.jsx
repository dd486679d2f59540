import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '../../../api/sessionHooks';
import * as ROUTES from '../../../core/routes';
import {
  Button,
  Column,
  ErrorNotice,
  FormContent,
  Notice,
  Row,
  spacing,
  Typography,
  useFormSubmit,
  useSideInset,
} from '../../../design-system';
import { signInResolver } from '../authForms';
import { BrandHero } from '../components/BrandHero';
import { EmailField } from '../components/EmailField';
import { PasswordField } from '../components/PasswordFields';
import { useFirstStep } from '../hooks';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const sideInset = useSideInset();
  const session = useSession();
  const { expiredEmail } = session.getState();
  const signIn = useFirstStep('signIn');
  const form = useForm({
    resolver: signInResolver,
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  async function submitCredentials(credentials) {
    try {
      await signIn(credentials);
    } catch (error) {
      if (error.code !== 'RATE_LIMITED') {
        throw error;
      }
      form.setError('root', { message: t('signIn.rateLimited') });
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, submitCredentials);

  return (
    <FormContent bounces={false} contentContainerStyle={styles.content}>
      <BrandHero />
      <Column gap="lg" style={[styles.form, { marginHorizontal: sideInset }]}>
        <Column>
          <Typography role="heading" variant="title">
            {t('signIn.title')}
          </Typography>
          <Typography variant="label" color="textSecondary">
            {t('signIn.subtitle')}
          </Typography>
        </Column>
        {Boolean(expiredEmail) && <Notice tone="warning" message={t('errors.SESSION_EXPIRED')} />}
        <EmailField form={form} nextField="password" />
        <PasswordField form={form} name="password" onSubmitEditing={submitForm} />
        <Button
          variant="text"
          size="compact"
          label={t('signIn.forgotPassword')}
          onPress={() =>
            navigation.navigate(ROUTES.FORGOT_PASSWORD, { email: form.getValues('email') })
          }
          style={styles.forgotPassword}
        />
        <ErrorNotice message={errorMessage} />
        <Button label={t('signIn.title')} isLoading={isSubmitting} onPress={submitForm} />
        <Row justify="center" wrap style={styles.registration}>
          <Typography variant="label" color="textSecondary">
            {t('signIn.newUser')}
          </Typography>
          <Button
            variant="text"
            size="compact"
            label={t('register.title')}
            onPress={() => navigation.navigate(ROUTES.REGISTER)}
            style={styles.inlineButton}
          />
        </Row>
      </Column>
    </FormContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  form: { padding: spacing.xl, paddingBottom: 0 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md, marginRight: -spacing.md },
  registration: { gap: 0 },
  inlineButton: { paddingHorizontal: spacing.xs },
});
