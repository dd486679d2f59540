import { Picker } from '@react-native-picker/picker';
import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  FieldFrame,
  layoutStyles,
  sizes,
  textStyles,
  useControlStyle,
  useTheme,
} from '../../../design-system';
import { listCurrencyOptions } from '../currencies';

// iOS shows the picker as a wheel of this height; Android shows one row that opens a dialog.
const WHEEL_HEIGHT = 132;

export function CurrencyField({ form, name, label, hint }) {
  const { colors } = useTheme();
  const { field } = useController({ control: form.control, name });
  const controlStyle = useControlStyle({});
  const options = useMemo(listCurrencyOptions, []);
  const textStyle = [styles.text, { color: colors.textPrimary }];

  return (
    <FieldFrame label={label} hint={hint}>
      <View style={controlStyle}>
        <Picker
          // The picker forwards only this spelling of aria-label.
          accessibilityLabel={label}
          prompt={label}
          selectedValue={field.value}
          onValueChange={(currency) => field.onChange(currency)}
          dropdownIconColor={colors.textTertiary}
          style={[layoutStyles.fill, styles.picker, textStyle]}
          itemStyle={[styles.wheel, textStyle]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: sizes.touchTarget },
  wheel: { height: WHEEL_HEIGHT },
  text: { fontFamily: textStyles.body.fontFamily, fontSize: textStyles.body.fontSize },
});
