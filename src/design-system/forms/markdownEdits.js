/**
 * Each function takes and returns an EditorState.
 * @typedef {{ text: string, selection: { start: number, end: number } }} EditorState
 */

const URL_PLACEHOLDER = 'https://';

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

/** Selects the link's target, so that pasting a URL replaces it. `prefix` is "!" for an image. */
export function insertLink(state, prefix, placeholder) {
  const range = trimSelection(state);
  const label = state.text.slice(range.start, range.end) || placeholder;
  return replaceRange(state.text, range, {
    before: `${prefix}[${label}](`,
    selected: URL_PLACEHOLDER,
    after: ')',
  });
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
