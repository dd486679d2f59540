import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../api/sessionHooks';
import {
  Button,
  Card,
  Column,
  DateField,
  IconButton,
  MultiSelectField,
  Row,
  SectionTitle,
  SelectField,
  ToggleField,
  Typography,
} from '../../../design-system';
import {
  businessHoursResolver,
  DEFAULT_PERIOD,
  listTimeOptions,
  toBusinessHours,
  toFormValues,
} from '../businessHoursForm';
import { SupportSettingsForm } from '../components/SupportSettingsForm';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function PeriodFields({ form }) {
  const { t } = useTranslation('tickets');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'periods' });
  const dayOptions = WEEKDAYS.map((value) => ({ value, label: t(`hours.weekdays.${value}`) }));
  const timeOptions = listTimeOptions();
  const optionsByBound = { start: timeOptions.slice(0, -1), end: timeOptions.slice(1) };

  return (
    <>
      {fields.map((period, index) => (
        <Card key={period.id} gap="md">
          <MultiSelectField
            form={form}
            name={`periods.${index}.weekdays`}
            label={t('hours.days')}
            options={dayOptions}
          />
          <Row align="flex-start">
            {Object.entries(optionsByBound).map(([bound, options]) => (
              <Column key={bound} fill>
                <SelectField
                  form={form}
                  name={`periods.${index}.${bound}`}
                  label={t(`hours.${bound}`)}
                  // The API also takes times between the options.
                  placeholder={period[bound]}
                  options={options}
                />
              </Column>
            ))}
          </Row>
          {fields.length > 1 && (
            <Button
              variant="text"
              size="compact"
              tone="danger"
              label={t('hours.removePeriod')}
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      <Typography variant="caption" color="textTertiary">
        {t('hours.breakHint')}
      </Typography>
      <Button
        variant="tonal"
        icon={Plus}
        label={t('hours.addPeriod')}
        onPress={() => append({ ...DEFAULT_PERIOD, start: '13:00' })}
      />
    </>
  );
}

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
