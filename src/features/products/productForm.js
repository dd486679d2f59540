import { yupResolver } from '@hookform/resolvers/yup';
import { t } from 'i18next';
import { object, string } from 'yup';
import {
  buildOptionalTextRule,
  buildRequiredTextRule,
  getContractSchema,
} from '../../api/validation';
import { formatAmountInput } from '../../utils/money';
import { parseNumberInput } from '../../utils/numberInput';

/** Casts text typed in the phone's locale to a decimal string, and blank text to `blankValue`. */
export function buildDecimalRule(schemaPath, getMessage, blankValue = '') {
  return string()
    .transform((text) => String(parseNumberInput(text) ?? blankValue))
    .matches(new RegExp(getContractSchema(schemaPath).pattern), { message: getMessage });
}

export const unitPriceRule = buildDecimalRule('UnitPrice', () =>
  t('validation.amount', { example: formatAmountInput('85.50') }),
);
export const percentRule = buildDecimalRule(
  'Percent',
  () => t('products:editor.invalidPercent'),
  '0',
);

export function formatPercentInput(percent) {
  return Number(percent) ? formatAmountInput(percent) : '';
}

function isSkuUnused(sku, { options }) {
  return (
    !sku ||
    options.context.otherProducts.every(
      (product) => product.sku?.toLowerCase() !== sku.toLowerCase(),
    )
  );
}

/** Needs the form context `{ otherProducts }`. */
export const productResolver = yupResolver(
  object({
    name: buildRequiredTextRule('ProductFields.name').trim(),
    sku: buildOptionalTextRule('ProductFields.sku')
      .trim()
      .test('unused', () => t('errors:DUPLICATE_SKU'), isSkuUnused),
    unitPrice: unitPriceRule,
    taxPercent: percentRule,
  }),
);

export function getProductFormValues({
  name = '',
  sku,
  unitPrice = '',
  taxPercent,
  active = true,
} = {}) {
  return {
    name,
    sku: sku ?? '',
    unitPrice: formatAmountInput(unitPrice),
    taxPercent: formatPercentInput(taxPercent),
    active,
  };
}
