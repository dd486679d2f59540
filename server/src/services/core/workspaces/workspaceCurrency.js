import { memoize } from 'es-toolkit';

/** Returns the number of decimals of a currency: 2 for USD, 0 for JPY and 3 for KWD. */
export const getCurrencyDigits = memoize(
  (currency) =>
    new Intl.NumberFormat('en-US', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits,
);
