import { describe, expect, test } from 'vitest';
import { getBrand } from '../../../src/services/core/brand/brand.js';
import { compileMailBody, renderMarkdown } from '../../../src/services/mail/templates/markdown.js';

const BRAND = getBrand({ brandColor: '#FFE600' });

function renderBody(markdown, values = {}) {
  return compileMailBody(markdown, BRAND)(values);
}

describe('merge fields', () => {
  test.each([
    ['<b>Ana</b>', '&lt;b&gt;Ana&lt;/b&gt;'],
    ['**Ana**', '**Ana**'],
    ['[Ana](https://example.com)', '[Ana](https://example.com)'],
    ['{{company}} $&', '{{company}} $&amp;'],
  ])('the merged value %s stays text', (firstName, expectedHtml) => {
    const result = renderBody('Hi {{firstName}}', { firstName, company: 'Acme' });

    expect(result).toEqual({ html: `<p>Hi ${expectedHtml}</p>\n`, text: `Hi ${firstName}` });
  });

  test.each([
    ['[Account](https://example.com/?user={{email}})', '?user=a%26b%40example.com'],
    ['[Account](https://example.com/?for={{company|your team}})', '?for=your%20team'],
    ['[Account](example.com/?for={{ company | you }} "button")', '?for=you'],
    ['https://example.com/?for={{company|you}}', '?for=you'],
    ['[Account](https://example.com/?for={{company}}&a=1)', '?for=&amp;a=1'],
  ])('fills the link target of %s', (markdown, expectedQuery) => {
    const { html } = renderBody(markdown, { email: 'a&b@example.com', company: null });

    expect(html).toContain(`href="https://example.com/${expectedQuery}"`);
  });

  test.each([
    ['[Open](java{{company}}script:run)', ''],
    ['[Open]({{company}}:run)', 'javascript'],
  ])('a value cannot complete a forbidden scheme in %s', (markdown, company) => {
    expect(renderBody(markdown, { company }).html).not.toContain('href="javascript');
  });

  test('a fallback does not split a table cell', () => {
    const { html } = renderBody('| For |\n| - |\n| {{company|you}} |', { company: '' });

    expect(html).toContain('>you</td>');
  });

  test.each([
    ['Hi **{{firstName}}**,', '<p>Hi,</p>\n'],
    ['**Hi {{firstName}}**,', '<p><strong>Hi</strong>,</p>\n'],
    ['Hi **{{firstName}} {{lastName}}**', '<p>Hi <strong>Raman</strong></p>\n'],
  ])('an empty field leaves no markup in %s', (markdown, expectedHtml) => {
    expect(renderBody(markdown, { firstName: '', lastName: 'Raman' }).html).toBe(expectedHtml);
  });

  test('a compiled body renders each call with its own values and links', () => {
    const renderWithValues = compileMailBody(
      'Hi {{firstName}}, [{{name}}](https://a.example)',
      BRAND,
    );
    renderWithValues({ firstName: 'Ana', name: 'Ana' }, { rewriteLink: (url) => `${url}/1` });

    const { text } = renderWithValues({ name: 'Bo' }, { rewriteLink: (url) => `${url}/2` });

    expect(text).toBe('Hi, Bo (https://a.example/2)');
  });
});

describe('links', () => {
  test.each([
    ['[Shop](www.acme.com)', 'https://www.acme.com'],
    ['[Shop](acme.co.uk:8443/a?b=c@d)', 'https://acme.co.uk:8443/a?b=c@d'],
    ['[Shop](https://https://acme.com)', 'https://acme.com'],
    ['Visit www.acme.com/shop.', 'https://www.acme.com/shop'],
    ['[Write](sales.team@acme.com)', 'mailto:sales.team@acme.com'],
    ['[Call](tel:5550101)', 'tel:5550101'],
    ['[Sign up](#form)', '#form'],
  ])('%s leads to %s', (markdown, expectedUrl) => {
    expect(renderMarkdown(markdown).html).toContain(`href="${expectedUrl}"`);
  });

  test.each(['[Shop](https://)', '[Shop](shop)', '[Shop]( "button")', 'Shop![text](https://)'])(
    '%s has no target and stays text',
    (markdown) => {
      expect(renderMarkdown(markdown).html).toBe('<p>Shop</p>\n');
    },
  );

  test("an email's button has inline colors", () => {
    const { html } = renderBody('[Order now](https://acme.com "button")');

    expect(html).toContain('background-color: #FFE600; color: #000000');
  });

  test("an email's button keeps its target in the text part", () => {
    expect(renderBody('[Order](acme.com "button")').text).toBe('Order: https://acme.com');
  });

  test("a page's button escapes its label", () => {
    expect(renderMarkdown('[<b>Order](#form "button")').html).toBe(
      '<p><a href="#form" class="button">&lt;b&gt;Order</a></p>\n',
    );
  });
});

test('escapes raw HTML in the body', () => {
  expect(renderMarkdown('<script>run()</script>').html).toBe(
    '<p>&lt;script&gt;run()&lt;/script&gt;</p>\n',
  );
});

test('keeps a price in a table on one line, and lets a sentence wrap', () => {
  const { html } = renderMarkdown(
    '| A | B |\n| - | - |\n| 1 299,00 € | Delivery to 3 sites every week |',
  );

  expect(html).toContain('<td style="white-space: nowrap">1 299,00 €</td>\n<td>Delivery');
});

test("limits an uploaded image to the email's width", () => {
  const url = `https://crm.example/public/images/${'a'.repeat(32)}-1200x800.jpg`;

  expect(renderBody(`![Van](${url})`).html).toContain('width="510"');
});

test('the text keeps paragraphs, lists and link targets', () => {
  const { text } = renderBody('# News\n\n1. **One**\n2. Two\n\nSee [more](https://example.com).');

  expect(text).toBe('News\n\n1. One\n2. Two\n\nSee more (https://example.com).');
});
