import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/PlatformContext';
import { useTheme } from '../themes';
import { AppLockedContext } from './AppLockedContext';

/** The platform's DateTimePicker with the app's theme and labels. It is visible while mounted. */
export function DatePickerDialog({ mode = 'date', ...pickerProps }) {
  const { t } = useTranslation();
  const { DateTimePicker } = usePlatform().components;
  const { isDark } = useTheme();
  const isAppLocked = useContext(AppLockedContext);

  if (isAppLocked) {
    return null;
  }
  return (
    <DateTimePicker
      mode={mode}
      isDark={isDark}
      confirmLabel={t('actions.done')}
      cancelLabel={t('actions.cancel')}
      {...pickerProps}
    />
  );
}
