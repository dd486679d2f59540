import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object } from 'yup';
import { buildRequiredTextRule } from '../../../api/validation';
import { Button, TextField, ToggleField } from '../../../design-system';

const viewResolver = yupResolver(
  object({ name: buildRequiredTextRule('SavedViewFields.name').trim(), shared: boolean() }),
);

/** Asks for the `name` and `shared` of a new view. */
export function ViewPrompt({ closeSheet }) {
  const { t } = useTranslation('lists');
  const form = useForm({ defaultValues: { name: '', shared: false }, resolver: viewResolver });

  return (
    <>
      <TextField form={form} name="name" label={t('views.fields.name')} autoFocus />
      <ToggleField
        form={form}
        name="shared"
        label={t('views.fields.shared')}
        hint={t('views.sharedHint')}
      />
      <Button label={t('views.save')} onPress={form.handleSubmit((values) => closeSheet(values))} />
    </>
  );
}
