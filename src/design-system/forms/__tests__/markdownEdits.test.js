import { insertLink, insertText, toggleLinePrefix, wrapSelection } from '../markdownEdits';

// In the tables, "<" and ">" mark the selection.

function parseState(markedText) {
  return {
    text: markedText.replace(/[<>]/g, ''),
    selection: { start: markedText.indexOf('<'), end: markedText.indexOf('>') - 1 },
  };
}

test.each([
  ['a <quote> today', 'a **<quote>** today'],
  ['a< quote >today', 'a **<quote>** today'],
  ['a <>', 'a **<text>**'],
])('wrapSelection turns %j into %j', (input, expected) => {
  expect(wrapSelection(parseState(input), '**', 'text')).toEqual(parseState(expected));
});

test.each([
  ['<>', '- <>'],
  ['<>\none', '- <>\none'],
  ['one\nt<>wo\nthree', 'one\n- two<>\nthree'],
  ['- o<ne\ntw>o', '- one\n- two<>'],
  ['- o<ne\n- tw>o', 'one\ntwo<>'],
])('toggleLinePrefix turns %j into %j', (input, expected) => {
  expect(toggleLinePrefix(parseState(input), '- ')).toEqual(parseState(expected));
});

test('insertLink keeps the selected text as the label and selects the target', () => {
  const state = insertLink(parseState('See <prices>.'), '', 'text');

  expect(state).toEqual(parseState('See [prices](<https://>).'));
});

test('insertText replaces the selection and moves the cursor past the inserted text', () => {
  const state = insertText(parseState('Hi <you>,'), '{{name}}');

  expect(state).toEqual(parseState('Hi {{name}}<>,'));
});
