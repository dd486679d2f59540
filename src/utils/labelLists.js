import { t } from 'i18next';

const MAX_LABEL_COUNT = 6;

/** Lists the labels of `values`, in their order. A value without an option is left out. */
export function listOptionLabels(options, values) {
  const labelsByValue = new Map(options.map(({ value, label }) => [value, label]));
  return values.flatMap((value) => labelsByValue.get(value) ?? []);
}

/** Replaces the end of a long list with one label that counts it, such as "495 more". */
export function truncateLabels(labels) {
  if (labels.length <= MAX_LABEL_COUNT) {
    return labels;
  }
  const firstLabels = labels.slice(0, MAX_LABEL_COUNT - 1);
  return [...firstLabels, t('omittedLabels', { count: labels.length - firstLabels.length })];
}
