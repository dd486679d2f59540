import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { layoutStyles } from '../components/Stack';
import { Touchable } from '../components/Touchable';
import { Typography } from '../components/Typography';
import { useTheme } from '../themes';
import { useControlStyle } from './FieldFrame';

/** A form control that shows `valueText` and opens a picker. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon: Icon = ChevronDown,
  hasError,
  onPress,
  style,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={valueText ? `${label}: ${valueText}` : label}
      onPress={onPress}
      style={[useControlStyle({ hasError }), style]}
    >
      <Typography
        color={valueText ? 'textPrimary' : 'textTertiary'}
        numberOfLines={2}
        style={layoutStyles.fill}
      >
        {valueText || (placeholder ?? t('form.choose'))}
      </Typography>
      {Icon && <Icon size={18} color={colors.textTertiary} />}
    </Touchable>
  );
}
