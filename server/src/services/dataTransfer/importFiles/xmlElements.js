import { StringDecoder } from 'node:string_decoder';
import { Parser } from 'htmlparser2';
import { assertMarkupLengthAllowed } from './fileLimits.js';

/** @typedef {{ name: string, attributes: object, text: string, children: XmlElement[] }} XmlElement */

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

  const decoder = new StringDecoder();
  const parser = new Parser(
    { onopentag: openElement, ontext: appendText, onclosetag: closeElement },
    { xmlMode: true },
  );
  for await (const bytes of stream) {
    pendingByteCount += bytes.length;
    assertMarkupLengthAllowed(pendingByteCount);
    parser.write(decoder.write(bytes));
    yield completeElements.splice(0);
  }

  if (openElements.length > 0) {
    throw new SyntaxError(`The XML ends inside the element "${openElements.at(-1).name}"`);
  }
}
