import { yupResolver } from '@hookform/resolvers/yup';
import i18next from 'i18next';
import Calendar from 'lucide-react-native/icons/calendar';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { Button, DateField, FilterChip, useDialogs } from '../../../design-system';
import { buildPeriod, PERIOD_NAMES } from '../reportPeriods';

const dateRangeResolver = yupResolver(
  object({
    to: string().test(
      'ordered',
      () => i18next.t('reports:customPeriod.reversed'),
      (to, { parent }) => to >= parent.from,
    ),
  }),
);

function DateRangeForm({ from, to, closeSheet }) {
  const { t } = useTranslation('reports');
  const form = useForm({ resolver: dateRangeResolver, defaultValues: { from, to } });

  return (
    <>
      <DateField form={form} name="from" label={t('customPeriod.from')} />
      <DateField form={form} name="to" label={t('customPeriod.to')} />
      <Button
        label={t('customPeriod.apply')}
        onPress={form.handleSubmit((dateRange) => closeSheet(dateRange))}
      />
    </>
  );
}

/** @param {{ period: import('../reportPeriods').Period, today: string }} props */
export function PeriodChip({ period, today, onChange }) {
  const { t } = useTranslation('reports');
  const { showSheet } = useDialogs();

  async function selectPeriod(name) {
    if (name !== 'custom') {
      onChange(buildPeriod(name, today));
      return;
    }

    const { from = today, to = today } = period;
    const dateRange = await showSheet(DateRangeForm, { title: t('periods.custom'), from, to });
    if (dateRange) {
      onChange({ name, ...dateRange });
    }
  }

  return (
    <FilterChip
      icon={Calendar}
      label={t('period')}
      options={PERIOD_NAMES.map((value) => ({ value, label: t(`periods.${value}`) }))}
      value={period.name}
      onChange={selectPeriod}
    />
  );
}
