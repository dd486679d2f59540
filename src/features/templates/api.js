/**
 * @param {{ parentType: string, parentId: string }} [parent] Without it, sample values are merged.
 * @returns {Promise<import('../../api/schema').components['schemas']['TemplatePreview']>}
 */
export function previewTemplate(api, { kind, subject, body }, parent) {
  return api.post('/templates/preview', { kind, subject, body, ...parent }, { isIdempotent: true });
}
