import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { formatExactMoney, formatMoney } from '../../utils/money';

// A sheet renders outside its screen, and gets this default.
const DecimalsContext = createContext({ showsDecimals: false, setShowsDecimals: () => {} });

/** Holds one screen's choice between whole amounts and decimals. */
function MoneyFormatProvider({ children }) {
  const [showsDecimals, setShowsDecimals] = useState(false);
  const value = useMemo(() => ({ showsDecimals, setShowsDecimals }), [showsDecimals]);
  return <DecimalsContext value={value}>{children}</DecimalsContext>;
}

/** A navigator's `screenLayout`. */
export function renderWithMoneyFormat({ children }) {
  return <MoneyFormatProvider>{children}</MoneyFormatProvider>;
}

/**
 * Declares amounts that a component or its children show, and returns whether the screen shows
 * decimals. One amount with decimals turns them on until the screen closes, so that scrolling does
 * not switch them back and forth.
 */
export function useScreenAmounts(amounts) {
  const { showsDecimals, setShowsDecimals } = useContext(DecimalsContext);
  const hasDecimals = amounts.some((amount) => !Number.isInteger(Number(amount ?? 0)));

  useLayoutEffect(() => {
    if (hasDecimals) {
      setShowsDecimals(true);
    }
  }, [hasDecimals, setShowsDecimals]);

  return showsDecimals || hasDecimals;
}

/**
 * Returns `formatAmount(amount)` for the workspace's currency.
 * @param {(string | number)[]} [amounts] Those to be formatted, unless a parent declares them.
 */
export function useMoneyFormat(amounts = []) {
  const { currency, currencyDigits } = useProfile().workspace;
  const showsDecimals = useScreenAmounts(amounts);

  return (amount) =>
    showsDecimals
      ? formatExactMoney(amount, currency, currencyDigits)
      : formatMoney(amount, currency);
}
