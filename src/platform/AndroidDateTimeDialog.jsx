import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

export function AndroidDateTimeDialog({ mode, ...props }) {
  // Calling `open` again resets the user's selection, so only a change of `mode` reopens it.
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { value, minimumDate, confirmLabel, cancelLabel } = propsRef.current;

    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, date) => propsRef.current.onConfirm(date),
      onDismiss: () => propsRef.current.onDismiss(),
    });

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
