import { ErrorNotice } from '../../design-system';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useRejectedItem, useRejectionAction } from './rejections';

/** Explains a change to a record that the server rejected. */
export function RejectionNotice({ recordId }) {
  const item = useRejectedItem(recordId);
  const action = useRejectionAction(item);

  return item ? <ErrorNotice message={getErrorMessage(item.error)} action={action} /> : null;
}
