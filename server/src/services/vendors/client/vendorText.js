import { toStorableText, truncateName } from '../../core/records/normalization.js';

/** Converts a vendor's value, which can be absent, to text that fits a name column. */
export function truncateVendorText(value) {
  return toStorableText(truncateName(String(value ?? '')));
}
