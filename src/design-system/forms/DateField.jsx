import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import CloseIcon from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatDate, formatTime, toCalendarDate, toDate } from '../../utils/dates';
import { IconButton } from '../components/IconButton';
import { layoutStyles, Row } from '../components/Stack';
import { DatePickerDialog } from '../dialogs/DatePickerDialog';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

const APPEARANCE_BY_MODE = {
  date: { icon: Calendar, placeholderKey: 'form.chooseDate', formatValue: formatDate },
  time: { icon: Clock, placeholderKey: 'form.chooseTime', formatValue: formatTime },
};

function DatePickerButton({ mode, label, value, minimumDate, hasIcon, hasError, onPick }) {
  const { t } = useTranslation();
  const [initialDate, setInitialDate] = useState(null);
  const { icon, placeholderKey, formatValue } = APPEARANCE_BY_MODE[mode];

  function openPicker() {
    Keyboard.dismiss();
    setInitialDate(value ? toDate(value) : new Date());
  }

  function confirmDate(date) {
    setInitialDate(null);
    onPick(date);
  }

  return (
    <>
      <PickerButton
        label={label}
        valueText={value && formatValue(value)}
        placeholder={t(placeholderKey)}
        icon={hasIcon ? icon : null}
        hasError={hasError}
        onPress={openPicker}
        style={layoutStyles.fill}
      />
      {initialDate && (
        <DatePickerDialog
          mode={mode}
          value={initialDate}
          minimumDate={minimumDate ? toDate(minimumDate) : undefined}
          onConfirm={confirmDate}
          onDismiss={() => setInitialDate(null)}
        />
      )}
    </>
  );
}

/**
 * @param {object} props
 * @param {'date' | 'instant'} [props.kind] A date is "YYYY-MM-DD". An instant is ISO 8601, picked
 *   as a date and a time in the phone's time zone.
 * @param {boolean} [props.isOptional] Adds a button that sets the value to null.
 */
export function DateField({
  form,
  name,
  label,
  hint,
  kind = 'date',
  minimumDate,
  isOptional = false,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });
  const pickerProps = {
    value: field.value,
    // Two buttons with values have no room for icons on a small phone.
    hasIcon: kind === 'date' || !field.value,
    hasError: fieldState.invalid,
    onPick: (date) => field.onChange(kind === 'date' ? toCalendarDate(date) : date.toISOString()),
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row>
        <DatePickerButton mode="date" label={label} minimumDate={minimumDate} {...pickerProps} />
        {kind === 'instant' && (
          <DatePickerButton mode="time" label={t('form.timeOf', { label })} {...pickerProps} />
        )}
        {isOptional && Boolean(field.value) && (
          <IconButton
            icon={CloseIcon}
            iconSize={18}
            label={t('actions.remove', { name: label })}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
