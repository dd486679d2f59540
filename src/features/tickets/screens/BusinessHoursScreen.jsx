import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Button,
  Column,
  DateField,
  IconButton,
  Row,
  SectionTitle,
  ToggleField,
} from '../../../design-system';
import { businessHoursResolver, toBusinessHours, toFormValues } from '../businessHoursForm';
import { PeriodFields } from '../components/PeriodFields';
import { SupportSettingsForm } from '../components/SupportSettingsForm';

function HolidayFields({ form }) {
  const { t } = useTranslation('tickets');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'holidays' });

  return (
    <>
      <SectionTitle title={t('hours.holidays')} />
      {fields.map(({ id }, index) => {
        const label = t('hours.holiday', { number: index + 1 });
        return (
          <Row key={id} align="flex-end">
            <Column fill>
              <DateField form={form} name={`holidays.${index}.date`} label={label} />
            </Column>
            <IconButton
              icon={Trash}
              iconSize={20}
              label={t('actions.remove', { name: label })}
              onPress={() => remove(index)}
            />
          </Row>
        );
      })}
      <Button
        variant="tonal"
        icon={Plus}
        label={t('hours.addHoliday')}
        onPress={() => append({ date: null })}
      />
    </>
  );
}

export function BusinessHoursScreen() {
  const { t } = useTranslation('tickets');
  const { businessHours, timeZone } = useProfile().workspace;
  const form = useForm({
    resolver: businessHoursResolver,
    defaultValues: toFormValues(businessHours),
  });
  const isEnabled = useWatch({ control: form.control, name: 'isEnabled' });

  return (
    <SupportSettingsForm
      title={t('hours.title')}
      subtitle={timeZone.replaceAll('_', ' ')}
      form={form}
      buildChanges={(values) => ({ businessHours: toBusinessHours(values) })}
    >
      <ToggleField
        form={form}
        name="isEnabled"
        label={t('hours.enabled')}
        hint={t('hours.enabledHint')}
      />
      {isEnabled && <PeriodFields form={form} />}
      {isEnabled && <HolidayFields form={form} />}
    </SupportSettingsForm>
  );
}
