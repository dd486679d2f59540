import { Platform } from 'react-native';

import { AndroidDateTimeDialog } from './AndroidDateTimeDialog';
import { IosDateTimeModal } from './IosDateTimeModal';

/** Visible while mounted. The parent unmounts it in `onConfirm` and `onDismiss`. */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? (
    <AndroidDateTimeDialog {...props} />
  ) : (
    <IosDateTimeModal {...props} />
  );
}
