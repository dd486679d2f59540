import { formatEnumValue } from '../../core/text/spreadsheetText.js';

export const SUPPRESSION_EXPORT_COLUMNS = {
  Email: (suppression) => suppression.email,
  Reason: (suppression) => formatEnumValue(suppression.reason),
  Created: (suppression) => suppression.createdAt,
};
