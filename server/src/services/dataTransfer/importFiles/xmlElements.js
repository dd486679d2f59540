import { Parser } from 'htmlparser2';
import iconv from 'iconv-lite';
import { assertMarkupLengthAllowed } from './fileLimits.js';

/** @typedef {{ name: string, attributes: object, text: string, children: XmlElement[] }} XmlElement */

const ENCODING_BY_BYTE_ORDER_MARK = { fffe: 'utf-16le', feff: 'utf-16be' };

/** ECMA-376 allows UTF-8, and UTF-16 with a byte order mark. */
function createDecoder(firstBytes) {
  return iconv.getDecoder(ENCODING_BY_BYTE_ORDER_MARK[firstBytes.toString('hex', 0, 2)] ?? 'utf-8');
}

export function removeNamespacePrefix(name) {
  return name.slice(name.indexOf(':') + 1);
}

/**
 * Yields, for each slice of `stream`, the elements named `childName` whose parent is a `parentName`.
 * @returns {AsyncGenerator<XmlElement[]>}
 */
export async function* readXmlElements(stream, parentName, childName) {
  const openElements = [];
  const completeElements = [];
  let selectedElement = null;
  let pendingByteCount = 0;

  function openElement(qualifiedName, attributes) {
    const parent = openElements.at(-1);
    const name = removeNamespacePrefix(qualifiedName);
    const element = { name, attributes, text: '', children: [] };
    openElements.push(element);

    if (selectedElement) {
      parent.children.push(element);
    } else {
      pendingByteCount = 0;
      selectedElement = name === childName && parent?.name === parentName ? element : null;
    }
  }

  function appendText(text) {
    if (selectedElement) {
      openElements.at(-1).text += text;
    }
  }

  function closeElement() {
    if (openElements.pop() === selectedElement) {
      completeElements.push(selectedElement);
      selectedElement = null;
    }
  }

  let decoder;
  const parser = new Parser(
    { onopentag: openElement, ontext: appendText, onclosetag: closeElement },
    { xmlMode: true },
  );
  for await (const bytes of stream) {
    pendingByteCount += bytes.length;
    assertMarkupLengthAllowed(pendingByteCount);
    decoder ??= createDecoder(bytes);
    parser.write(decoder.write(bytes));
    yield completeElements.splice(0);
  }

  if (openElements.length > 0) {
    throw new SyntaxError(`The XML ends inside the element "${openElements.at(-1).name}"`);
  }
}
