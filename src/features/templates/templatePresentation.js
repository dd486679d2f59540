import { t } from 'i18next';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Reply from 'lucide-react-native/icons/reply';
import Star from 'lucide-react-native/icons/star';
import Workflow from 'lucide-react-native/icons/workflow';
import { MERGE_FIELD_PATTERN, parseFieldName } from '../../core/content/mergeFields';
import { compareText } from '../../utils/comparators';

const MAX_EXCERPT_WORD_COUNT = 9;
const MARKDOWN_LINK_PATTERN = /!?\[([^[\]]*)\]\([^()]*\)/g;
const MARKDOWN_MARKER_PATTERN = /^(#+|>|-) |\*/gm;
// A merge field's label, such as "[First name]", counts as one word.
const WORD_PATTERN = /(?:\[[^[\]]*\]|\S)+/g;

export const APPEARANCE_BY_KIND = {
  auto_response: { icon: Reply, tone: 'info' },
  survey: { icon: Star, tone: 'warning' },
  saved_reply: { icon: MessageSquareText, tone: 'primary' },
  workflow: { icon: Workflow, tone: 'success' },
};

export const TEMPLATE_KINDS = Object.keys(APPEARANCE_BY_KIND);

/** "Hi {{firstName|there}}" becomes "Hi [First name]". */
export function labelMergeFields(text) {
  return text.replace(MERGE_FIELD_PATTERN, (_placeholder, typedName) => {
    const field = parseFieldName(typedName);
    return `[${t(`mergeFields.${field}`, field)}]`;
  });
}

export function getTemplateName({ name, subject = '', kind }) {
  return name || labelMergeFields(subject) || t(`templates:kinds.${kind}`);
}

export function getTemplateExcerpt({ body }) {
  const plainText = body.replace(MARKDOWN_LINK_PATTERN, '$1').replace(MARKDOWN_MARKER_PATTERN, '');
  const words = labelMergeFields(plainText).match(WORD_PATTERN) ?? [];
  const excerpt = words.slice(0, MAX_EXCERPT_WORD_COUNT).join(' ');
  return words.length > MAX_EXCERPT_WORD_COUNT ? `${excerpt.replace(/[.,:;!?]$/, '')}…` : excerpt;
}

export function compareTemplateNames(first, second) {
  return compareText(getTemplateName(first), getTemplateName(second));
}
