import { compareDescendingBy } from '../../utils/comparators';

const SINGLE_TEMPLATE_KINDS = ['auto_response', 'survey'];
const compareLastEditedFirst = compareDescendingBy('updatedAt');

/**
 * Auto-responses and surveys use the enabled template that was edited last.
 * @returns {'disabled' | 'available' | 'active' | 'superseded'}
 */
export function getTemplateState(template, templates) {
  if (!template.enabled) {
    return 'disabled';
  }
  if (!SINGLE_TEMPLATE_KINDS.includes(template.kind)) {
    return 'available';
  }

  const [activeTemplate] = templates
    .filter(({ kind, enabled }) => enabled && kind === template.kind)
    .sort(compareLastEditedFirst);
  return activeTemplate.id === template.id ? 'active' : 'superseded';
}
