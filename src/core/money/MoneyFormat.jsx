import { createContext, useContext } from 'react';
import { useProfile } from '../../api/sessionHooks';
import { formatExactMoney, formatMoney } from '../../utils/money';

const ShowsDecimalsContext = createContext(false);

/** Shows every amount below it with decimals when one of `amounts` has them. */
export function MoneyFormatProvider({ amounts, children }) {
  const showsDecimals = amounts.some((amount) => !Number.isInteger(Number(amount ?? 0)));
  return <ShowsDecimalsContext value={showsDecimals}>{children}</ShowsDecimalsContext>;
}

/** Returns `formatAmount(amount)` for the workspace's currency. */
export function useMoneyFormat() {
  const { currency } = useProfile().workspace;
  const formatAmount = useContext(ShowsDecimalsContext) ? formatExactMoney : formatMoney;
  return (amount) => formatAmount(amount, currency);
}
