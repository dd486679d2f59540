import { expect, test } from 'vitest';
import {
  compileMarkdown,
  mergeText,
  renderMarkdown,
} from '../../../src/services/mail/templates/markdown.js';

test.each([
  ['<b>Ana</b>', '&lt;b&gt;Ana&lt;/b&gt;'],
  ['**Ana**', '**Ana**'],
  ['[Ana](https://example.com)', '[Ana](https://example.com)'],
  ['{{company}} $&', '{{company}} $&amp;'],
])('the merged value %s stays text', (firstName, expectedHtml) => {
  const result = renderMarkdown('Hi {{firstName}}', { firstName, company: 'Acme' });

  expect(result).toEqual({ html: `<p>Hi ${expectedHtml}</p>\n`, text: `Hi ${firstName}` });
});

test('escapes raw HTML in the body', () => {
  expect(renderMarkdown('<script>run()</script>').html).toBe(
    '<p>&lt;script&gt;run()&lt;/script&gt;</p>\n',
  );
});

test('percent-encodes a value in a link target', () => {
  const { html } = renderMarkdown('[Account](https://example.com/?user={{email}})', {
    email: 'a&b@example.com',
  });

  expect(html).toContain('href="https://example.com/?user=a%26b%40example.com"');
});

test('an empty value cannot complete a forbidden link scheme', () => {
  expect(renderMarkdown('[Open](java{{company}}script:run)', { company: '' }).html).toContain(
    'href=""',
  );
});

test.each([
  ['Hi {{firstName|there}}', 'Hi there'],
  ['Hi {{ firstName }}', 'Hi '],
  ['Hi {{constructor}}', 'Hi {{constructor}}'],
])('merges %s with a null value as "%s"', (text, expectedText) => {
  expect(mergeText(text, { firstName: null })).toBe(expectedText);
});

test('the text keeps paragraphs, lists and link targets', () => {
  const { text } = renderMarkdown(
    '# News\n\n1. **One**\n2. Two\n\nSee [more](https://example.com).',
  );

  expect(text).toBe('News\n\n1. One\n2. Two\n\nSee more (https://example.com).');
});

test('a compiled body renders each call with its own values and links', () => {
  const renderBody = compileMarkdown('[{{name}}](https://example.com)');
  renderBody({ name: 'Ana' }, { rewriteLink: (url) => `${url}/1` });

  const { html } = renderBody({ name: 'Bo' }, { rewriteLink: (url) => `${url}/2` });

  expect(html).toBe('<p><a href="https://example.com/2">Bo</a></p>\n');
});
