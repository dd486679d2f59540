import { yupResolver } from '@hookform/resolvers/yup';
import { t as translate } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { Button, Column, DateField, NumberField } from '../../../design-system';

const boundRule = mixed()
  .nullable()
  .test(
    'number',
    () => translate('lists:range.notANumber'),
    (value) => !Number.isNaN(value),
  );

const rangeResolver = yupResolver(
  object({
    minimum: boundRule,
    maximum: boundRule.test(
      'order',
      () => translate('lists:range.reversed'),
      (maximum, { parent: { minimum } }) =>
        minimum === null || maximum === null || !(maximum < minimum),
    ),
  }),
);

/**
 * Asks for two inclusive bounds. One that is left empty is null in the result.
 * @param {'number' | 'date'} props.type
 */
export function RangePrompt({ type, minimum = null, maximum = null, closeSheet }) {
  const { t } = useTranslation('lists');
  const form = useForm({ defaultValues: { minimum, maximum }, resolver: rangeResolver });
  const BoundField = type === 'date' ? DateField : NumberField;

  return (
    <Column gap="lg">
      {['minimum', 'maximum'].map((name) => (
        <BoundField
          key={name}
          form={form}
          name={name}
          label={t(`range.${type}.${name}`)}
          isOptional
        />
      ))}
      <Button
        label={t('filters.apply')}
        onPress={form.handleSubmit((range) => closeSheet(range))}
      />
    </Column>
  );
}
