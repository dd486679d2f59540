import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { pickFile } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({ UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null }),
  pick: jest.fn(),
  types: { allFiles: 'public.item', images: 'public.image' },
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://7', name: 'leads.csv', type: 'text/csv', size: 42 }]);
});

test('returns the picked file with a value for FormData', async () => {
  expect(await pickFile()).toEqual({
    name: 'leads.csv',
    type: 'text/csv',
    size: 42,
    formDataValue: { uri: 'content://7', name: 'leads.csv', type: 'text/csv' },
  });
});

test('supplies the name and type that an upload requires when the provider has none', async () => {
  pick.mockResolvedValue([{ uri: 'content://7', name: null, type: null, size: null }]);

  const file = await pickFile();

  expect(file.formDataValue).toMatchObject({ name: 'file', type: 'application/octet-stream' });
});

test.each([
  ['android', ['application/pdf'], ['application/pdf']],
  ['ios', ['application/pdf', 'image/*'], ['com.adobe.pdf', 'public.image']],
  ['ios', ['application/pdf', 'application/x-unknown'], ['com.adobe.pdf']],
  ['ios', undefined, ['public.item']],
])('on %s, filters mimeTypes %j by %j', async (os, mimeTypes, expectedTypes) => {
  jest.replaceProperty(Platform, 'OS', os);

  await pickFile({ mimeTypes });

  expect(pick).toHaveBeenLastCalledWith({ type: expectedTypes });
});

test('returns null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects when the picker fails', async () => {
  pick.mockRejectedValue(new Error('No document provider'));

  await expect(pickFile()).rejects.toThrow('No document provider');
});
