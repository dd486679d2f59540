import { posix } from 'node:path';
import yauzl from 'yauzl';
import { assertUnpackedSizeAllowed, buildUnsupportedFileError } from './fileLimits.js';
import { readXmlElements, removeNamespacePrefix } from './xmlElements.js';

// A workbook is a ZIP archive of XML parts (ECMA-376). A spreadsheet library holds every cell of
// every sheet in memory, so these functions read the parts as streams.

async function openArchive(buffer) {
  const zipFile = await yauzl.fromBufferPromise(buffer);
  const entriesByPath = new Map();
  let byteCount = 0;

  // yauzl fails an entry's stream as soon as it exceeds the declared size.
  for await (const entry of zipFile.eachEntry()) {
    byteCount += entry.uncompressedSize;
    assertUnpackedSizeAllowed(byteCount);
    entriesByPath.set(`/${entry.fileName.toLowerCase()}`, entry);
  }
  return { zipFile, entriesByPath };
}

/** Like readXmlElements. An absent optional part has no `path`, and yields nothing. */
export async function* readPartElements({ zipFile, entriesByPath }, path, parentName, childName) {
  if (path) {
    const stream = await zipFile.openReadStreamPromise(entriesByPath.get(path));
    yield* readXmlElements(stream, parentName, childName);
  }
}

/** Returns the attributes of each element that readPartElements yields. */
export async function listAttributes(archive, path, parentName, childName) {
  const attributeSets = [];
  for await (const elements of readPartElements(archive, path, parentName, childName)) {
    attributeSets.push(...elements.map((element) => element.attributes));
  }
  return attributeSets;
}

/** Lists the existing parts to which the part at `sourcePath` has a relationship. */
async function listRelatedParts(archive, sourcePath) {
  const { dir: directory, base: fileName } = posix.parse(sourcePath);
  const path = posix.join(directory, '_rels', `${fileName}.rels`);
  const relationships = await listAttributes(archive, path, 'Relationships', 'Relationship');

  return relationships
    .map(({ Id, Type, Target }) => ({
      id: Id,
      type: posix.basename(Type),
      path: posix.resolve(directory, Target).toLowerCase(),
    }))
    .filter((part) => archive.entriesByPath.has(part.path));
}

function findPartPath(parts, type) {
  return parts.find((part) => part.type === type)?.path;
}

function describeSheet(attributes, parts) {
  const idName = Object.keys(attributes).find((name) => removeNamespacePrefix(name) === 'id');
  return { name: attributes.name, path: parts.find(({ id }) => id === attributes[idName])?.path };
}

/** Returns the workbook's settings, and the paths of its visible sheets and other parts. */
export async function openWorkbook(buffer) {
  const archive = await openArchive(buffer);
  const path = findPartPath(await listRelatedParts(archive, '/'), 'officeDocument');
  const sheets = await listAttributes(archive, path, 'sheets', 'sheet');
  if (sheets.length === 0) {
    throw buildUnsupportedFileError();
  }

  const parts = await listRelatedParts(archive, path);
  const [properties] = await listAttributes(archive, path, 'workbook', 'workbookPr');
  return {
    archive,
    uses1904Dates: ['1', 'true'].includes(properties?.date1904),
    stylesPath: findPartPath(parts, 'styles'),
    sharedStringsPath: findPartPath(parts, 'sharedStrings'),
    sheets: sheets
      .filter(({ state }) => !['hidden', 'veryHidden'].includes(state))
      .map((sheet) => describeSheet(sheet, parts)),
  };
}
