import { formatElement, listElements } from './markdownElements';

/**
 * Each edit takes and returns an EditorState.
 * @typedef {{ text: string, selection: { start: number, end: number } }} EditorState
 */

/** Replaces `range` with three parts, of which `selected` becomes the selection. */
function replaceRange(text, range, { before = '', selected = '', after = '' }) {
  const start = range.start + before.length;
  return {
    text: text.slice(0, range.start) + before + selected + after + text.slice(range.end),
    selection: { start, end: start + selected.length },
  };
}

/** Markdown ignores an emphasis marker that has whitespace on its inner side. */
function trimSelection({ text, selection }) {
  const selectedText = text.slice(selection.start, selection.end);
  const start = selection.end - selectedText.trimStart().length;
  return { start, end: start + selectedText.trim().length };
}

export function insertText({ text, selection }, insertedText) {
  return replaceRange(text, selection, { before: insertedText });
}

/** Puts `marker` on both sides of the selection, or of `placeholder` when nothing is selected. */
export function wrapSelection(state, marker, placeholder) {
  const range = trimSelection(state);
  const selected = state.text.slice(range.start, range.end) || placeholder;
  return replaceRange(state.text, range, { before: marker, selected, after: marker });
}

/** Returns the element at the cursor, or else a new one whose label is the selected text. */
export function getSelectedElement(state, kind) {
  const range = trimSelection(state);
  const element = listElements(state.text).find(
    ({ start, end }) => start < range.end && range.start < end,
  );
  if (!element) {
    const label = state.text.slice(range.start, range.end).replace(/\s+/g, ' ');
    return { ...range, kind, label, url: '' };
  }

  // A link can become a button and back. An image and a link cannot replace each other.
  const isReplaceable = (element.kind === 'image') === (kind === 'image');
  return isReplaceable
    ? { ...element, kind }
    : { start: element.end, end: element.end, kind, label: '', url: '' };
}

/** Writes `element` over its range. A button or an image gets a paragraph of its own. */
export function writeElement({ text }, element) {
  if (element.kind === 'link') {
    return replaceRange(text, element, { before: formatElement(element) });
  }

  const start = text.slice(0, element.start).trimEnd().length;
  const end = text.length - text.slice(element.end).trimStart().length;
  const before = `${start > 0 ? '\n\n' : ''}${formatElement(element)}\n\n`;
  return replaceRange(text, { start, end }, { before });
}

/** Removes `element`, and its paragraph when that has no other content. */
export function removeElement({ text }, { start, end }) {
  const startsParagraph = start === 0 || text.slice(0, start).endsWith('\n\n');
  const lineBreakCount = startsParagraph ? text.slice(end).match(/^\n*/)[0].length : 0;
  return replaceRange(text, { start, end: end + lineBreakCount }, {});
}

/** Adds `prefix` to each selected line, or removes it when all of them have it. */
export function toggleLinePrefix({ text, selection }, prefix) {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const end = `${text}\n`.indexOf('\n', selection.end);
  const lines = text.slice(start, end).split('\n');

  const hasPrefix = (line) => line.startsWith(prefix);
  const editedLines = lines.every(hasPrefix)
    ? lines.map((line) => line.slice(prefix.length))
    : lines.map((line) => (hasPrefix(line) ? line : prefix + line));
  return replaceRange(text, { start, end }, { before: editedLines.join('\n') });
}
