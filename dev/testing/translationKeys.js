import { listSyntaxNodes } from './sourceFiles';

// A manifest or an option list holds these keys, and a shared component translates them.
const KEY_PROPERTY_NAMES = ['labelKey', 'descriptionKey', 'fieldsKey'];

function listStringLiterals(node) {
  if (node?.type === 'ConditionalExpression') {
    return [node.consequent, node.alternate].flatMap(listStringLiterals);
  }
  return node?.type === 'StringLiteral' ? [node.value] : [];
}

/** Returns the literal translation `keys` of a module, and the `namespaces` that it loads. */
export function parseTranslationKeys(sourceText) {
  const keys = [];
  const namespaces = [];

  for (const node of listSyntaxNodes(sourceText)) {
    if (node.callee?.name === 'useTranslation') {
      namespaces.push(...listStringLiterals(node.arguments[0]));
    }
    if (node.callee?.name === 't') {
      keys.push(...listStringLiterals(node.arguments[0]));
    }
    if (KEY_PROPERTY_NAMES.includes(node.key?.name)) {
      keys.push(...listStringLiterals(node.value));
    }
  }
  return { keys, namespaces };
}
