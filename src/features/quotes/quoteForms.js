import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object } from 'yup';
import { buildOptionalTextRule, buildRequiredTextRule } from '../../api/validation';
import { formatAmountInput } from '../../utils/money';
import {
  buildDecimalRule,
  formatPercentInput,
  percentRule,
  unitPriceRule,
} from '../products/productForm';

export const lineSchema = object({
  name: buildRequiredTextRule('QuoteLineItem.name').trim(),
  quantity: buildDecimalRule('QuoteLineItem.quantity', () => t('quotes:line.invalidQuantity')),
  unitPrice: unitPriceRule,
  discountPercent: percentRule,
  taxPercent: percentRule,
});

export const lineResolver = yupResolver(lineSchema);

export const termsResolver = yupResolver(
  object({ terms: buildOptionalTextRule('QuoteFields.terms').trim() }),
);

export function getLineFormValues({
  name = '',
  quantity = '1',
  unitPrice = '',
  discountPercent,
  taxPercent,
  productId = null,
} = {}) {
  return {
    productId,
    name,
    quantity: formatAmountInput(quantity),
    unitPrice: formatAmountInput(unitPrice),
    discountPercent: formatPercentInput(discountPercent),
    taxPercent: formatPercentInput(taxPercent),
  };
}
