import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  MultiSelectField,
  Row,
  SelectField,
  Typography,
} from '../../../design-system';
import { DEFAULT_PERIOD, listTimeOptions } from '../businessHoursForm';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Edits the form's `periods` of weekly hours. */
export function PeriodFields({ form }) {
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
