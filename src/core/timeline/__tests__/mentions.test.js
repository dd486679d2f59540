import { listMentionedMembers, listMentionSuggestions } from '../mentions';

const MEMBERS = ['Ana', 'Ana Silva', 'Tomás Beltrán'].map((displayName) => ({ displayName }));

test.each([
  ['@Ana Silva, can we?', ['Ana Silva']],
  ['Ask @Ana and (@Tomás Beltrán), then @Ana again', ['Ana', 'Tomás Beltrán']],
  ['@Anabel', []],
  ['sales@Ana', []],
])('finds the members that "%s" mentions', (text, expectedNames) => {
  const members = listMentionedMembers(text, MEMBERS);

  expect(members.map(({ displayName }) => displayName)).toEqual(expectedNames);
});

test.each([
  ['Ask @toma', ['Ask @Tomás Beltrán ']],
  ['@sil, can we?', ['@Ana Silva, can we?']],
  ['@Ana Silva ', []],
])('completes the mention in "%s"', (text, expectedTexts) => {
  const suggestions = listMentionSuggestions(text, MEMBERS);

  expect(suggestions.map((suggestion) => suggestion.text)).toEqual(expectedTexts);
});
