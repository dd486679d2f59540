import { getDecimalSeparator } from './numbers';

const NUMBER_FORMATS = {
  '.': { groupSeparator: ',', groupedPattern: /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/ },
  ',': { groupSeparator: '.', groupedPattern: /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/ },
};

export function formatNumberInput(value, locale) {
  return Number.isFinite(value) ? String(value).replace('.', getDecimalSeparator(locale)) : '';
}

/**
 * Returns null for blank text and NaN for text that is not a number. A comma or a point is the
 * decimal separator unless it forms valid digit grouping in `locale`.
 */
export function parseNumberInput(text, locale) {
  const compactText = text.replace(/[\s'’]/g, '');
  if (compactText === '') {
    return null;
  }

  const { groupSeparator, groupedPattern } = NUMBER_FORMATS[getDecimalSeparator(locale)];
  const ungroupedText = groupedPattern.test(compactText)
    ? compactText.replaceAll(groupSeparator, '')
    : compactText;
  return /^-?[\d.,]+$/.test(ungroupedText) ? Number(ungroupedText.replace(',', '.')) : NaN;
}
