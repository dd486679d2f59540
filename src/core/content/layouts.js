import { t } from 'i18next';

/**
 * @typedef {object} Layout
 * @property {string} name
 * @property {string[]} blocks Markdown.
 * @property {object} values The form's other values.
 * @property {string[]} samples Its invented facts and writing prompts, as plain text.
 *
 * @returns {Layout[]} The `layouts` in the strings of `namespace`.
 */
export function listLayouts(namespace) {
  // Merge fields have the same syntax as i18next's variables.
  return t(`${namespace}:layouts`, { returnObjects: true, skipInterpolation: true });
}

/** Lists the samples of the namespace's layouts that are still in the Markdown `texts`. */
export function listRemainingSamples(namespace, texts) {
  const plainText = texts.join(' ').replace(/[\s*~|]+/g, ' ');
  return listLayouts(namespace)
    .flatMap(({ samples }) => samples)
    .filter((sample) => plainText.includes(sample));
}
