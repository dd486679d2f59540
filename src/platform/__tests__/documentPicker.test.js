import { Platform } from 'react-native';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import {
  expirePickedUris,
  fakeDocumentPicker,
  readFileUri,
  selectDocument,
} from '../../../dev/stand-ins/fakeNativeFiles';
import { pickFile } from '../documentPicker';
import { clearFileCache } from '../fileCache';

jest.mock(
  '@react-native-documents/picker',
  () => require('../../../dev/stand-ins/fakeNativeFiles').fakeDocumentPicker,
);
jest.mock(
  'react-native-blob-util',
  () => require('../../../dev/stand-ins/fakeNativeFiles').fakeBlobUtil,
);

const DOCUMENT = { name: 'leads.csv', type: 'text/csv', size: 10, content: 'Name,Email' };

const pickSpy = jest.spyOn(fakeDocumentPicker, 'pick');

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', os);
  });

  test.each(['leads.csv', 'Q3/Q4 100% #2.csv', `${'見積書'.repeat(40)}.csv`])(
    'returns a readable copy of %s after the picked URI expires',
    async (name) => {
      selectDocument({ ...DOCUMENT, name });

      const file = await pickFile();
      expirePickedUris();

      expect(file).toMatchObject({
        name,
        type: 'text/csv',
        formDataValue: { name, type: 'text/csv' },
      });
      expect(readFileUri(file.formDataValue.uri)).toBe(DOCUMENT.content);
    },
  );

  test('measures a file whose provider reports no size', async () => {
    selectDocument({ ...DOCUMENT, size: null });

    expect(await pickFile()).toMatchObject({ size: 10 });
  });

  test('gives FormData a name and a type when the provider has none', async () => {
    selectDocument({ content: DOCUMENT.content });
    const formData = new NativeFormData();

    formData.append('file', (await pickFile()).formDataValue);

    expect(formData.getParts()[0].headers).toEqual({
      'content-disposition': 'form-data; name="file"; filename="file"',
      'content-type': 'application/octet-stream',
    });
  });

  test('reports a file that cannot be read', async () => {
    selectDocument({ ...DOCUMENT, content: undefined });

    await expect(pickFile()).rejects.toMatchObject({ code: 'FILE_UNAVAILABLE' });
  });
});

test('returns the size of a very large file without reading it', async () => {
  selectDocument({ name: 'video.mp4', size: 2e9 });

  expect(await pickFile()).toMatchObject({ size: 2e9 });
});

test('deletes the copy with the file cache', async () => {
  selectDocument(DOCUMENT);
  const { formDataValue } = await pickFile();

  await clearFileCache();

  expect(() => readFileUri(formDataValue.uri)).toThrow('ENOENT');
});

test.each([
  ['android', ['application/pdf'], ['application/pdf']],
  ['ios', ['application/pdf', 'image/*'], ['com.adobe.pdf', 'public.image']],
  ['ios', ['application/pdf', 'application/x-unknown'], ['com.adobe.pdf']],
  ['ios', undefined, ['public.item']],
])('on %s, filters mimeTypes %j by %j', async (os, mimeTypes, expectedTypes) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickFile({ mimeTypes });

  expect(pickSpy).toHaveBeenLastCalledWith({ type: expectedTypes });
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pickSpy.mockRejectedValueOnce(new Error('No document provider'));

  await expect(pickFile()).rejects.toThrow('No document provider');
});
