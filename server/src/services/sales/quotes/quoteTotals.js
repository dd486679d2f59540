import Big from 'big.js';

const PERCENT_FACTOR = '0.01';

/**
 * Rounds half up to `currencyDigits`: each line's quantity × price, then its discount, and the tax
 * once for each rate. The app has the same rule; tests/fixtures/quoteCases.json binds the two.
 */
export function calculateQuoteTotals(lineItems, currencyDigits) {
  const roundAmount = (amount) => amount.round(currencyDigits, Big.roundHalfUp);
  const calculatePercentage = (amount, percent) =>
    roundAmount(amount.times(percent).times(PERCENT_FACTOR));

  const lineAmounts = [];
  const netAmountByRate = new Map();
  let subtotal = Big(0);
  for (const { quantity, unitPrice, discountPercent = '0', taxPercent = '0' } of lineItems) {
    const grossAmount = roundAmount(Big(quantity).times(unitPrice));
    const netAmount = grossAmount.minus(calculatePercentage(grossAmount, discountPercent));
    const rate = Big(taxPercent).toFixed();

    lineAmounts.push(netAmount.toFixed(currencyDigits));
    netAmountByRate.set(rate, netAmount.plus(netAmountByRate.get(rate) ?? 0));
    subtotal = subtotal.plus(netAmount);
  }

  netAmountByRate.delete('0');
  const taxes = [...netAmountByRate].map(([percent, netAmount]) => ({
    percent,
    amount: calculatePercentage(netAmount, percent).toFixed(currencyDigits),
  }));
  const tax = taxes.reduce((sum, { amount }) => sum.plus(amount), Big(0));

  return {
    lineAmounts,
    taxes,
    subtotalAmount: subtotal.toFixed(currencyDigits),
    taxAmount: tax.toFixed(currencyDigits),
    totalAmount: subtotal.plus(tax).toFixed(currencyDigits),
  };
}
