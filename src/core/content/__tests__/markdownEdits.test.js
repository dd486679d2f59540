import {
  getSelectedElement,
  insertText,
  removeElement,
  toggleLinePrefix,
  wrapSelection,
  writeElement,
} from '../markdownEdits';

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

test.each([
  ['link', 'See <prices>.', 'See [prices](https://a.example)<>.'],
  ['link', 'See [pri<>ces](https://old.example).', 'See [prices](https://a.example)<>.'],
  ['link', '<[new] prices>', '[\\[new\\] prices](https://a.example)<>'],
  ['button', 'Hi. <Order> Bye', 'Hi.\n\n[Order](https://a.example "button")\n\n<>Bye'],
  ['button', '[Or<>der](https://old.example)', '[Order](https://a.example "button")\n\n<>'],
  ['image', '[Or<>der](#form)', '[Order](#form)\n\n![](https://a.example)\n\n<>'],
])('a %s turns %j into %j', (kind, input, expected) => {
  const state = parseState(input);
  const element = { ...getSelectedElement(state, kind), url: 'https://a.example' };

  expect(writeElement(state, element)).toEqual(parseState(expected));
});

test.each([
  ['Hi\n\n<![](a.png)>\n\nBye', 'Hi\n\n<>Bye'],
  ['<![](a.png)>\n\nBye', '<>Bye'],
  ['Hi <![](a.png)>\n\nBye', 'Hi <>\n\nBye'],
])('removeElement turns %j into %j', (input, expected) => {
  const state = parseState(input);

  expect(removeElement(state, state.selection)).toEqual(parseState(expected));
});

test('insertText replaces the selection and moves the cursor past the inserted text', () => {
  const state = insertText(parseState('Hi <you>,'), '{{name}}');

  expect(state).toEqual(parseState('Hi {{name}}<>,'));
});
